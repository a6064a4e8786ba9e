import type { ComponentType } from 'react';

import type { ApiClient } from '@/core/api/client';
import type { Sector } from '@/core/strikes/sectors';
import type { IsoDay } from '@/lib/days';

export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getTime(): number;
  /** Returns the IANA name of the device's time zone. */
  getTimeZone(): string;
}

export type BillingResult =
  | { outcome: 'success'; token: string }
  | { outcome: 'cancelled' | 'pending' | 'networkError' | 'nothingToRestore' | 'storeUnavailable' };

export interface Billing {
  /** Resolves to null when the store is unavailable. `price` is formatted by the store. */
  getProduct(): Promise<{ price: string } | null>;
  purchase(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  /** Resolves to the token of a completed purchase, such as one that was pending, or null. */
  currentEntitlement(): Promise<string | null>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface AlertPayload {
  /** Scheduling an id again replaces the pending alert with that id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens, such as `/strike/ab12`. */
  path: string;
}

export interface PushGateway {
  /** Requests the notification permission when it is undetermined. */
  register(): Promise<PermissionStatus>;
  getPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Reports each tapped alert once, including the one that launched the app. */
  onMessage(listener: (payload: AlertPayload) => void): () => void;
  /** `localAt` is in epoch milliseconds. With null, the alert is shown immediately. */
  schedule(localAt: number | null, payload: AlertPayload): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  notes: string;
  location: string;
  period:
    | { isAllDay: false; startMs: number; endMs: number }
    | { isAllDay: true; firstDay: IsoDay; lastDay: IsoDay };
}

/** `unconfirmed`: the system's editor closed without reporting whether the event was saved. */
export type CalendarResult = 'saved' | 'cancelled' | 'denied' | 'unconfirmed';

export interface CalendarGateway {
  addEvent(event: CalendarEvent): Promise<CalendarResult>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** What a widget draws from `startsAt` until the next entry starts. Labels are display text. */
export interface WidgetEntry {
  /** Epoch milliseconds. */
  startsAt: number;
  status: 'strike' | 'noStrike' | 'unavailable' | 'locked';
  areaLabel: string;
  /** The day that `status` describes, such as "Thu 14 Jan". Empty in the last entry. */
  dayLabel: string;
  /** The list date, such as "List of 14/01", or the upgrade message when `status` is `locked`. */
  footer: string;
  nextStrike: { dayLabel: string; title: string; hours: string; sector: Sector } | null;
  /** Replaces `nextStrike` when that is null, such as "None listed". */
  nextStrikePlaceholder: string;
}

export interface WidgetGateway {
  /** `timeline` is in ascending order. Its last entry is `unavailable` or `locked`. */
  update(timeline: WidgetEntry[]): Promise<void>;
}

export interface AdSlotProps {
  onUpgrade: () => void;
}

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  /** The accessibility label. */
  label: string;
  /** A wall-clock value: `YYYY-MM-DD` in date mode, `HH:MM` in time mode. */
  value: string;
  minimumDay?: IsoDay;
  maximumDay?: IsoDay;
  onChange: (value: string) => void;
}

/** Everything that differs between the production entry, the dev entry and the tests. */
export interface Services {
  api: ApiClient;
  clock: Clock;
  billing: Billing;
  push: PushGateway;
  calendar: CalendarGateway;
  secureStorage: SecureStorage;
  widget: WidgetGateway;
  AdSlot: ComponentType<AdSlotProps>;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
