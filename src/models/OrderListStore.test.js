import {autorun, when} from 'mobx';
import {FakeServer} from '../../dev/FakeServer';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {buildOrder, buildSaleRequest} from '../../dev/testing/factories';
import {getOrderGroup} from '../domain/orderList';
import {sortNewestFirst} from '../domain/orders';
import {searchOrders} from '../domain/search';
import {OrderListStore} from './OrderListStore';
import {HIDDEN_REFRESH_DEBOUNCE_MS} from './PausableOrders';

const SALE_COUNT = 2120;
const NEWEST_TIME = Date.parse('2026-06-01T00:00:00Z');
const startedLists = [];

afterEach(() => startedLists.splice(0).forEach(list => list.stop()));

const getTime = index => new Date(NEWEST_TIME - index * 60_000).toISOString();

/** Gives `server` the paging, search and counts that the cache of a large business needs. */
function addHistoryRoutes(server) {
  const findMatches = (q = '') =>
    searchOrders(sortNewestFirst([...server.orders.values()]), q);
  server.routes['GET /orders'] = ({
    params: {q, status, cursor, startingAfter, limit},
  }) => {
    const startOrder = server.orders.get(cursor ?? startingAfter);
    const orders = findMatches(q).filter(
      order =>
        (!status || status.includes(order.status)) &&
        (!startOrder || order.createdAt < startOrder.createdAt),
    );
    const items = orders.slice(0, limit);
    return {items, nextCursor: orders.length > limit ? items.at(-1).id : null};
  };
  server.routes['GET /orders/counts'] = ({params}) => {
    const groupsByKey = {};
    for (const group of findMatches(params.q).map(getOrderGroup)) {
      (groupsByKey[JSON.stringify(group)] ??= {
        ...group,
        orderCount: 0,
      }).orderCount += 1;
    }
    return {
      isCapped: false,
      breakdown: {
        revision: server.revision,
        groups: Object.values(groupsByKey),
      },
    };
  };
}

function startList(phone) {
  const list = new OrderListStore(phone.store);
  startedLists.push(list);
  list.start();
  return list;
}

/** The business has `SALE_COUNT` sales, of which the oldest is Zainab's, and one old open order. */
async function startLargeBusiness() {
  const server = new FakeServer();
  addHistoryRoutes(server);
  const sales = Array.from({length: SALE_COUNT}, (_, index) =>
    server.saveOrder(
      buildOrder({
        source: 'instore',
        paymentMethod: 'cash',
        customerName: index === SALE_COUNT - 1 ? 'Zainab' : null,
        createdAt: getTime(index),
      }),
    ),
  );
  const openOrder = server.saveOrder(buildOrder({createdAt: getTime(2060.5)}));
  const phone = await startSignedInPhone(server);
  server.requests = [];
  const list = startList(phone);
  await when(() => list.areCountsExact);
  return {server, phone, list, sales, openOrder};
}

async function scrollToEnd(list) {
  while (list.hasMore) {
    const {lastOrder} = list.pager;
    list.requestMore();
    await when(() => list.pager.lastOrder !== lastOrder);
  }
}

async function search(list, query) {
  list.setFilter({query});
  await when(() => !list.hasMore);
}

const listIds = orders => orders.map(({id}) => id);

