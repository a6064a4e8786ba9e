import type { WidgetEntry, WidgetGateway } from '@/core/services/types';

export class FakeWidget implements WidgetGateway {
  timeline: WidgetEntry[] = [];

  async update(timeline: WidgetEntry[]): Promise<void> {
    this.timeline = timeline;
  }

  /** Returns the entry that a widget draws at `epochMs`. */
  getEntryAt(epochMs: number): WidgetEntry | undefined {
    return this.timeline.filter((entry) => entry.startsAt <= epochMs).at(-1);
  }
}
