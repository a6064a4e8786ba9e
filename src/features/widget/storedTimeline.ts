import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { WidgetEntry } from '@/core/services/types';
import { SECTORS } from '@/core/strikes/sectors';

const TIMELINE_KEY = 'paletta.widgetTimeline';

const timelineSchema: z.ZodType<WidgetEntry[]> = z.array(
  z.object({
    startsAt: z.number(),
    status: z.enum(['strike', 'noStrike', 'unavailable', 'locked']),
    areaLabel: z.string(),
    dayLabel: z.string(),
    footer: z.string(),
    nextStrike: z
      .object({
        dayLabel: z.string(),
        title: z.string(),
        hours: z.string(),
        sector: z.enum(SECTORS),
      })
      .nullable(),
    nextStrikePlaceholder: z.string(),
  }),
);

export async function saveTimeline(timeline: WidgetEntry[]): Promise<void> {
  await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
}

/** Resolves to an empty timeline when none is stored or the stored one is unreadable. */
export async function loadTimeline(): Promise<WidgetEntry[]> {
  try {
    return timelineSchema.parse(JSON.parse((await AsyncStorage.getItem(TIMELINE_KEY)) ?? '[]'));
  } catch {
    return [];
  }
}
