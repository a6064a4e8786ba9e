import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import type { Runtime } from '@/core/runtime';
import type { WidgetEntry } from '@/core/services/types';

interface WidgetNode {
  props: { text?: string; width?: number; [name: string]: unknown };
  children: WidgetNode[];
}

const androidModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
const iosModule = { setString: jest.fn(), reloadWidget: jest.fn() };
NativeModules.AndroidWidget = androidModule;
Object.assign(globalThis.expo.modules, { ExtensionStorage: iosModule });

// Both packages read their native module on import.
const { createWidgetGateway, registerWidgetHandler } = jest.requireActual<typeof import('.')>('.');

const NOW = Date.now();
const DAY_MS = 86_400_000;
const TODAY: WidgetEntry = {
  startsAt: NOW,
  status: 'noStrike',
  areaLabel: 'Naples',
  dayLabel: 'Thu 14 Jan',
  footer: 'List of 14/01',
  nextStrike: { dayLabel: 'Fri 15 Jan', title: 'ANM', hours: '11:00–15:00', sector: 'bus_metro' },
  nextStrikePlaceholder: 'None listed',
};
const STALE: WidgetEntry = { ...TODAY, startsAt: NOW + DAY_MS, status: 'unavailable' };
const SMALL = { widgetName: 'SmallBoard', widgetId: 1, width: 150, height: 180 };
const MEDIUM = { widgetName: 'MediumBoard', widgetId: 2, width: 330, height: 180 };

const { update } = createWidgetGateway();

/** Runs the headless task as Android's periodic update does, and returns the drawn tree. */
async function redraw(widgetInfo = SMALL, epochMs = NOW): Promise<WidgetNode> {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  registerWidgetHandler({ services: { clock: { getTime: () => epochMs } } } as Runtime);
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  await getTask()({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
  return androidModule.drawWidgetById.mock.lastCall[0].light;
}

/** Lists the lines of text. A row of flaps is one line. */
function listLines({ props, children }: WidgetNode): string[] {
  const lines = props.text ? [props.text] : children.flatMap(listLines);
  const isFlapRow = props.orientation === 'HORIZONTAL' && lines.every((line) => line.length === 1);
  return isFlapRow ? [lines.join('').trim()] : lines;
}

if (Platform.OS === 'ios') {
  it('writes the timeline to the App Group as JSON, then reloads the widgets', async () => {
    await update([TODAY, STALE]);

    const [key, json, appGroup] = iosModule.setString.mock.lastCall;
    expect([key, appGroup]).toEqual(['timeline', 'group.app.paletta']);
    expect(JSON.parse(json)).toEqual([TODAY, STALE]);
    expect(iosModule.reloadWidget).toHaveBeenCalledTimes(1);
  });
} else {
  beforeEach(() => androidModule.getWidgetInfo.mockResolvedValue([]));

  it('redraws every placed widget on an update', async () => {
    androidModule.getWidgetInfo.mockResolvedValueOnce([SMALL]).mockResolvedValueOnce([MEDIUM]);

    await update([TODAY, STALE]);
    await new Promise((resolve) => setImmediate(resolve));

    expect(androidModule.drawWidgetById.mock.calls).toEqual([
      [expect.anything(), 'SmallBoard', 1],
      [expect.anything(), 'MediumBoard', 2],
    ]);
  });

  it.each([
    [SMALL, 'NAPLES|THU 14 JAN|NO|STRIKE|Next: Fri 15 Jan|List of 14/01'],
    [MEDIUM, 'NAPLES|THU 14 JAN|NO|STRIKE|List of 14/01|NEXT STRIKE|Fri 15 Jan|ANM|11:00–15:00'],
  ])('draws $widgetName from the stored timeline', async (widgetInfo, expected) => {
    await update([TODAY, STALE]);

    expect(listLines(await redraw(widgetInfo)).join('|')).toBe(expected);
  });

  it('draws the placeholder when no strike is next', async () => {
    await update([{ ...TODAY, nextStrike: null }, STALE]);

    expect(listLines(await redraw(MEDIUM))).toContain('None listed');
  });

  it('falls to DATA UNAVAILABLE when no update arrives', async () => {
    await update([TODAY, STALE]);

    expect(listLines(await redraw(SMALL, NOW + 3 * DAY_MS))).toContain('UNAVAILABLE');
  });

  it('draws DATA UNAVAILABLE before the first update', async () => {
    expect(listLines(await redraw())).toContain('UNAVAILABLE');
  });

  it.each(['{"trunc', '[{"startsAt":0,"status":"noStrike"}]'])(
    'draws DATA UNAVAILABLE for the unreadable timeline %s',
    async (json) => {
      await AsyncStorage.setItem('paletta.widgetTimeline', json);

      expect(listLines(await redraw())).toContain('UNAVAILABLE');
    },
  );

  it('draws only the upgrade message when locked', async () => {
    await update([{ ...TODAY, status: 'locked', footer: 'Upgrade to see strikes' }]);

    expect(listLines(await redraw(MEDIUM))).toEqual(['PALETTA', 'Upgrade to see strikes']);
  });

  it('opens the Board on a tap', async () => {
    expect((await redraw()).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'paletta:///' },
    });
  });

  it('labels the widget with words for a screen reader', async () => {
    await update([TODAY, STALE]);

    expect((await redraw()).props.accessibilityLabel).toBe(
      'Naples. Thu 14 Jan. No strike. Next strike: Fri 15 Jan, ANM, 11:00–15:00. List of 14/01',
    );
  });
}
