import {render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import notifee from 'react-native-notify-kit';

// The real adapters run here; only the native libraries under them are mocked.
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    listener({isConnected: true, isInternetReachable: null});
    return jest.fn();
  },
}));
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({languageTag: 'en', isRTL: false}),
}));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({}));

let appName;
let PhoneApp;

beforeAll(() => {
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => {
      appName = name;
      PhoneApp = getComponent();
    });
  require('../index');
});

test('the root component has the name that the native projects load', () => {
  expect(appName).toBe('Jualan');
});

test('the background handlers are registered before the first render', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
});

test('a fresh install replaces the splash screen with the sign-in screen', async () => {
  render(<PhoneApp />);

  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled(), {
    timeout: 60_000,
  });

  expect(await screen.findByRole('button', {name: /sign in/i})).toBeVisible();
});
