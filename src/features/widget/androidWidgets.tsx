import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { Clock, WidgetEntry } from '@/core/services/types';

import { BoardWidget } from './BoardWidget';
import { selectEntry } from './selectEntry';
import { loadTimeline, saveTimeline } from './storedTimeline';

/** The widget names in app.config.ts. */
const WIDGET_NAMES = ['SmallBoard', 'MediumBoard'];

export async function updateAndroidWidgets(timeline: WidgetEntry[]): Promise<void> {
  await saveTimeline(timeline);
  const entry = selectEntry(timeline, Date.now());
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: ({ width, height }) => (
        <BoardWidget entry={entry} width={width} height={height} />
      ),
    });
  }
}

export function registerAndroidWidgetHandler(clock: Clock): void {
  registerWidgetTaskHandler(async ({ widgetInfo: { width, height }, renderWidget }) => {
    const entry = selectEntry(await loadTimeline(), clock.getTime());
    renderWidget(<BoardWidget entry={entry} width={width} height={height} />);
  });
}
