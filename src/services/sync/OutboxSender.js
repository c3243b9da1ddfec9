import {runInAction} from 'mobx';
import {ApiError} from '../api/ApiError';
import {checkHealth} from '../api/sync';
import {isPhotoEntry, sendEntry} from './entryRequests';
import {RetryingTask} from './RetryingTask';

const MAX_SERVER_ERROR_COUNT = 5;

/**
 * Sends the outbox in order. Photos have their own queue, so that an upload never delays a sale.
 * An entry that cannot be sent now blocks the later entries of its order and no others.
 */
export class OutboxSender {
  // Entries behind an Undo toast. A restart releases them.
  heldEntryIds = new Set();
  serverErrorCounts = new Map();
  // Once stopped, the cache saves nothing and another sender may own the stored outbox, so a late
  // response leaves its entry queued.
  isStopped = false;

  constructor({client, outbox, orderCache, stockChanges, onEntryConfirmed}) {
    this.client = client;
    this.outbox = outbox;
    this.orderCache = orderCache;
    this.stockChanges = stockChanges;
    this.onEntryConfirmed = onEntryConfirmed;
    this.orderTask = new RetryingTask(() => this.sendQueue(false));
    this.photoTask = new RetryingTask(() => this.sendQueue(true));
  }

  get isSendingOrders() {
    return this.orderTask.currentRun !== null;
  }

  async flush() {
    await Promise.all([this.orderTask.run(), this.photoTask.run()]);
  }

  async stop() {
    this.isStopped = true;
    await Promise.all([this.orderTask.stop(), this.photoTask.stop()]);
  }

  findNextEntry(isPhotoQueue, skippedEntryIds) {
    const blockedOrderIds = new Set();
    for (const entry of this.outbox.entries) {
      if (isPhotoEntry(entry) !== isPhotoQueue) {
        if (entry.type === 'createOrder') {
          blockedOrderIds.add(entry.orderId);
        }
      } else if (
        entry.failure ||
        this.heldEntryIds.has(entry.id) ||
        skippedEntryIds.has(entry.id)
      ) {
        blockedOrderIds.add(entry.orderId);
      } else if (!blockedOrderIds.has(entry.orderId)) {
        return entry;
      }
    }
    return null;
  }

  async sendQueue(isPhotoQueue) {
    const skippedEntryIds = new Set();
    while (!this.isStopped) {
      const entry = this.findNextEntry(isPhotoQueue, skippedEntryIds);
      if (!entry) {
        break;
      }
      try {
        await this.deliverEntry(entry);
      } catch (error) {
        if (!(await this.isLimitedToEntry(error, entry))) {
          throw error;
        }
        skippedEntryIds.add(entry.id);
      }
    }
    if (skippedEntryIds.size > 0) {
      throw new Error(`${skippedEntryIds.size} outbox entries need a retry.`);
    }
  }

  async deliverEntry(entry) {
    let result;
    try {
      result = await sendEntry(this.client, entry);
    } catch (error) {
      if (!error.isRefusal || this.isStopped) {
        throw error;
      }
      await this.outbox.update(entry, {
        failure: {code: error.code, message: error.message},
      });
      return;
    }

    runInAction(() => this.mergeOrder(result.order));
    await this.orderCache.save();
    if (this.isStopped) {
      return;
    }
    this.stockChanges.save();
    if (result.isApplied) {
      await this.outbox.remove([entry]);
    } else {
      await this.outbox.update(entry, {
        conflict: {status: result.order.status},
      });
    }
    this.serverErrorCounts.delete(entry.id);
    await this.onEntryConfirmed(entry);
    if (entry.type === 'createOrder') {
      this.photoTask.run();
    }
  }

  mergeOrder(order) {
    const previousOrder = this.orderCache.get(order.id);
    this.orderCache.merge([order]);
    this.stockChanges.add(previousOrder, this.orderCache.get(order.id));
  }

  /** Resolves with whether other orders' entries can still be sent after `error`. */
  async isLimitedToEntry(error, entry) {
    if (!(error instanceof ApiError)) {
      // The phone's storage failed. Later sales are safer on the server than waiting here.
      return true;
    }
    if (error.status !== 500 || !(await checkHealth(this.client))) {
      return false;
    }
    const serverErrorCount = (this.serverErrorCounts.get(entry.id) ?? 0) + 1;
    this.serverErrorCounts.set(entry.id, serverErrorCount);
    return serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  }
}
