/** The half-open range [from, to). */
export interface Interval {
  from: number;
  to: number;
}

export function containsPoint(interval: Interval, point: number): boolean {
  return interval.from <= point && point < interval.to;
}

/** Sorts `intervals` and joins those that overlap or touch. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { from, to } of [...intervals].sort((first, second) => first.from - second.from)) {
    const last = merged.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  }
  return merged;
}

export function intersectIntervals(
  firstList: readonly Interval[],
  secondList: readonly Interval[],
): Interval[] {
  return firstList
    .flatMap((first) =>
      secondList.map((second) => ({
        from: Math.max(first.from, second.from),
        to: Math.min(first.to, second.to),
      })),
    )
    .filter(({ from, to }) => from < to);
}

/** Returns the parts of `interval` outside `removed`, which is sorted and has no overlaps. */
export function subtractIntervals(interval: Interval, removed: readonly Interval[]): Interval[] {
  const gaps = [...removed, { from: Infinity }].map(({ from }, index) => ({
    from: removed[index - 1]?.to ?? -Infinity,
    to: from,
  }));
  return intersectIntervals([interval], gaps);
}
