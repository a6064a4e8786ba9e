import { ExtensionStorage } from '@bacons/apple-targets';

import type { WidgetEntry } from '@/core/services/types';

// targets/widget/BoardTimeline.swift reads the same App Group and key.
const APP_GROUP = 'group.app.paletta';
const TIMELINE_KEY = 'timeline';

export async function updateIosWidgets(timeline: WidgetEntry[]): Promise<void> {
  new ExtensionStorage(APP_GROUP).set(TIMELINE_KEY, JSON.stringify(timeline));
  ExtensionStorage.reloadWidget();
}
