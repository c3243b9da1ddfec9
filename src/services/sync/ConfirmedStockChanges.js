import {action, makeObservable, observableRef} from 'mobx';
import {listStockChanges} from '../../domain/stockChanges';

const CHANGES_KEY = 'confirmedStockChanges';

/**
 * The stock changes of confirmed outbox entries. The server answers an entry with its order only,
 * so the cached products lack these changes until the change feed delivers them.
 */
export class ConfirmedStockChanges {
  /** `{productId, variationId, quantity, revision}`, with the revision of the changed order. */
  changes = [];

  constructor(storage, productCache) {
    this.storage = storage;
    this.productCache = productCache;
    makeObservable(this, {changes: observableRef, setChanges: action});
  }

  /** Returns the changes that are newer than their cached product. */
  listUnapplied() {
    return this.changes.filter(
      ({productId, revision}) =>
        this.productCache.get(productId)?.revision < revision,
    );
  }

  async load() {
    this.setChanges((await this.storage.read(CHANGES_KEY)) ?? []);
  }

  add(previousOrder, order) {
    const changes = listStockChanges(previousOrder, order).map(change => ({
      ...change,
      revision: order.revision,
    }));
    this.setChanges([...this.changes, ...changes]);
  }

  /** Call once the product cache holds every change up to `maxRevision`. */
  removeUpTo(maxRevision) {
    const changes = this.changes.filter(({revision}) => revision > maxRevision);
    if (changes.length < this.changes.length) {
      this.setChanges(changes);
      this.save();
    }
  }

  setChanges(changes) {
    this.changes = changes;
  }

  save() {
    if (!this.productCache.isClosed) {
      // After a failed write and a restart, the stock shown is wrong only until the next pull.
      Promise.allSettled([this.storage.write(CHANGES_KEY, this.changes)]);
    }
  }
}
