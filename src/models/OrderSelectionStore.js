import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
} from 'mobx';

/** The selected orders, and the outcome of the last change made to a selection. */
export class OrderSelectionStore {
  isActive = false;
  selectedIds = observable.set();
  lastPlan = null;

  constructor({orders, sync}) {
    this.orderStore = orders;
    this.sync = sync;
    makeObservable(this, {
      isActive: observableRef,
      lastPlan: observableRef,
      orders: computed,
      problems: computed,
      select: action,
      toggle: action,
      clear: action,
      stop: action,
      complete: action,
      dismissProblems: action,
    });
  }

  /** The selected orders, newest first. The selection is kept when the filter changes. */
  get orders() {
    return this.isActive
      ? this.orderStore.list.filter(({id}) => this.selectedIds.has(id))
      : [];
  }

  /** The last plan's orders that are still not moved, each `{order, reason}`. */
  get problems() {
    if (!this.lastPlan) {
      return [];
    }
    const {moves, problems} = this.lastPlan;
    const targetsById = new Map(moves.map(({orderId, to}) => [orderId, to]));
    const listRejected = (entries, reason) =>
      entries
        .filter(
          ({type, orderId, payload}) =>
            type === 'changeStatus' && targetsById.get(orderId) === payload.to,
        )
        .map(({orderId}) => ({order: this.orderStore.get(orderId), reason}));
    return [
      ...problems.filter(
        ({order}) => this.orderStore.get(order.id)?.status === order.status,
      ),
      ...listRejected(this.sync.failedEntries, 'refused'),
      ...listRejected(this.sync.conflictEntries, 'conflict'),
    ].filter(({order}) => order);
  }

  /** Starts selecting, and adds `orderIds`. */
  select(orderIds) {
    this.isActive = true;
    orderIds.forEach(id => this.selectedIds.add(id));
  }

  toggle(orderId) {
    if (!this.selectedIds.delete(orderId)) {
      this.select([orderId]);
    }
  }

  clear() {
    this.selectedIds.clear();
  }

  stop() {
    this.isActive = false;
    this.clear();
  }

  /** Ends the selection once the moves of `plan`, from `planMoves`, are queued. */
  complete(plan) {
    this.lastPlan = plan;
    this.stop();
  }

  dismissProblems() {
    this.lastPlan = null;
  }
}
