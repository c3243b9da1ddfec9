import {action, makeObservable, observableRef} from 'mobx';

export const PAGE_SIZE = 50;

/** Pages one filter's orders into the cache, from where the cache stops being complete. */
export class OlderOrderPager {
  /** The oldest order fetched, or null before the first page. */
  lastOrder = null;
  hasMore = true;
  isLoading = false;
  error = null;
  /** Pages are fetched until the list has this many orders. */
  requestedCount = PAGE_SIZE;

  constructor(orderStore, {status, query, sources, isUnpaid}) {
    this.orderStore = orderStore;
    this.parameters = {
      status: status === 'all' ? undefined : [status],
      q: query.trim() || undefined,
      source: sources,
      isUnpaid,
      limit: PAGE_SIZE,
    };
    makeObservable(this, {
      lastOrder: observableRef,
      hasMore: observableRef,
      isLoading: observableRef,
      error: observableRef,
      requestedCount: observableRef,
      setState: action,
    });
  }

  setState(state) {
    Object.assign(this, state);
  }

  /** Never rejects; see `error`. */
  async fetchPageAfter(order) {
    this.setState({isLoading: true});
    try {
      const {items, nextCursor} = await this.orderStore.fetchPage({
        ...this.parameters,
        startingAfter: order.id,
      });
      this.setState({
        lastOrder: items.at(-1) ?? order,
        hasMore: nextCursor !== null,
        isLoading: false,
      });
    } catch (error) {
      this.setState({error, isLoading: false});
    }
  }
}
