/** Stands in for AsyncStorage. While `isFull` is true, every write fails. */
export class MemoryStorage {
  values = new Map();
  isFull = false;

  async getItem(key) {
    return this.values.get(key) ?? null;
  }

  async getMany(keys) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async setMany(valuesByKey) {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    Object.entries(valuesByKey).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys) {
    keys.forEach(key => this.values.delete(key));
  }
}
