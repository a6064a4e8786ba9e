import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@/core/services/types';

import { getNativeModule } from '../../../dev/testing/nativeModules';
import { createCalendarGateway } from './calendarGateway';

jest.mock('expo', () => jest.requireActual('../../../dev/testing/nativeModules').createExpoMock());

const { requestCalendarPermissions } = getNativeModule('CalendarNext');
const openEditor = jest.fn();
getNativeModule('ExpoCalendar').createEventInCalendarAsync = openEditor;

const TEXT = { title: 'ANM strike', notes: 'Source: the ministry', location: 'Naples' };
const TIMED_PERIOD = {
  isAllDay: false,
  startMs: Date.parse('2027-01-15T11:00:00+01:00'),
  endMs: Date.parse('2027-01-15T15:00:00+01:00'),
} as const;

function addEvent(period: CalendarEvent['period'] = TIMED_PERIOD, deviceZone = 'Asia/Tokyo') {
  const gateway = createCalendarGateway({ getTime: () => 0, getTimeZone: () => deviceZone });
  return gateway.addEvent({ ...TEXT, period });
}

beforeEach(() => {
  requestCalendarPermissions.mockResolvedValue({ status: 'granted', granted: true });
  openEditor.mockResolvedValue({ action: 'saved', id: null });
});

it('opens the editor with the exact instants, in the UTC format that both platforms parse', async () => {
  await addEvent();

  expect(openEditor).toHaveBeenCalledWith({
    ...TEXT,
    allDay: false,
    startDate: '2027-01-15T10:00:00.000Z',
    endDate: '2027-01-15T14:00:00.000Z',
    timeZone: 'Europe/Rome',
    startNewActivityTask: false,
  });
});

it.each(['Europe/Rome', 'America/New_York', 'Asia/Tokyo', 'Pacific/Auckland', 'Pacific/Pago_Pago'])(
  'puts an all-day event on its days, read in %s or in UTC',
  async (deviceZone) => {
    await addEvent({ isAllDay: true, firstDay: '2027-03-27', lastDay: '2027-03-28' }, deviceZone);

    const { allDay, startDate, endDate } = openEditor.mock.calls[0][0];
    const getDays = (zone: string) =>
      [startDate, endDate].map((date) => DateTime.fromISO(date, { zone }).toISODate());
    expect(allDay).toBe(true);
    expect(getDays(deviceZone)).toEqual(['2027-03-27', '2027-03-28']);
    expect(getDays('UTC')).toEqual(['2027-03-27', '2027-03-28']);
  },
);

it.each([
  ['saved', 'saved'],
  ['canceled', 'cancelled'],
  ['deleted', 'cancelled'],
  ['done', 'unconfirmed'],
])('reports the editor action %s as %s', async (action, expected) => {
  openEditor.mockResolvedValue({ action, id: null });

  expect(await addEvent()).toBe(expected);
});

if (Platform.OS === 'ios') {
  it('requests write-only access', async () => {
    await addEvent();

    expect(requestCalendarPermissions).toHaveBeenCalledWith(true);
  });

  it('reports a denial without opening the editor', async () => {
    requestCalendarPermissions.mockResolvedValue({ status: 'denied', granted: false });

    expect(await addEvent()).toBe('denied');
    expect(openEditor).not.toHaveBeenCalled();
  });
} else {
  it('requests no permission', async () => {
    await addEvent();

    expect(requestCalendarPermissions).not.toHaveBeenCalled();
  });
}
