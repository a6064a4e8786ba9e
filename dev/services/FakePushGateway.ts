import type { AlertPayload, PermissionStatus, PushGateway } from '@/core/services/types';

export interface RecordedAlert extends AlertPayload {
  /** Epoch milliseconds, or null for an alert that was shown immediately. */
  localAt: number | null;
}

type ScheduledAlert = RecordedAlert & { localAt: number };
type Listener = (payload: AlertPayload) => void;

export class FakePushGateway implements PushGateway {
  permission: PermissionStatus = 'undetermined';
  /** The user's answer to the system prompt that `register` shows. */
  promptAnswer: PermissionStatus = 'granted';
  openSettingsCount = 0;
  /** Pending alerts, earliest first. */
  scheduled: ScheduledAlert[] = [];
  readonly delivered: RecordedAlert[] = [];

  private readonly listeners = new Set<Listener>();
  private readonly unreportedTaps: AlertPayload[] = [];

  async register(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  onMessage(listener: Listener): () => void {
    this.listeners.add(listener);
    this.unreportedTaps.splice(0).forEach((payload) => listener(payload));
    return () => this.listeners.delete(listener);
  }

  async schedule(localAt: number | null, payload: AlertPayload): Promise<void> {
    const otherAlerts = this.scheduled.filter((alert) => alert.id !== payload.id);
    if (localAt === null) {
      this.scheduled = otherAlerts;
      this.delivered.push({ ...payload, localAt });
    } else {
      this.scheduled = [...otherAlerts, { ...payload, localAt }];
      this.scheduled.sort((first, second) => first.localAt - second.localAt);
    }
  }

  async getScheduledIds(): Promise<string[]> {
    return this.scheduled.map((alert) => alert.id);
  }

  async cancel(id: string): Promise<void> {
    this.scheduled = this.scheduled.filter((alert) => alert.id !== id);
  }

  /** Delivers the scheduled alerts that are due at `epochMs`. */
  advanceTo(epochMs: number): void {
    this.delivered.push(...this.scheduled.filter((alert) => alert.localAt <= epochMs));
    this.scheduled = this.scheduled.filter((alert) => alert.localAt > epochMs);
  }

  /** Without a listener, as in a cold start, the tap is reported to the first subscriber. */
  tap(payload: AlertPayload): void {
    if (this.listeners.size === 0) this.unreportedTaps.push(payload);
    this.listeners.forEach((listener) => listener(payload));
  }
}
