import {CodedError} from '../../domain/errors';

export const FORMAT_VERSION = 1;

function decodeValue(text) {
  try {
    const {formatVersion, value} = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

/**
 * JSON values with a format version, under one key prefix. Writes reach the device in the order
 * in which they were made. A value that is missing, damaged or in another format reads as undefined.
 */
export class JsonStorage {
  constructor(storage, prefix) {
    this.storage = storage;
    this.prefix = prefix;
    this.lastWrite = Promise.resolve();
  }

  async read(key) {
    return decodeValue(await this.storage.getItem(this.prefix + key));
  }

  /** Returns the values in the order of `keys`. */
  async readMany(keys) {
    const storageKeys = keys.map(key => this.prefix + key);
    const texts =
      keys.length > 0 ? await this.storage.getMany(storageKeys) : {};
    return storageKeys.map(key => texts[key] && decodeValue(texts[key]));
  }

  async listKeys(keyPrefix = '') {
    const storageKeys = await this.storage.getAllKeys();
    return storageKeys
      .filter(key => key.startsWith(this.prefix + keyPrefix))
      .map(key => key.slice(this.prefix.length));
  }

  write(key, value) {
    return this.writeMany({[key]: value});
  }

  /** Writes all of `valuesByKey` or, on failure, none. */
  writeMany(valuesByKey) {
    const texts = Object.entries(valuesByKey).map(([key, value]) => [
      this.prefix + key,
      JSON.stringify({formatVersion: FORMAT_VERSION, value}),
    ]);
    return this.enqueueWrite(() =>
      this.storage.setMany(Object.fromEntries(texts)),
    );
  }

  removeMany(keys) {
    return this.enqueueWrite(() => this.removeKeys(keys));
  }

  clear() {
    return this.enqueueWrite(async () =>
      this.removeKeys(await this.listKeys()),
    );
  }

  async removeKeys(keys) {
    if (keys.length > 0) {
      await this.storage.removeMany(keys.map(key => this.prefix + key));
    }
  }

  enqueueWrite(write) {
    const result = this.lastWrite.then(write).catch(cause => {
      throw new CodedError(
        'storage_failed',
        `Storage write failed: ${cause.message}`,
        {cause},
      );
    });
    // The caller handles the failure through `result`; later writes still run.
    this.lastWrite = Promise.allSettled([result]).then(() => undefined);
    return result;
  }
}
