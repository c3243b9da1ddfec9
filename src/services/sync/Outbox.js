import {action, computed, makeObservable, observableRef} from 'mobx';
import {isKnownChangeType} from '../../domain/pendingChanges';

const KEY_PREFIX = 'outbox/';

/**
 * @typedef {object} OutboxEntry
 * @property {string} id The client UUID by which the server recognises a repeat.
 * @property {number} sequenceNumber Orders the entries; the clock never does.
 * @property {'createOrder'|'changeStatus'|'editOrder'|'markPaid'|'addProof'|'deleteProof'} type
 * @property {string} orderId
 * @property {object} payload
 * @property {string} createdAt
 * @property {{code: string, message: string}} [failure] Set if the server refused the entry.
 * @property {{status: string}} [conflict] Set if the entry lost a conflict. It stays only as a report.
 */

const getKey = entry => KEY_PREFIX + entry.id;

/** The persisted queue of changes that the server has not confirmed. One storage key per entry. */
export class Outbox {
  /** @type {OutboxEntry[]} */
  allEntries = [];
  // Entries that this version cannot read stay in storage untouched.
  unreadableKeys = [];
  lastSequenceNumber = 0;
  lastMutation = Promise.resolve();

  constructor(storage) {
    this.storage = storage;
    makeObservable(this, {
      allEntries: observableRef,
      entries: computed,
      entriesByOrderId: computed,
      replaceEntries: action,
    });
  }

  /** The pending and failed entries, oldest first. */
  get entries() {
    return this.allEntries.filter(entry => !entry.conflict);
  }

  get entriesByOrderId() {
    const entriesByOrderId = new Map();
    for (const entry of this.entries) {
      const earlierEntries = entriesByOrderId.get(entry.orderId) ?? [];
      entriesByOrderId.set(entry.orderId, [...earlierEntries, entry]);
    }
    return entriesByOrderId;
  }

  async load() {
    const keys = await this.storage.listKeys(KEY_PREFIX);
    const values = await this.storage.readMany(keys);
    const isReadable = value => isKnownChangeType(value?.type);
    this.unreadableKeys = keys.filter((_, index) => !isReadable(values[index]));
    this.replaceEntries([], values.filter(isReadable));
    this.lastSequenceNumber = this.allEntries.at(-1)?.sequenceNumber ?? 0;
  }

  /**
   * Resolves once the entries are in storage. An id that is already queued is queued once.
   * `otherValuesByKey` are written in the same atomic write.
   */
  add(changes, otherValuesByKey = {}) {
    return this.enqueueMutation(async () => {
      const queuedIds = new Set(this.allEntries.map(entry => entry.id));
      const entries = changes
        .filter(change => !queuedIds.has(change.id))
        .map(change => ({
          ...change,
          sequenceNumber: ++this.lastSequenceNumber,
        }));
      await this.storage.writeMany({
        ...Object.fromEntries(entries.map(entry => [getKey(entry), entry])),
        ...otherValuesByKey,
      });
      this.replaceEntries([], entries);
    });
  }

  /** Has no effect on an entry that has been removed. */
  update({id}, fields) {
    return this.enqueueMutation(async () => {
      const entry = this.findEntry(id);
      if (entry) {
        const updatedEntry = {...entry, ...fields};
        await this.storage.write(getKey(entry), updatedEntry);
        this.replaceEntries([entry], [updatedEntry]);
      }
    });
  }

  remove(entries) {
    return this.removeSelected(() => entries);
  }

  /** Calls `selectEntries` once earlier mutations have ended, and resolves with the removed entries. */
  removeSelected(selectEntries) {
    return this.enqueueMutation(async () => {
      const entries = selectEntries();
      await this.storage.removeMany(entries.map(getKey));
      this.replaceEntries(entries, []);
      return entries;
    });
  }

  findEntry(id) {
    return this.allEntries.find(entry => entry.id === id);
  }

  /** Runs mutations one at a time, so that none decides on entries that another is still writing. */
  enqueueMutation(mutate) {
    this.lastMutation = this.lastMutation.then(mutate, mutate);
    return this.lastMutation;
  }

  replaceEntries(removedEntries, addedEntries) {
    const removedIds = new Set(removedEntries.map(entry => entry.id));
    this.allEntries = this.allEntries
      .filter(entry => !removedIds.has(entry.id))
      .concat(addedEntries)
      .sort((a, b) => a.sequenceNumber - b.sequenceNumber);
  }
}
