import { BackgroundTaskResult, BackgroundTaskStatus } from 'expo-background-task';

import { getNativeModule } from '../../../dev/testing/nativeModules';
import { registerBackgroundSync } from './backgroundSync';

jest.mock('expo', () => jest.requireActual('../../../dev/testing/nativeModules').createExpoMock());

const backgroundTask = Object.assign(getNativeModule('ExpoBackgroundTask'), {
  getStatusAsync: async () => BackgroundTaskStatus.Available,
  registerTaskAsync: jest.fn(),
});
const taskManager = Object.assign(getNativeModule('ExpoTaskManager'), {
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync: jest.fn(),
});

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const runSync = jest.fn();

// defineTask warns when it is called after module scope.
registerBackgroundSync({ runSync });

it('registers the task with an interval of 6 hours, in minutes', async () => {
  registerBackgroundSync({ runSync });
  await flushPromises();

  expect(backgroundTask.registerTaskAsync).toHaveBeenCalledWith('paletta.sync', {
    minimumInterval: 360,
  });
});

it.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('reports a sync that resolves to %s as result %s', async (isSuccess, result) => {
  runSync.mockResolvedValueOnce(isSuccess);

  taskManager.emit(taskManager.EVENT_NAME, {
    executionInfo: { eventId: 'event-1', taskName: 'paletta.sync' },
  });
  await flushPromises();

  expect(taskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith('paletta.sync', {
    eventId: 'event-1',
    result,
  });
});

it('logs a failed registration instead of rejecting', async () => {
  const error = new Error('scheduler unavailable');
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  backgroundTask.registerTaskAsync.mockRejectedValueOnce(error);

  registerBackgroundSync({ runSync });
  await flushPromises();

  expect(consoleError).toHaveBeenCalledWith(expect.stringContaining('paletta.sync'), error);
});
