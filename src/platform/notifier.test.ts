import { setNotificationHandler } from 'expo-notifications';
import { Platform } from 'react-native';

import * as Notifications from '@test/nativeModules/notifications';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () =>
  jest.requireActual('@test/nativeModules/notifications'),
);

const notifier = createNotifier({
  getNowMs: () => Date.parse('2026-06-15T10:00:00Z'),
});
const SUMMARY = {
  id: 'summary',
  siteId: 'home',
  title: 'Home',
  body: '23.2 kWh today',
};

describe('scheduleNotification', () => {
  it('uses a date trigger for a future time', async () => {
    await notifier.scheduleNotification({
      ...SUMMARY,
      deliverAt: '2026-06-15T18:00:00Z',
    });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
      identifier: 'summary',
      content: {
        title: 'Home',
        body: '23.2 kWh today',
        sound: true,
        data: { siteId: 'home' },
      },
      trigger: {
        type: 'date',
        date: Date.UTC(2026, 5, 15, 18),
        channelId: 'alerts',
      },
    });
  });

  it.each([null, '2026-06-15T09:59:00Z', '2026-06-15T10:00:00.500Z'])(
    'delivers at once when deliverAt is %s',
    async deliverAt => {
      await notifier.scheduleNotification({ ...SUMMARY, deliverAt });

      expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ trigger: { channelId: 'alerts' } }),
      );
    },
  );
});

it('presents a notification in the foreground', async () => {
  createNotifier({ getNowMs: Date.now });
  const handler = jest.mocked(setNotificationHandler).mock.lastCall?.[0];

  expect(await handler?.handleNotification({} as never)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('creates the channel only on Android', async () => {
  await notifier.configureChannel('Alerts');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android'
      ? [['alerts', { name: 'Alerts', importance: 5 }]]
      : [],
  );
});

describe('permission', () => {
  it.each([
    [
      'iOS before the prompt',
      'undetermined',
      {
        status: 'undetermined',
        granted: false,
        canAskAgain: true,
        ios: { status: 0 },
      },
    ],
    [
      'provisional authorization on iOS',
      'granted',
      {
        status: 'undetermined',
        granted: false,
        canAskAgain: true,
        ios: { status: 3 },
      },
    ],
    [
      'Android 13 before the prompt',
      'undetermined',
      { status: 'denied', granted: false, canAskAgain: true },
    ],
    [
      'Android with notifications disabled',
      'denied',
      { status: 'denied', granted: true, canAskAgain: true },
    ],
    [
      'a permanent denial',
      'denied',
      { status: 'denied', granted: false, canAskAgain: false },
    ],
    [
      'an accepted prompt',
      'granted',
      { status: 'granted', granted: true, canAskAgain: true },
    ],
  ])('maps %s to %s', async (_, expectedStatus, response) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
  });

  it('maps a first denial on Android to denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });

    expect(await notifier.requestPermission()).toBe('denied');
  });
});

describe('subscribeToTaps', () => {
  it('reports the tap that launched the app once', () => {
    const listener = jest.fn();
    Notifications.tapNotification({ siteId: 'home' });

    notifier.subscribeToTaps(listener)();
    notifier.subscribeToTaps(listener)();

    expect(listener.mock.calls).toEqual([['home']]);
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    const unsubscribe = notifier.subscribeToTaps(listener);

    Notifications.tapNotification({ siteId: 'barn' });
    unsubscribe();

    expect(listener.mock.calls).toEqual([['barn']]);
  });
});

it('dismisses the delivered notifications except those of exceptSiteIds', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'a', content: { data: { siteId: 'home' } } } },
    { request: { identifier: 'b', content: { data: { siteId: 'barn' } } } },
  ]);

  await notifier.dismissNotifications({ exceptSiteIds: ['home'] });

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['b']]);
});
