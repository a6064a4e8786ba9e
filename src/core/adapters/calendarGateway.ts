import { requestCalendarPermissions } from 'expo-calendar';
// Only the legacy API opens Android's editor without the permission to read every calendar.
import { createEventInCalendarAsync, type DialogEventResult } from 'expo-calendar/legacy';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import type { CalendarEvent, CalendarGateway, CalendarResult, Clock } from '@/core/services/types';
import type { IsoDay } from '@/lib/days';
import { ROME_ZONE } from '@/lib/romeTime';

const RESULT_BY_ACTION: Record<DialogEventResult['action'], CalendarResult> = {
  saved: 'saved',
  canceled: 'cancelled',
  deleted: 'cancelled',
  // Android reports nothing else.
  done: 'unconfirmed',
};

/**
 * Returns an instant that falls on `day` both in `zone` and in UTC, because calendar apps read an
 * all-day event's dates in either.
 */
function toAllDayDate(day: IsoDay, zone: string): Date {
  const localNoonMs = DateTime.fromISO(`${day}T12:00`, { zone }).toMillis();
  const utcNoonMs = Date.parse(`${day}T12:00Z`);
  return new Date((localNoonMs + utcNoonMs) / 2);
}

function toEventDates(period: CalendarEvent['period'], deviceZone: string) {
  if (period.isAllDay) {
    const startDate = toAllDayDate(period.firstDay, deviceZone);
    return { allDay: true, startDate, endDate: toAllDayDate(period.lastDay, deviceZone) };
  }
  const startDate = new Date(period.startMs);
  return { allDay: false, startDate, endDate: new Date(period.endMs), timeZone: ROME_ZONE };
}

async function requestWriteAccess(): Promise<boolean> {
  // On Android the calendar app saves the event under its own permission.
  if (Platform.OS !== 'ios') return true;
  const isWriteOnly = true;
  return (await requestCalendarPermissions(isWriteOnly)).granted;
}

export function createCalendarGateway(clock: Clock): CalendarGateway {
  return {
    async addEvent({ title, notes, location, period }) {
      if (!(await requestWriteAccess())) return 'denied';
      const { action } = await createEventInCalendarAsync(
        { title, notes, location, ...toEventDates(period, clock.getTimeZone()) },
        // In a new Android task, the promise would resolve before the editor closes.
        { startNewActivityTask: false },
      );
      return RESULT_BY_ACTION[action];
    },
  };
}
