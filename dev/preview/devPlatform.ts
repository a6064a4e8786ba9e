import type { Runtime } from '@/core/runtime';
import type { Services } from '@/core/services/types';

/** The parts of the dev entry that differ between a phone and the browser. */
export interface DevPlatform {
  services: Omit<Services, 'api' | 'clock' | 'billing' | 'AdSlot'>;
  timeZone: string;
  /** Registers the handlers that the system runs without a mounted screen. */
  registerHandlers(runtime: Runtime): void;
}
