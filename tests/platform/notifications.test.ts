import type { Notifier } from '@/platform/notifier-types';

import { emitting, launchOn, type System } from './phone';

const mockStored = new Map<string, string>();
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockStored.get(key) ?? null,
  setItem: async (key: string, value: string) => void mockStored.set(key, value),
}));

const DAY = 86_400_000;
const TEXT = { title: 'Basement is low', body: 'Order by Jan 9.' };
const inDays = (days: number) => new Date(Date.now() + days * DAY);
const answer = (status: string, canAskAgain: boolean, granted = status === 'granted') => ({
  status,
  canAskAgain,
  granted,
  expires: 'never',
});
const tapOn = (identifier: string, date: number) => ({
  notification: { date, request: { identifier, content: {} } },
});

/** What outlives a launch. Shapes follow the library's Kotlin and Swift serializers. */
function createPhone(system: System) {
  const phone = {
    requests: new Map<string, object>(),
    channels: new Map<string, { importance: number }>(),
    permission: answer('granted', true),
    lastTap: null as object | null,
    schedule: jest.fn(async (identifier: string, content: any, trigger: any) => {
      if (system === 'android' && !phone.channels.has(trigger.channelId)) {
        throw new Error('No such channel');
      }
      if (trigger?.type !== 'date') return identifier;
      const { data, ...text } = content;
      phone.requests.set(
        identifier,
        system === 'ios'
          ? { identifier, content, trigger: { type: 'timeInterval', seconds: 1 } }
          : { identifier, content: { ...text, dataString: JSON.stringify(data) }, trigger },
      );
      return identifier;
    }),
    request: jest.fn(async (_options: unknown) => phone.permission),
    setChannel: jest.fn(async (id: string, channel: { importance: number }) => {
      if (!phone.channels.has(id)) phone.channels.set(id, channel);
    }),
    taps: emitting({
      getLastNotificationResponse: (): object | null => phone.lastTap,
      clearLastNotificationResponse: () => void (phone.lastTap = null),
    }),
    handler: emitting({ handleNotificationAsync: jest.fn() }),
    tap(response: object) {
      phone.lastTap = response;
      phone.taps.emit('onDidReceiveNotificationResponse', response);
    },
    launch(options?: { isExpoGo: boolean }): Notifier {
      const natives = {
        ExpoNotificationScheduler: {
          scheduleNotificationAsync: phone.schedule,
          getAllScheduledNotificationsAsync: async () => [...phone.requests.values()],
          cancelScheduledNotificationAsync: async (id: string) => phone.requests.delete(id),
        },
        ExpoNotificationChannelManager: {
          setNotificationChannelAsync: phone.setChannel,
          getNotificationChannelAsync: async (id: string) => phone.channels.get(id) ?? null,
        },
        ExpoNotificationPermissionsModule: {
          getPermissionsAsync: async () => phone.permission,
          requestPermissionsAsync: phone.request,
        },
        ExpoNotificationsEmitter: phone.taps,
        ExpoNotificationsHandlerModule: phone.handler,
      };
      launchOn(system, natives, options);
      return jest.requireActual('@/platform/notifications').notifier;
    },
  };
  return phone;
}

