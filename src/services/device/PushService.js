import {Platform} from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import {v4 as generateId} from 'uuid';

import {getSoundFileName, playBundledSound} from './sounds';

const BACKGROUND_ALERTS_ID = 'background_alerts';
const DEFAULT_CHANNEL_NAME = 'Jualan';
const ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  color: '#0062D6',
  pressAction: {id: 'default'},
};

function isAuthorized({authorizationStatus}) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

// Android parses notification text as HTML, and it can hold a customer's name.
function formatText(text) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function startForegroundService({title, body}) {
  await notifee.createChannel({
    id: BACKGROUND_ALERTS_ID,
    name: title,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: BACKGROUND_ALERTS_ID,
    title: formatText(title),
    body: formatText(body),
    android: {
      ...ANDROID_OPTIONS,
      channelId: BACKGROUND_ALERTS_ID,
      autoCancel: false,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
    },
  });
}

/**
 * Local notifications, with no push vendor. Construct it once, while the bundle
 * loads: the library requires its background handlers before the first render.
 */
export class PushService {
  canAlertInBackground = Platform.OS === 'android';

  #callbacks = new Set();
  #pendingMessage = null;
  #lastDeliveryId = null;
  #serviceStart = null;
  #finishServiceTask = null;

  constructor() {
    const handleEvent = async ({type, detail}) => {
      if (type === EventType.PRESS) {
        this.#handlePress(detail.notification);
      }
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // React Native runs timers in the background while a headless task is
    // pending, so this promise stays pending until stopBackgroundAlerts.
    notifee.registerForegroundService(
      () =>
        new Promise(resolve => {
          this.#finishServiceTask = resolve;
        }),
    );
    notifee
      .getInitialNotification()
      .then(initial => this.#handlePress(initial?.notification));
  }

  async requestPermission() {
    return isAuthorized(await notifee.requestPermission());
  }

  async hasPermission() {
    return isAuthorized(await notifee.getNotificationSettings());
  }

  async getToken() {
    return null;
  }

  playSound(name) {
    return playBundledSound(name);
  }

  /** channelName labels the sound's channel in Android's system settings. */
  async showNotification({
    id,
    title,
    body,
    sound,
    orderId,
    channelName = DEFAULT_CHANNEL_NAME,
  }) {
    // The sound of an Android channel is immutable, so each has its own channel.
    const channelId = `orders_${sound}`;
    await notifee.createChannel({
      id: channelId,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound,
    });
    await notifee.displayNotification({
      id,
      title: formatText(title),
      body: formatText(body),
      data: {deliveryId: generateId(), ...(orderId && {orderId})},
      // Android 7 has no channels and reads sound and importance from here.
      android: {
        ...ANDROID_OPTIONS,
        channelId,
        importance: AndroidImportance.HIGH,
        sound,
      },
      ios: {sound: getSoundFileName(sound)},
    });
  }

  /**
   * Calls callback({orderId}) when the user presses a notification. A press
   * that precedes any subscription is delivered to the next subscriber.
   */
  onMessage(callback) {
    this.#callbacks.add(callback);
    const message = this.#pendingMessage;
    if (message) {
      this.#pendingMessage = null;
      callback(message);
    }
    return () => {
      this.#callbacks.delete(callback);
    };
  }

  /** Call in the foreground: Android 12 refuses a start from the background. */
  async startBackgroundAlerts({title, body}) {
    if (!this.canAlertInBackground) {
      return;
    }
    this.#serviceStart = startForegroundService({title, body});
    await this.#serviceStart;
  }

  async stopBackgroundAlerts() {
    const serviceStart = this.#serviceStart;
    // Stopping an idle service starts it briefly, with a placeholder notification.
    if (!serviceStart) {
      return;
    }
    this.#serviceStart = null;
    // A stop that overtook the start would leave the service running.
    await Promise.allSettled([serviceStart]);
    await notifee.stopForegroundService();
    this.#finishServiceTask?.();
  }

  #handlePress(notification) {
    const {deliveryId, orderId} = notification?.data ?? {};
    // A press that launches the app arrives both as an event and as the initial
    // notification. The service's own notification has no deliveryId.
    if (!deliveryId || deliveryId === this.#lastDeliveryId) {
      return;
    }
    this.#lastDeliveryId = deliveryId;
    if (this.#callbacks.size === 0) {
      this.#pendingMessage = {orderId};
    }
    this.#callbacks.forEach(callback => callback({orderId}));
  }
}
