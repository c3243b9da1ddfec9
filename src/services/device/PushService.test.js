import {Platform} from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';

import {PushService} from './PushService';
import {playBundledSound} from './sounds';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-sound', () => ({}));
jest.mock('./sounds', () => ({
  ...jest.requireActual('./sounds'),
  playBundledSound: jest.fn(),
}));

const ALERT = {
  id: 'order-1',
  title: 'New order',
  body: 'RM25.00',
  sound: 'kompang',
  orderId: 'order-1',
};
const SERVICE_TEXT = {title: 'Order alerts', body: 'Waiting for orders'};

const getLastNotification = () => notifee.displayNotification.mock.lastCall[0];

function emitEvent(registration, notification, type = EventType.PRESS) {
  const [handleEvent] = notifee[registration].mock.lastCall;
  return handleEvent({type, detail: {notification}});
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe.each([
  ['requestPermission', 'requestPermission'],
  ['hasPermission', 'getNotificationSettings'],
])('%s', (method, libraryMethod) => {
  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps %s to %s', async (status, expected) => {
    notifee[libraryMethod].mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await new PushService()[method]()).toBe(expected);
  });
});

test('getToken returns null', async () => {
  expect(await new PushService().getToken()).toBeNull();
});

test('playSound plays the bundled sound', () => {
  new PushService().playSound('gamelan');

  expect(playBundledSound).toHaveBeenCalledWith('gamelan');
});

test('a notification uses the chosen sound on both platforms', async () => {
  await new PushService().showNotification(ALERT);

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({id: 'orders_kompang', sound: 'kompang'}),
  );
  expect(getLastNotification()).toMatchObject({
    android: {channelId: 'orders_kompang'},
    ios: {sound: 'kompang.wav'},
  });
});

test('a notification without an order has no orderId key, which the library rejects', async () => {
  await new PushService().showNotification({...ALERT, orderId: null});

  expect(getLastNotification().data).not.toHaveProperty('orderId');
});

test.each([
  ['android', '&lt;b>Ali &amp; Co'],
  ['ios', '<b>Ali & Co'],
])('markup in the body stays text on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await new PushService().showNotification({...ALERT, body: '<b>Ali & Co'});

  expect(getLastNotification().body).toBe(expectedBody);
});

describe('onMessage', () => {
  const notification = {data: {deliveryId: 'delivery-1', orderId: 'order-1'}};
  let callback;

  beforeEach(() => {
    callback = jest.fn();
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports each press from %s, also under a reused notification id',
    async registration => {
      const push = new PushService();
      push.onMessage(callback);

      for (const orderId of ['order-1', 'order-2']) {
        await push.showNotification({...ALERT, orderId});
        await emitEvent(registration, getLastNotification());
      }

      expect(callback.mock.calls).toEqual([
        [{orderId: 'order-1'}],
        [{orderId: 'order-2'}],
      ]);
    },
  );

  test('reports the launching notification to the first subscriber only', async () => {
    notifee.getInitialNotification.mockResolvedValue({notification});
    const push = new PushService();
    await Promise.resolve();

    push.onMessage(callback)();
    push.onMessage(callback);

    expect(callback.mock.calls).toEqual([[{orderId: 'order-1'}]]);
  });

  test('reports a launching press once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue({notification});
    new PushService().onMessage(callback);

    await emitEvent('onBackgroundEvent', notification);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('ignores a dismissal', async () => {
    new PushService().onMessage(callback);

    await emitEvent('onForegroundEvent', notification, EventType.DISMISSED);

    expect(callback).not.toHaveBeenCalled();
  });

  test("ignores a press on the service's notification", async () => {
    new PushService().onMessage(callback);

    await emitEvent('onBackgroundEvent', {id: 'background_alerts'});

    expect(callback).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribe', async () => {
    new PushService().onMessage(callback)();

    await emitEvent('onForegroundEvent', notification);

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('background alerts', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('start a specialUse foreground service', async () => {
    await new PushService().startBackgroundAlerts(SERVICE_TEXT);

    expect(getLastNotification().android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
    });
  });

  test('keep the headless task pending until they stop', async () => {
    const push = new PushService();
    const [runTask] = notifee.registerForegroundService.mock.lastCall;
    const onTaskEnd = jest.fn();
    await push.startBackgroundAlerts(SERVICE_TEXT);
    const task = runTask().then(onTaskEnd);

    await push.showNotification(ALERT);
    expect(onTaskEnd).not.toHaveBeenCalled();

    await push.stopBackgroundAlerts();
    await task;
    expect(onTaskEnd).toHaveBeenCalled();
  });

  test('stop after a start that is still in progress', async () => {
    const push = new PushService();

    push.startBackgroundAlerts(SERVICE_TEXT);
    await push.stopBackgroundAlerts();

    expect(
      notifee.stopForegroundService.mock.invocationCallOrder[0],
    ).toBeGreaterThan(notifee.displayNotification.mock.invocationCallOrder[0]);
  });

  test('do not stop a service that never started', async () => {
    await new PushService().stopBackgroundAlerts();

    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });

  test('are unavailable on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const push = new PushService();

    await push.startBackgroundAlerts(SERVICE_TEXT);

    expect(push.canAlertInBackground).toBe(false);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
