import {action, computed, makeObservable, observableRef, reaction} from 'mobx';
import {ChangeFeed} from '../services/sync/ChangeFeed';
import {ConfirmedStockChanges} from '../services/sync/ConfirmedStockChanges';
import {EventSocket} from '../services/sync/EventSocket';
import {Outbox} from '../services/sync/Outbox';
import {OutboxSender} from '../services/sync/OutboxSender';
import {RowCache} from '../services/sync/RowCache';

export const UNDO_DURATION_MS = 5000;
// An entry normally leaves within this time, and a notice about it would only shift the screen.
export const SLOW_SYNC_MS = UNDO_DURATION_MS + 3000;
// Events cause one request once none has arrived for this time,
const EVENT_DEBOUNCE_MS = 300;
// or at this interval while they keep arriving.
const MAX_EVENT_DELAY_MS = 3000;

/** Connects the outbox, the caches, the change feed and the socket, and decides when each runs. */
export class SyncStore {
  disposers = [];
  holdTimers = new Set();
  /** Functions called with each page of changes that arrives after the first load. */
  pageListeners = new Set();
  /** True while events keep arriving, so that the caches are about to change again. */
  isDebouncingEvents = false;

  constructor(businessStore) {
    const {root, client, cacheStorage, localStorage} = businessStore;
    this.connectivity = root.connectivity;
    this.files = root.services.files;
    this.productCache = new RowCache(cacheStorage, 'products');
    this.orderCache = new RowCache(cacheStorage, 'orders');
    this.stockChanges = new ConfirmedStockChanges(
      cacheStorage,
      this.productCache,
    );
    this.outbox = new Outbox(localStorage);
    this.sender = new OutboxSender({
      client,
      outbox: this.outbox,
      orderCache: this.orderCache,
      stockChanges: this.stockChanges,
      onEntryConfirmed: entry => {
        this.schedulePull();
        return this.deleteEntryFiles([entry]);
      },
    });
    this.feed = new ChangeFeed({
      client,
      clock: root.clock,
      storage: cacheStorage,
      productCache: this.productCache,
      orderCache: this.orderCache,
      onReload: business => {
        businessStore.setBusiness(business, {isRestored: true});
        this.stockChanges.removeUpTo(Infinity);
      },
      onPage: page => {
        businessStore.setBusiness(page.business);
        if (!page.hasMore) {
          this.stockChanges.removeUpTo(page.business.revision);
        }
        this.pageListeners.forEach(listener => listener(page));
      },
    });
    this.socket = new EventSocket({
      client,
      createSocket: root.services.createSocket,
      onConnect: () => this.refresh(),
      onMessage: message => this.handleSocketMessage(message),
    });
    makeObservable(this, {
      isDebouncingEvents: observableRef,
      isOnline: computed,
      isLoaded: computed,
      revision: computed,
      pendingEntries: computed,
      failedEntries: computed,
      conflictEntries: computed,
      schedulePull: action,
      endDebounce: action,
    });
  }

  /** False if the phone has no network or the server did not answer the last time. */
  get isOnline() {
    return this.connectivity.hasNetwork && !this.feed.error?.isUnreachable;
  }

  get isLive() {
    return this.isOnline && this.socket.isConnected;
  }

  /** Whether events keep arriving that this phone's own outbox did not cause. */
  get isReceivingBurst() {
    return this.isDebouncingEvents && !this.sender.isSendingOrders;
  }

  /** Whether the caches hold a complete first load. */
  get isLoaded() {
    return this.feed.position !== null;
  }

  /** Changes whenever the business's data has changed. Screens refetch their figures on it. */
  get revision() {
    return this.feed.position?.revision ?? null;
  }

  get lastSyncedAt() {
    return this.feed.position?.syncedAt ?? null;
  }

  get pendingEntries() {
    return this.outbox.entries.filter(entry => !entry.failure);
  }

  get failedEntries() {
    return this.outbox.entries.filter(entry => entry.failure);
  }

  get conflictEntries() {
    return this.outbox.allEntries.filter(entry => entry.conflict);
  }

  async load() {
    await Promise.all([
      this.feed.load(),
      this.outbox.load(),
      this.stockChanges.load(),
    ]);
  }