describe('with more orders than the cache holds', () => {
  test('scrolling continues below the cache, without a gap or a repeated row', async () => {
    const {server, list, sales} = await startLargeBusiness();

    await scrollToEnd(list);

    expect(listIds(list.orders)).toEqual(
      listIds(sortNewestFirst([...server.orders.values()])),
    );
    const requests = server.listRequests('GET /orders');
    expect(requests).toHaveLength(3);
    expect(requests[0].params.startingAfter).toBe(sales[1999].id);
  });

  test('an old search result does not move the point where scrolling continues', async () => {
    const {list, sales} = await startLargeBusiness();
    await search(list, 'zainab');

    list.resetFilter();

    expect(list.orders.at(-1).id).toBe(sales[1999].id);
    await scrollToEnd(list);
    expect(list.orders).toHaveLength(SALE_COUNT + 1);
  });

  test('typing shows cached matches at once and sends one search', async () => {
    const {server, list, openOrder} = await startLargeBusiness();

    list.setFilter({query: openOrder.shortReference});
    expect(listIds(list.orders)).toEqual([openOrder.id]);
    list.setFilter({query: 'zai'});
    await search(list, 'zainab');

    expect(list.orders).toMatchObject([{customerName: 'Zainab'}]);
    expect(
      server.listRequests('GET /orders').map(({params}) => params.q),
    ).toEqual(['zainab']);
  });

  test('a page that failed is fetched again on request', async () => {
    const {server, list} = await startLargeBusiness();
    server.failRequests('GET /orders');
    list.requestMore();
    await when(() => list.pager.error !== null);

    await scrollToEnd(list);

    expect(list.orders).toHaveLength(SALE_COUNT + 1);
  });

  test('counts do not change as older pages enter the cache', async () => {
    const {list} = await startLargeBusiness();
    const seenCounts = [];
    const dispose = autorun(() => seenCounts.push(list.counts));

    await scrollToEnd(list);

    dispose();
    expect(seenCounts).toMatchObject([
      {all: SALE_COUNT + 1, new: 1, completed: SALE_COUNT},
    ]);
  });

  test('a hidden list requests no counts', async () => {
    const {server, phone, list} = await startLargeBusiness();
    jest.useFakeTimers();
    list.setVisible(false);
    server.requests = [];

    await phone.store.orders.createOrder(buildSaleRequest());
    await phone.sync();
    await jest.advanceTimersByTimeAsync(5000);

    jest.useRealTimers();
    expect(server.listRequests('GET /orders/counts')).toEqual([]);
  });

  test('a burst of events causes one request for counts', async () => {
    const {server, phone} = await startLargeBusiness();
    jest.useFakeTimers();
    server.requests = [];

    for (let index = 0; index < 70; index += 1) {
      server.saveOrder(buildOrder());
      phone.store.sync.handleSocketMessage({type: 'order.created'});
      await jest.advanceTimersByTimeAsync(100);
    }
    await jest.advanceTimersByTimeAsync(5000);

    jest.useRealTimers();
    expect(server.listRequests('GET /orders/counts')).toHaveLength(1);
  });

  test('a hidden list skips a new sale, and shows it as soon as it is visible', async () => {
    const {phone, list} = await startLargeBusiness();
    const seenCounts = [];
    const dispose = autorun(() =>
      seenCounts.push([list.counts.all, list.orders.length]),
    );
    phone.setOnline(false);
    list.setVisible(false);
    seenCounts.length = 0;

    await phone.store.orders.createOrder(buildSaleRequest());
    expect(seenCounts).toEqual([]);
    list.setVisible(true);

    dispose();
    expect(seenCounts).toEqual([[SALE_COUNT + 2, 2002]]);
  });

  test('hiding and showing an unchanged list does not read the cache', async () => {
    const {phone, list} = await startLargeBusiness();
    const dispose = autorun(() => [list.counts, list.items]);
    const listRows = jest.spyOn(phone.store.sync.orderCache, 'listRows');

    list.setVisible(false);
    list.setVisible(true);

    dispose();
    expect(listRows).not.toHaveBeenCalled();
  });

  test('a sale does not read the cache for a hidden list', async () => {
    const {phone, list} = await startLargeBusiness();
    const dispose = autorun(() => [list.counts, list.items]);
    phone.setOnline(false);
    list.setVisible(false);
    const listRows = jest.spyOn(phone.store.sync.orderCache, 'listRows');

    await phone.store.orders.createOrder(buildSaleRequest());

    dispose();
    expect(listRows).not.toHaveBeenCalled();
  });

  test('a hidden list is recomputed once after a series of sales', async () => {
    const {phone, list} = await startLargeBusiness();
    jest.useFakeTimers();
    phone.setOnline(false);
    list.setVisible(false);
    const seenCounts = [];
    const dispose = autorun(() => seenCounts.push(list.counts.all));

    for (let index = 0; index < 3; index += 1) {
      await phone.store.orders.createOrder(buildSaleRequest());
      await jest.advanceTimersByTimeAsync(HIDDEN_REFRESH_DEBOUNCE_MS - 1);
    }
    await jest.advanceTimersByTimeAsync(1);

    dispose();
    jest.useRealTimers();
    expect(seenCounts).toEqual([SALE_COUNT + 1, SALE_COUNT + 4]);
  });

  test('counts follow the chips and pending changes after an offline restart', async () => {
    const {phone, sales} = await startLargeBusiness();
    phone.setOnline(false);
    await phone.store.orders.createOrder(buildSaleRequest());
    await phone.store.orders.changeStatuses([
      {orderId: sales[0].id, to: 'returned'},
    ]);
    await phone.start();
    const list = startList(phone);
    await when(() => list.areCountsExact);

    list.toggleSource('instore');

    expect(list.counts).toMatchObject({
      all: SALE_COUNT + 1,
      new: 0,
      completed: SALE_COUNT,
      returned: 1,
    });
  });

  test('counts do not change while entries sync', async () => {
    const {phone, list, sales} = await startLargeBusiness();
    const {orders, sync} = phone.store;
    phone.setOnline(false);
    await orders.createOrder(buildSaleRequest());
    await orders.changeStatuses([{orderId: sales[0].id, to: 'returned'}]);
    sync.sender.heldEntryIds.clear();
    const seenCounts = [];
    const dispose = autorun(() => seenCounts.push(list.counts));

    phone.setOnline(true);
    await phone.sync();
    await when(
      () => list.countSnapshot.snapshot.revision === phone.server.revision,
    );

    dispose();
    expect(sync.pendingEntries).toEqual([]);
    expect(seenCounts).toMatchObject([
      {all: SALE_COUNT + 2, completed: SALE_COUNT, returned: 1},
    ]);
  });
});

test('a cache that holds every order answers without the server', async () => {
  const server = new FakeServer();
  const unpaidOrder = server.saveOrder(buildOrder());
  server.saveOrder(buildOrder({paymentMethod: 'qr'}));
  const phone = await startSignedInPhone(server);
  server.requests = [];
  const list = startList(phone);

  list.setFilter({isUnpaid: true});
  list.requestMore();
  await phone.sync();

  expect(listIds(list.orders)).toEqual([unpaidOrder.id]);
  expect(list.counts.all).toBe(1);
  expect(server.listRequests('GET /orders')).toEqual([]);
});
