import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Changing the name abandons the stored data, including unsent sales.
const DATABASE_NAME = 'jualan';

export function createStorage() {
  return createAsyncStorage(DATABASE_NAME);
}
