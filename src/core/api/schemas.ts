/**
 * Validates API responses, which are also the cached form. A value that only a newer server knows
 * is replaced with the one that shows the strike most widely.
 */
import { z } from 'zod';

import type { components } from '@/core/generated/api';
import { findProvince, findRegion } from '@/core/geography';
import { SECTORS, type Sector } from '@/core/strikes/sectors';
import { replaceControlCharacters } from '@/lib/text';

type ApiSchemas = components['schemas'];
type Override<Base, Fields> = Omit<Base, keyof Fields> & Fields;

/** `sector` is wider than the server's, because an unknown one is read as `general`. */
export type ApiWindow = Override<ApiSchemas['SectorWindow'], { sector: Sector }>;
export type ApiStrike = Override<ApiSchemas['Strike'], { sectorHours: ApiWindow[] }>;
export type Snapshot = ApiSchemas['Snapshot'];
export type StrikeList = Override<ApiSchemas['StrikeList'], { strikes: ApiStrike[] }>;
export type SchoolStrike = ApiSchemas['SchoolStrike'];
export type SchoolStrikeList = ApiSchemas['SchoolStrikeList'];
export type Changes = ApiSchemas['Changes'];

const text = z.string().transform(replaceControlCharacters);
const day = z.iso.date();
const instant = z.iso.datetime({ offset: true });
const webUrl = z.url({ protocol: /^https?$/ });
const sector = z.enum(SECTORS).catch('general');
const scope = z.enum(['national', 'regional', 'local']).catch('national');
const status = z.enum(['active', 'cancelled', 'removed']).catch('active');

export const regionCodeSchema = z.string().refine(findRegion);
export const provinceCodeSchema = z.string().refine(findProvince);
const optionalRegion = regionCodeSchema.nullable().catch(null);
const optionalProvince = provinceCodeSchema.nullable().catch(null);

const snapshotSchema = z.object({
  source: z.enum(['transport', 'schools']),
  listDate: day.nullable(),
  fetchedAt: instant.nullable(),
  ok: z.boolean(),
  error: z.string().nullable(),
  sourceName: text,
  sourceUrl: webUrl,
  licence: z.object({ name: text, url: webUrl }).nullable(),
});

const windowSchema = z.object({
  sector,
  from: instant,
  to: instant,
  precision: z.enum(['exact', 'all_day', 'unspecified']).catch('unspecified'),
  durationHours: z.number().nullable(),
  isLocalRailOnly: z.boolean(),
  regions: z.array(regionCodeSchema).nullable().catch(null),
});

const strikeSchema = z.object({
  id: z.string(),
  sector,
  isGeneralStrike: z.boolean(),
  company: text.nullable(),
  companies: z.array(text),
  staffGroup: z
    .enum([
      'all_staff',
      'crew',
      'air_traffic_control',
      'ground_handling',
      'security',
      'maintenance',
      'contractor',
      'office',
      'unknown',
    ])
    .catch('unknown'),
  location: text.nullable(),
  startDate: day,
  endDate: day,
  startTime: z.string().nullable(),
  endTime: z.string().nullable(),
  scope,
  region: optionalRegion,
  province: optionalProvince,
  affectedAreas: z
    .array(z.object({ region: regionCodeSchema, province: optionalProvince }))
    .catch([]),
  sectorHours: z.array(windowSchema),
  excludedSectors: z.array(z.enum(SECTORS)).catch([]),
  isVirtual: z.boolean(),
  hasMinistryOrder: z.boolean(),
  status,
  staffIt: text,
  hoursIt: text,
  noteIt: text,
  unions: text,
  firstSeen: instant,
  lastSeen: instant,
});

export const strikeListSchema: z.ZodType<StrikeList> = z.object({
  snapshot: snapshotSchema,
  cursor: z.int(),
  strikes: z.array(strikeSchema),
});

export const schoolStrikeListSchema: z.ZodType<SchoolStrikeList> = z.object({
  snapshot: snapshotSchema,
  strikes: z.array(
    z.object({
      id: z.string(),
      date: day,
      unions: text,
      scope,
      region: optionalRegion,
      noteIt: text,
      staffIt: text,
      status,
      affectsClasses: z.boolean(),
      fetchedAt: instant,
    }),
  ),
});

const ids = z.array(z.string());

export const changesSchema: z.ZodType<Changes> = z.object({
  cursor: z.int(),
  new: ids,
  updated: ids,
  cancelled: ids,
  removed: ids,
});
