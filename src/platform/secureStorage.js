import * as Keychain from 'react-native-keychain';

const SERVICE = 'se.hovtakt.app';
const ACCOUNT = 'tokens';

export const secureStorage = {
  async read() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async write(value) {
    await Keychain.setGenericPassword(ACCOUNT, value, {
      service: SERVICE,
      // A live share refreshes its token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
