import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'my.jualan.app.session';
const USERNAME = 'session';

export const keychain = {
  async getToken() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async saveToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // Synchronisation and alerts read the token while the screen is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${SERVICE}.`);
    }
  },

  async clearToken() {
    await resetGenericPassword({service: SERVICE});
  },
};
