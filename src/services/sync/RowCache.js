import {action, createAtom, makeObservable, observable} from 'mobx';

// One key per row makes start-up slow, and one key for all rows exceeds Android's value limit.
const SHARD_COUNT = 64;
const SHARD_INDEXES = Array.from({length: SHARD_COUNT}, (_, index) => index);
// Encoding every shard in one task would block the screen for several frames.
const MAX_SHARDS_PER_WRITE = 8;

function getShardIndex(id) {
  return parseInt(id.slice(-2), 16) % SHARD_COUNT;
}

/** Server rows by id, observable and persisted. Rows are immutable. */
export class RowCache {
  constructor(storage, name) {
    this.storage = storage;
    this.name = name;
    this.rowsById = observable.map(undefined, {deep: false});
    // The same rows, unobserved: iterating `rowsById` would subscribe to thousands of entries.
    this.shards = SHARD_INDEXES.map(() => new Map());
    this.listAtom = createAtom(name);
    this.changeCount = 0;
    this.unsavedShardIndexes = new Set();
    this.staleIds = new Set();
    this.isClosed = false;
    this.lastSave = Promise.resolve();
    makeObservable(this, {merge: action, remove: action});
  }

  get(id) {
    return this.rowsById.get(id);
  }

  /** Observes the whole cache, as `listRows` does, without copying the rows. */
  getChangeCount() {
    this.listAtom.reportObserved();
    return this.changeCount;
  }

  listRows() {
    this.listAtom.reportObserved();
    return [].concat(...SHARD_INDEXES.map(index => this.listShardRows(index)));
  }

  listShardRows(index) {
    return [...this.shards[index].values()];
  }

  /** Resolves with whether every shard could be read. */
  async load() {
    const shards = await this.storage.readMany(
      SHARD_INDEXES.map(index => this.getShardKey(index)),
    );
    this.merge(shards.filter(Boolean).flat());
    this.unsavedShardIndexes.clear();
    return shards.every(Boolean);
  }

  /** Keeps each row whose revision is higher than the cached one, so arrival order is irrelevant. */
  merge(rows) {
    for (const row of rows) {
      const isStale = this.staleIds.delete(row.id);
      if (isStale || row.revision > (this.get(row.id)?.revision ?? -1)) {
        this.rowsById.set(row.id, row);
        this.markShardChanged(row.id).set(row.id, row);
      }
    }
  }

  remove(ids) {
    for (const id of ids) {
      this.rowsById.delete(id);
      this.markShardChanged(id).delete(id);
    }
  }

  /** Returns the shard of `id`. Call it in an action, so that observers run after the change. */
  markShardChanged(id) {
    const index = getShardIndex(id);
    this.unsavedShardIndexes.add(index);
    this.changeCount += 1;
    this.listAtom.reportChanged();
    return this.shards[index];
  }

  /** Starts a reload. A stale row stays visible, but a row of any revision replaces it. */
  markRowsStale() {
    this.staleIds = new Set(this.rowsById.keys());
  }

  /** Ends a reload. The next save writes every shard, as `load` requires. */
  removeStaleRows() {
    this.remove([...this.staleIds]);
    this.staleIds.clear();
    this.unsavedShardIndexes = new Set(SHARD_INDEXES);
  }

  /** Stops writing to storage, so that a late response cannot leave rows behind a sign-out. */
  close() {
    this.isClosed = true;
  }

  /** Resolves once every row merged before this call is in storage. */
  save() {
    // A save in progress may hold this caller's rows, and may still fail, so saves run in turn.
    const writeShards = () => this.writeUnsavedShards();
    this.lastSave = this.lastSave.then(writeShards, writeShards);
    return this.lastSave;
  }

  async writeUnsavedShards() {
    const shardIndexes = [...this.unsavedShardIndexes];
    while (shardIndexes.length > 0 && !this.isClosed) {
      await this.writeShards(shardIndexes.splice(0, MAX_SHARDS_PER_WRITE));
    }
  }

  async writeShards(shardIndexes) {
    const shards = shardIndexes.map(index => [
      this.getShardKey(index),
      this.listShardRows(index),
    ]);
    shardIndexes.forEach(index => this.unsavedShardIndexes.delete(index));
    try {
      await this.storage.writeMany(Object.fromEntries(shards));
    } catch (error) {
      shardIndexes.forEach(index => this.unsavedShardIndexes.add(index));
      throw error;
    }
  }

  getShardKey(index) {
    return `${this.name}/${index}`;
  }
}