beforeEach(() => mockStored.clear());
afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('alerts on %s', (system) => {
  it('schedules with a date trigger, since any other shape fires at once', async () => {
    const phone = createPhone(system);
    const date = inDays(13);
    await phone.launch().schedule('a:early', date, TEXT);
    expect(phone.schedule.mock.calls).toEqual([
      [
        'a:early',
        expect.objectContaining({ ...TEXT, sound: true }),
        { type: 'date', timestamp: date.getTime(), channelId: 'tank-alerts' },
      ],
    ]);
  });

  it('reads back what is pending after a restart, with a repeated id replaced', async () => {
    const phone = createPhone(system);
    const notifier = phone.launch();
    const [soon, late] = [inDays(2), inDays(40)];
    await notifier.schedule('a:due', inDays(20), { title: 'Old', body: 'Old' });
    await notifier.schedule('a:due', late, TEXT);
    await notifier.schedule('a:early', soon, TEXT);
    expect(await phone.launch().pending()).toEqual([
      { id: 'a:early', at: soon.getTime(), ...TEXT },
      { id: 'a:due', at: late.getTime(), ...TEXT },
    ]);
  });

  it.each([-1, NaN])('refuses a date %s days away', async (days) => {
    const phone = createPhone(system);
    await expect(phone.launch().schedule('a:due', inDays(days), TEXT)).rejects.toThrow('future');
    expect(phone.schedule).not.toHaveBeenCalled();
  });

  it('cancels one alert, or one tank’s and not those of a tank whose id starts alike', async () => {
    const notifier = createPhone(system).launch();
    for (const id of ['a:early', 'a:due', 'ab:early', 'ab:due']) {
      await notifier.schedule(id, inDays(5), TEXT);
    }
    await notifier.cancelAll('a');
    await notifier.cancel('ab:early');
    expect((await notifier.pending()).map(({ id }) => id)).toEqual(['ab:due']);
  });

  it('presents at once in place of the pending alert of that id', async () => {
    const phone = createPhone(system);
    const notifier = phone.launch();
    await notifier.schedule('a:early', inDays(5), TEXT);
    await notifier.present('a:early', TEXT);
    expect(phone.schedule).toHaveBeenLastCalledWith(
      'a:early',
      expect.objectContaining(TEXT),
      system === 'ios' ? null : { type: 'channel', channelId: 'tank-alerts' },
    );
    expect(await notifier.pending()).toEqual([]);
  });

  it('shows an alert that fires while the app is open', async () => {
    const phone = createPhone(system);
    phone.launch();
    phone.handler.emit('onHandleNotification', { id: 'n', ...tapOn('a:due', 1) });
    await new Promise(setImmediate);
    expect(phone.handler.handleNotificationAsync).toHaveBeenCalledWith(
      'n',
      expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
    );
  });

  it('reports the tap that started the app once, then each later tap', () => {
    const phone = createPhone(system);
    phone.lastTap = tapOn('a:due', 1);
    const notifier = phone.launch();
    const opened: string[] = [];
    const stop = notifier.onOpen((tankId) => opened.push(tankId));
    phone.tap(tapOn('a:due', 1));
    phone.tap(tapOn('b:early', 2));
    phone.tap(tapOn('b:early', 3));
    stop();
    notifier.onOpen((tankId) => opened.push(tankId))();
    phone.tap(tapOn('c:due', 4));
    expect(opened).toEqual(['a', 'b', 'b']);
  });
});

describe('permission on iOS', () => {
  it('asks for alerts and sound, and reports a refusal as final', async () => {
    const phone = createPhone('ios');
    phone.permission = answer('undetermined', true);
    const notifier = phone.launch();
    expect(await notifier.permission()).toEqual({ status: 'undetermined', canAskAgain: true });
    expect(phone.request).not.toHaveBeenCalled();
    phone.permission = answer('denied', false);
    expect(await notifier.requestPermission()).toEqual({ status: 'denied', canAskAgain: false });
    expect(phone.request).toHaveBeenCalledWith({ allowAlert: true, allowSound: true });
  });
});

describe('Android', () => {
  it('tells never asked from refused once, across restarts', async () => {
    const phone = createPhone('android');
    phone.permission = answer('denied', true);
    const notifier = phone.launch();
    expect(await notifier.permission()).toEqual({ status: 'undetermined', canAskAgain: true });
    await notifier.requestPermission();
    expect(phone.setChannel.mock.invocationCallOrder[0]).toBeLessThan(
      phone.request.mock.invocationCallOrder[0]!,
    );
    expect(await phone.launch().permission()).toEqual({ status: 'denied', canAskAgain: true });
  });

  it.each([
    ['refused for good', answer('denied', false)],
    ['permitted but switched off', answer('denied', true, true)],
  ])('sends the user to Settings when %s', async (_name, permission) => {
    const phone = Object.assign(createPhone('android'), { permission });
    expect(await phone.launch().permission()).toEqual({ status: 'denied', canAskAgain: false });
  });

  it('counts a switched-off channel as denied', async () => {
    const phone = createPhone('android');
    const notifier = phone.launch();
    expect((await notifier.requestPermission()).status).toBe('granted');
    const { AndroidImportance } = jest.requireActual('expo-notifications');
    phone.channels.set('tank-alerts', { importance: AndroidImportance.NONE });
    expect(await notifier.permission()).toEqual({ status: 'denied', canAskAgain: false });
  });

  it('sets its alarms again once a launch, as a force stop clears them', async () => {
    const phone = createPhone('android');
    await phone.launch().schedule('a:due', inDays(9), TEXT);
    const notifier = phone.launch();
    await Promise.all([notifier.pending(), notifier.pending()]);
    const [first, ...again] = phone.schedule.mock.calls;
    expect(again).toEqual([first]);
  });

  it('tries the channel again after a failure', async () => {
    const phone = createPhone('android');
    phone.setChannel.mockRejectedValueOnce(new Error('busy'));
    const notifier = phone.launch();
    await expect(notifier.schedule('a:due', inDays(9), TEXT)).rejects.toThrow('busy');
    await notifier.schedule('a:due', inDays(9), TEXT);
    expect(await notifier.pending()).toHaveLength(1);
  });

  it('works in Expo Go, where the library’s push calls throw', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const notifier = createPhone('android').launch({ isExpoGo: true });
    await notifier.schedule('a:due', inDays(9), TEXT);
    expect(await notifier.pending()).toHaveLength(1);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('unavailable in Expo Go on Android'));
  });
});
