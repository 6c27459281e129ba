import type * as Background from '@/platform/background';

import { emitting, launchOn } from './phone';

const load = (): typeof Background => jest.requireActual('@/platform/background');

function launch(options?: { isExpoGo: boolean }) {
  const registerTaskAsync = jest.fn(async (_name: string, _options: object) => {});
  const manager = emitting({
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: jest.fn(),
  });
  const ExpoBackgroundTask = { registerTaskAsync, getStatusAsync: async () => 2 };
  launchOn('ios', { ExpoTaskManager: manager, ExpoBackgroundTask }, options);

  async function wake() {
    const taskName = registerTaskAsync.mock.lastCall?.[0];
    manager.emit(manager.EVENT_NAME, { executionInfo: { taskName, eventId: '1' } });
    await new Promise(setImmediate);
    return manager.notifyTaskFinishedAsync.mock.lastCall?.[1].result;
  }
  return { ...load(), registerTaskAsync, wake };
}

afterEach(() => jest.restoreAllMocks());

it('runs the work when the system wakes the app, and reports how it went', async () => {
  const app = launch();
  const { BackgroundTaskResult } = jest.requireActual('expo-background-task');
  const work = jest.fn(async () => {});
  app.defineBackgroundRefresh(work);
  await app.startBackgroundRefresh();
  expect(app.registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 360 });
  expect(work).not.toHaveBeenCalled();

  expect(await app.wake()).toBe(BackgroundTaskResult.Success);
  work.mockRejectedValueOnce(new Error('Storage is locked'));
  expect(await app.wake()).toBe(BackgroundTaskResult.Failed);
});

it('does not throw when the system refuses the task', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = launch();
  app.registerTaskAsync.mockRejectedValue(new Error('Refused'));
  app.defineBackgroundRefresh(async () => {});
  await expect(app.startBackgroundRefresh()).resolves.toBeUndefined();
  expect(warn).toHaveBeenCalledTimes(1);
});

it('registers nothing in Expo Go', async () => {
  const app = launch({ isExpoGo: true });
  app.defineBackgroundRefresh(async () => {});
  await app.startBackgroundRefresh();
  expect(app.registerTaskAsync).not.toHaveBeenCalled();
});

it('loads without the native modules', async () => {
  launchOn('android', { ExpoTaskManager: null, ExpoBackgroundTask: null });
  load().defineBackgroundRefresh(async () => {});
  await expect(load().startBackgroundRefresh()).resolves.toBeUndefined();
});
