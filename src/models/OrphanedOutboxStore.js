import {action, makeObservable, observableRef} from 'mobx';
import {applyPendingChanges} from '../domain/pendingChanges';
import {
  listLocalBusinessIds,
  openCacheStorage,
  openLocalStorage,
} from '../services/storage/businessStorage';
import {Outbox} from '../services/sync/Outbox';

/** The user's outboxes for businesses other than `profile.business`, which nothing can send. */
export class OrphanedOutboxStore {
  /** `{businessId, outbox}` for each such business. */
  records = [];

  constructor({storage, files}, {user, business}) {
    this.storage = storage;
    this.files = files;
    this.user = user;
    this.currentBusinessId = business?.id;
    makeObservable(this, {records: observableRef, setRecords: action});
  }

  get entries() {
    return this.records.flatMap(({outbox}) => outbox.entries);
  }

  /** The orders whose creation is still queued, oldest first. */
  get orders() {
    return this.records
      .flatMap(({outbox}) => [...outbox.entriesByOrderId.values()])
      .map(entries => applyPendingChanges(undefined, entries, this.user))
      .filter(Boolean);
  }

  setRecords(records) {
    this.records = records;
  }

  async load() {
    const businessIds = await listLocalBusinessIds(this.storage, this.user.id);
    const records = businessIds
      .filter(businessId => businessId !== this.currentBusinessId)
      .map(businessId => ({
        businessId,
        outbox: new Outbox(
          openLocalStorage(this.storage, this.user.id, businessId),
        ),
      }));
    await Promise.all(records.map(({outbox}) => outbox.load()));
    this.setRecords(records);
  }

  /** Deletes all that the user has stored for these businesses, queued photos included. */
  async clear() {
    const filePaths = this.entries
      .map(({payload}) => payload.filePath)
      .filter(Boolean);
    await Promise.all([
      ...filePaths.map(path => this.files.deleteFile(path)),
      ...this.records.flatMap(({businessId, outbox}) => [
        outbox.storage.clear(),
        openCacheStorage(this.storage, this.user.id, businessId).clear(),
      ]),
    ]);
    this.setRecords([]);
  }
}
