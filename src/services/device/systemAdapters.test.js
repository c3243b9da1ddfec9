import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {AppState, Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import {findBestLanguageTag} from 'react-native-localize';

import {appState} from './appState';
import {clipboard} from './clipboard';
import {haptics} from './haptics';
import {links} from './links';
import {locale} from './locale';
import {splash} from './splash';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));

test('appState reports foreground and background, and ignores inactive', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('unsubscribing from appState removes the native listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});

test('createStorage opens the database of existing installations', () => {
  createStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('jualan');
});

test('copyText writes to the clipboard', () => {
  clipboard.copyText('MY123');

  expect(Clipboard.setString).toHaveBeenCalledWith('MY123');
});

test('trigger passes the feedback type', () => {
  haptics.trigger('impactLight');

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
});

test('hide fades the splash screen out', () => {
  splash.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});

test.each([
  [{languageTag: 'ms', isRTL: false}, 'ms'],
  [undefined, undefined],
])('findLanguage maps %j to %s', (match, expectedCode) => {
  findBestLanguageTag.mockReturnValue(match);

  expect(locale.findLanguage(['en', 'ms'])).toBe(expectedCode);
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openUrl('tel:+60123456789')).rejects.toThrow(
    'No Activity found',
  );
});

test('openSettings opens the system settings', () => {
  links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
