import type { CalendarEvent, CalendarGateway, CalendarResult } from '@/core/services/types';

export class FakeCalendar implements CalendarGateway {
  result: CalendarResult = 'saved';
  /** Every event passed to `addEvent`, whatever the result. */
  readonly events: CalendarEvent[] = [];

  async addEvent(event: CalendarEvent): Promise<CalendarResult> {
    this.events.push(event);
    return this.result;
  }
}
