/** Returns a function that runs tasks one at a time. A task that rejects does not block the next. */
export function createQueue(): (task: () => Promise<void>) => Promise<void> {
  let tail: Promise<void> = Promise.resolve();
  return (task) => {
    tail = tail.then(task, task);
    return tail;
  };
}
