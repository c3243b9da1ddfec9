/** Stands in for `PushService`, and records what the phone would have shown and played. */
export class FakePushService {
  isPermissionGranted = true;
  canAlertInBackground = true;
  isBackgroundServiceRunning = false;
  playedSounds = [];
  notifications = [];
  listeners = new Set();

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async getToken() {
    return 'fake-push-token';
  }

  async playSound(name) {
    this.playedSounds.push(name);
  }

  async showNotification(notification) {
    this.notifications.push(notification);
  }

  onMessage(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async startBackgroundAlerts() {
    this.isBackgroundServiceRunning = true;
  }

  async stopBackgroundAlerts() {
    this.isBackgroundServiceRunning = false;
  }

  /** Acts as the user's tap on a notification. */
  fireMessage(message) {
    this.listeners.forEach(listener => listener(message));
  }
}
