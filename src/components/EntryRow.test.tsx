import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { getAreaEntries } from '@/core/areas';
import { RuntimeContext } from '@/core/hooks';
import { parseStrike } from '@/core/strikes/strike';
import { buildBusStrike, NAPLES, parseRomeTime, TODAY } from '@dev/fixtures/builders';
import { createTestRuntime } from '@dev/testing/createTestRuntime';

import { EntryRow } from './EntryRow';

it('re-renders on the minute tick only the row whose status changes', async () => {
  const { runtime, services } = await createTestRuntime({ time: `${TODAY}T10:58` });
  const strikes = [TODAY, '2027-01-20'].map((day) => parseStrike(buildBusStrike(day, { id: day })));
  const onRender = jest.fn();
  await render(
    <RuntimeContext value={runtime}>
      {getAreaEntries(strikes, NAPLES, []).map((entry) => (
        <Profiler key={entry.id} id={entry.id} onRender={onRender}>
          <EntryRow entry={entry} showsPlace={false} />
        </Profiler>
      ))}
    </RuntimeContext>,
  );
  onRender.mockClear();

  for (const time of ['10:59', '11:00', '11:01']) {
    services.clock.setTime(parseRomeTime(`${TODAY}T${time}`).epochMs);
    await act(() => runtime.updateTime());
  }

  expect(onRender.mock.calls.map(([id]) => id)).toEqual([TODAY]);
});