  start() {
    const {connectivity} = this;
    this.disposers = [
      reaction(
        () => connectivity.hasNetwork,
        hasNetwork => (hasNetwork ? this.resume() : this.socket.disconnect()),
      ),
      reaction(
        () => connectivity.isAppActive,
        isAppActive => isAppActive && this.resume(),
      ),
    ];
    this.resume();
  }

  async stop() {
    this.disposers.splice(0).forEach(dispose => dispose());
    clearTimeout(this.debounceTimer);
    this.holdTimers.forEach(clearTimeout);
    this.holdTimers.clear();
    this.socket.disconnect();
    this.productCache.close();
    this.orderCache.close();
    await Promise.all([this.sender.stop(), this.feed.task.stop()]);
  }

  resume() {
    this.socket.connect();
    this.refresh();
  }

  /** Sends the outbox and fetches changes now. It never rejects; see `feed.error`. */
  async refresh() {
    this.sender.flush();
    await this.feed.task.run();
  }

  handleSocketMessage(message) {
    if (message.type !== 'heartbeat' || message.revision !== this.revision) {
      this.schedulePull();
    }
  }

  schedulePull() {
    this.feed.task.schedule(MAX_EVENT_DELAY_MS);
    this.isDebouncingEvents = true;
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(
      () => this.endDebounce(),
      EVENT_DEBOUNCE_MS,
    );
  }

  endDebounce() {
    this.isDebouncingEvents = false;
    // On a slow network, each entry of a long outbox would otherwise cause its own request.
    if (!this.sender.isSendingOrders) {
      this.feed.task.requestRun();
    }
  }

  /** Stores `changes` in the outbox and starts sending them without waiting for the network. */
  async enqueue(changes, otherValuesByKey) {
    await this.outbox.add(changes, otherValuesByKey);
    this.sender.flush();
  }

  /**
   * Stores `changes` and holds them for `UNDO_DURATION_MS`. Resolves with a function that removes
   * them and their orders' later status changes, and resolves with false if it is too late.
   */
  async enqueueWithUndo(changes) {
    const {heldEntryIds} = this.sender;
    changes.forEach(({id}) => heldEntryIds.add(id));
    await this.outbox.add(changes);

    const release = () => {
      changes.forEach(({id}) => heldEntryIds.delete(id));
      this.sender.flush();
    };
    const timer = setTimeout(() => {
      this.holdTimers.delete(timer);
      release();
    }, UNDO_DURATION_MS);
    this.holdTimers.add(timer);

    return async () => {
      if (!this.holdTimers.delete(timer)) {
        return false;
      }
      clearTimeout(timer);
      const selectEntries = () =>
        changes.flatMap(change => this.listStatusEntriesFrom(change));
      await this.outbox.removeSelected(selectEntries).finally(release);
      return true;
    };
  }

  listStatusEntriesFrom({id, orderId}) {
    const entries = this.outbox.entriesByOrderId.get(orderId) ?? [];
    const index = entries.findIndex(entry => entry.id === id);
    return index < 0
      ? []
      : entries.slice(index).filter(entry => entry.type === 'changeStatus');
  }

  /** Queues a failed entry again, optionally with a corrected `payload`. */
  async retryEntry(entry, payload = entry.payload) {
    await this.outbox.update(entry, {failure: undefined, payload});
    this.sender.flush();
  }

  /**
   * Removes a failed entry. Discarding an order's creation discards all of its entries.
   * An entry that has been retried stays, because it may already have reached the server.
   */
  async discardEntry({id}) {
    const entries = await this.outbox.removeSelected(() => {
      const entry = this.outbox.findEntry(id);
      if (!entry?.failure) {
        return [];
      }
      return entry.type === 'createOrder'
        ? this.outbox.entriesByOrderId.get(entry.orderId)
        : [entry];
    });
    await this.deleteEntryFiles(entries);
    this.sender.flush();
  }

  async deleteEntryFiles(entries) {
    const paths = entries.map(entry => entry.payload.filePath).filter(Boolean);
    // A file that cannot be deleted only wastes space.
    await Promise.allSettled(paths.map(path => this.files.deleteFile(path)));
  }
}
