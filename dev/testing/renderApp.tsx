import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppState, Share } from 'react-native';

import { RuntimeContext } from '@/core/hooks';

import { parseRomeTime } from '../fixtures/builders';
import { createTestRuntime, type TestOptions } from './createTestRuntime';

export { screen };

/** Runs the promises and the short timers that an action started. */
export async function flushUpdates(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on stand-in services, and waits for the first sync. */
export async function renderApp({ path = '/', ...options }: TestOptions & { path?: string } = {}) {
  const { backend, services, runtime } = await createTestRuntime(options);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <RuntimeContext value={runtime}>{children}</RuntimeContext>
  );
  const { getPathname } = await renderRouter('src/app', { initialUrl: path, wrapper });
  await flushUpdates();

  /** Sets the clock to a Rome wall-clock time and lets the minute tick fire. */
  async function tickTo(time: string): Promise<void> {
    services.clock.setTime(parseRomeTime(time).epochMs);
    await flushUpdates(60_000);
  }

  return { backend, services, runtime, getPathname, tickTo };
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function returnToForeground(): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(() => calls.forEach(([event, listener]) => event === 'change' && listener('active')));
  await flushUpdates();
}

export async function pullToRefresh(): Promise<void> {
  await act(() => screen.getByTestId('board-list').props.refreshControl.props.onRefresh());
  await flushUpdates();
}

/** Returns what the flaps about `subject` read, such as "NO STRIKE" for "Today". */
export function getFlapText(subject: string): string {
  const flaps = screen.getByRole('heading', { name: new RegExp(`^${subject}: `) });
  return flaps.props.accessibilityLabel.slice(subject.length + 2);
}

/** Presses a share button and returns the text that reached the system's share sheet. */
export async function getSharedText(buttonName: string): Promise<string | undefined> {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await pressControl(buttonName);
  return share.mock.lastCall?.[0].message;
}
