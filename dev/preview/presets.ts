import { z } from 'zod';

export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'pending',
  'networkError',
  'nothingToRestore',
  'storeUnavailable',
] as const;

const PERMISSIONS = ['granted', 'denied', 'undetermined'] as const;

/** The query parameters of the browser preview. */
const presetsSchema = z.object({
  /** The wall-clock time in Rome at which the clock starts, such as `2027-01-14T18:40`. */
  time: z.iso.datetime({ local: true, precision: -1 }).optional(),
  timeZone: z.string().optional(),
  api: z.url().optional(),
  billing: z.enum(BILLING_OUTCOMES).optional(),
  purchased: z.stringbool().optional(),
  permission: z.enum(PERMISSIONS).optional(),
  promptAnswer: z.enum(PERMISSIONS).optional(),
  calendar: z.enum(['saved', 'cancelled', 'denied', 'unconfirmed']).optional(),
  banner: z.literal('upgrade').optional(),
  panel: z.literal('hidden').optional(),
});

export type Presets = z.infer<typeof presetsSchema>;

export function parsePresets(query: string): Presets {
  return presetsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
