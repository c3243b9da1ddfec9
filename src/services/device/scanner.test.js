import {fireEvent, render, screen} from '@testing-library/react-native';
import {PermissionsAndroid, Platform, TurboModuleRegistry} from 'react-native';

import {scanner} from './scanner';

jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: {Back: 'back'},
}));

afterEach(() => jest.restoreAllMocks());

test('ScannerView passes the text of a barcode to onScan', () => {
  const onScan = jest.fn();
  render(<scanner.ScannerView onScan={onScan} />);

  fireEvent(screen.root, 'readCode', {
    nativeEvent: {codeStringValue: '9551234567890', codeFormat: 'ean-13'},
  });

  expect(onScan).toHaveBeenCalledWith('9551234567890');
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('on Android, permission result %s resolves %s', async (result, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

  expect(await scanner.requestPermission()).toBe(expected);
});

test.each([true, false])(
  'on iOS, authorization result %s is returned',
  async isGranted => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({
      requestDeviceCameraAuthorization: async () => isGranted,
    });

    expect(await scanner.requestPermission()).toBe(isGranted);
  },
);
