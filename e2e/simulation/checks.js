// Each check returns its violations as sentences. None uses the app's or the server's arithmetic.
import {isDeepStrictEqual} from 'node:util';

const VOID_STATUSES = ['returned', 'cancelled'];
const UTC_OFFSET_MS = 8 * 3_600_000;

const isCounted = order => !VOID_STATUSES.includes(order.status);
const sumBy = (rows, getValue) =>
  rows.reduce((sum, row) => sum + getValue(row), 0);

function groupBy(rows, getKey) {
  const groups = new Map();
  for (const row of rows) {
    const key = getKey(row);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(row);
  }
  return groups;
}

function compareValues(subject, actual, expected) {
  const [actualText, expectedText] = [actual, expected].map(value =>
    JSON.stringify(value ?? null),
  );
  // Parsing both gives them the same prototypes; `fetch` returns objects of another realm.
  return isDeepStrictEqual(JSON.parse(actualText), JSON.parse(expectedText))
    ? []
    : [`${subject} is ${actualText}; expected ${expectedText}.`];
}

export async function fetchAllPages(account, path) {
  let page = await account.get(path);
  const rows = [...page.items];
  while (page.nextCursor) {
    page = await account.get(
      `${path}&cursor=${encodeURIComponent(page.nextCursor)}`,
    );
    rows.push(...page.items);
  }
  return rows;
}

/** A confirmed order exists once with its confirmed total, and a rejected one does not exist. */
export function checkOrders(journal, orders) {
  const ordersByName = groupBy(orders, order => order.customerName);
  const allowedCounts = {confirmed: [1], rejected: [0], unknown: [0, 1]};
  const names = new Set([
    ...journal.ordersByName.keys(),
    ...ordersByName.keys(),
  ]);
  const violations = [...names].flatMap(name => {
    const {state = 'rejected', total} = journal.ordersByName.get(name) ?? {};
    const copies = ordersByName.get(name) ?? [];
    if (!allowedCounts[state].includes(copies.length)) {
      return [`The ${state} order "${name}" exists ${copies.length} times.`];
    }
    return copies.flatMap(order =>
      compareValues(
        `The total of "${name}"`,
        order.total,
        order.notes ? journal.totalsByNotes.get(order.notes) : total,
      ),
    );
  });
  const numbers = orders.map(({number}) => Number(number));
  const numberRange = Math.max(...numbers) - Math.min(...numbers) + 1;
  return [
    ...violations,
    ...compareValues(
      'The count and range of distinct order numbers',
      [new Set(numbers).size, numberRange],
      [orders.length, orders.length],
    ),
  ];
}

/** A confirmed change reached the server, and an undone or discarded one did not. */
export function checkChanges(journal, orders) {
  const ordersById = new Map(orders.map(order => [order.id, order]));
  return [...journal.changesById].flatMap(([id, {type, orderId, state}]) => {
    if (state === 'unknown') {
      return [];
    }
    const order = ordersById.get(orderId);
    const isAccepted =
      journal.acceptedIds.has(id) &&
      (type !== 'markPaid' || Boolean(order?.paidAt)) &&
      (type !== 'addProof' || order?.proofs.some(proof => proof.id === id));
    return compareValues(
      `The acceptance of the ${state} ${type} ${id}`,
      isAccepted,
      state === 'confirmed',
    );
  });
}

function checkVariationStock(variation, movements, orders) {
  const movementsByOrderId = groupBy(movements, ({orderId}) => orderId);
  const orderViolations = orders.flatMap(order => {
    const heldItems = order.items.filter(
      item =>
        isCounted(order) &&
        (item.variationId ?? item.productId) === variation.id,
    );
    return compareValues(
      `The stock of ${variation.sku} taken by order ${order.id}`,
      sumBy(movementsByOrderId.get(order.id) ?? [], row => -row.quantity),
      sumBy(heldItems, item => item.qty),
    );
  });
  return [
    ...orderViolations,
    ...compareValues(
      `The stock of ${variation.sku}`,
      variation.stock,
      sumBy(movements, row => row.quantity),
    ),
  ];
}

/** Stock equals the sum of its ledger, in which each order has taken what its lines hold. */
export async function checkStock(owner, products, orders) {
  const violations = [];
  for (const product of products) {
    for (const variation of product.variations) {
      const path = `/products/${product.id}/variations/${variation.id}/stock-movements?limit=200`;
      const movements = await fetchAllPages(owner, path);
      violations.push(...checkVariationStock(variation, movements, orders));
    }
  }
  return violations;
}

function checkReport(subject, report, orders) {
  const countedOrders = orders.filter(isCounted);
  const totalViolations = ['MYR', 'SGD', 'BND'].flatMap(currency => {
    const rows = countedOrders.filter(order => order.currency === currency);
    const {
      revenue = 0,
      orderCount = 0,
      unpaidAmount = 0,
    } = report.totals.find(totals => totals.currency === currency) ?? {};
    return compareValues(
      `The ${currency} report for ${subject}`,
      {revenue, orderCount, unpaidAmount},
      {
        revenue: sumBy(rows, order => order.total),
        orderCount: rows.length,
        unpaidAmount: sumBy(rows, order => (order.paidAt ? 0 : order.total)),
      },
    );
  });
  const items = countedOrders.flatMap(order => order.items);
  const productViolations = report.topProducts.flatMap(product =>
    compareValues(
      `The unit count of ${product.name} for ${subject}`,
      product.unitCount,
      sumBy(items, item =>
        item.productId === product.productId ? item.qty : 0,
      ),
    ),
  );
  return [...totalViolations, ...productViolations];
}

/** Each day's and each year's analytics, and the status counts, equal a recount of the orders. */
export async function checkAnalytics(owner, orders) {
  const getLocalDate = ({createdAt}) =>
    new Date(Date.parse(createdAt) + UTC_OFFSET_MS).toISOString().slice(0, 10);
  const groupsByPeriod = {
    day: groupBy(orders, getLocalDate),
    year: groupBy(orders, order => `${getLocalDate(order).slice(0, 4)}-01-01`),
  };
  const violations = [];
  for (const [period, groups] of Object.entries(groupsByPeriod)) {
    for (const [date, rows] of groups) {
      const report = await owner.get(
        `/analytics?period=${period}&date=${date}`,
      );
      violations.push(...checkReport(`the ${period} of ${date}`, report, rows));
    }
  }
  const counts = await owner.get('/orders/counts');
  for (const [status, rows] of groupBy(orders, order => order.status)) {
    violations.push(
      ...compareValues(`The ${status} count`, counts[status], rows.length),
    );
  }
  return violations;
}

/** The device has nothing left to send, and shows the server's rows. */
export function checkDevice({name, store, storage}, products, orders) {
  const ordersById = new Map(orders.map(order => [order.id, order]));
  const orderIds = new Set([...orders, ...store.orders.list].map(({id}) => id));
  const storedEntryKeys = [...storage.values.keys()].filter(key =>
    key.includes('/outbox/'),
  );
  return [
    ...compareValues(`The stored outbox of ${name}`, storedEntryKeys, []),
    ...[...orderIds].flatMap(id =>
      compareValues(
        `Order ${id} on ${name}`,
        store.orders.get(id),
        ordersById.get(id),
      ),
    ),
    ...products.flatMap(product =>
      compareValues(
        `${product.name} on ${name}`,
        store.products.get(product.id),
        product,
      ),
    ),
  ];
}
