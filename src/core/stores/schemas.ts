/** The stored shape of each store. */
import { z } from 'zod';

import { provinceCodeSchema, regionCodeSchema } from '@/core/api/schemas';
import { ALL_ITALY } from '@/core/geography';
import { SECTORS } from '@/core/strikes/sectors';

const sectors = z.array(z.enum(SECTORS));
const day = z.iso.date();
const time = z.iso.time({ precision: -1 });
const province = provinceCodeSchema.nullable().catch(null);
const company = z.object({ name: z.string(), region: regionCodeSchema, province });

export const areasSchema = z.object({
  areas: z.array(
    z.object({
      id: z.string(),
      region: regionCodeSchema.or(z.literal(ALL_ITALY)),
      province,
      sectors: sectors.min(1),
    }),
  ),
  primaryId: z.string().nullable(),
  selectedId: z.string().nullable(),
});

export const companiesSchema = z.object({ companies: z.array(company) });

export const alertSettingsSchema = z.object({
  isEveningEnabled: z.boolean(),
  eveningTime: time,
  isChangesEnabled: z.boolean(),
  sectors,
});

export const changeLogSchema = z.object({
  /** Null before the first sync. */
  cursor: z.int().nullable(),
  /** The areas that existed at `cursor`. Others have nothing to be compared with. */
  areaKeys: z.array(z.string()),
  /** The alerts sent since `cursor`, so that a retry after a failure repeats none. */
  sentAlertIds: z.array(z.string()),
});

export const entitlementSchema = z.object({
  trialStartMs: z.number().nullable(),
  hasPurchase: z.boolean(),
});

export const metaSchema = z.object({ firstOpenDay: day.nullable() });

const trip = z.object({
  regions: z.array(regionCodeSchema),
  firstDay: day,
  lastDay: day,
  sectors,
  departureTime: time.nullable(),
});
export type Trip = z.infer<typeof trip>;

export const tripSchema = z.object({ trip: trip.nullable() });

export function createCachedListSchema<List>(listSchema: z.ZodType<List>) {
  return z.object({ list: listSchema.nullable(), hasRequestFailed: z.boolean() });
}
