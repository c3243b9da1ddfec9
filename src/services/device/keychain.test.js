import * as Keychain from 'react-native-keychain';

import {keychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'my.jualan.app.session';

test('getToken returns the stored password', async () => {
  Keychain.getGenericPassword.mockResolvedValue({password: 'token-1'});

  expect(await keychain.getToken()).toBe('token-1');
});

test('getToken returns null when the keychain has no entry', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getToken()).toBeNull();
});

test('saveToken stores a device-only entry that is readable while locked', async () => {
  Keychain.setGenericPassword.mockResolvedValue({service});

  await keychain.saveToken('token-1');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token-1',
    {
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

test('saveToken rejects when the library resolves false', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(keychain.saveToken('token-1')).rejects.toThrow(service);
});

test('clearToken removes the entry', async () => {
  await keychain.clearToken();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({service});
});
