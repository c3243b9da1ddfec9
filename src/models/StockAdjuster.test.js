import {FakeServer} from '../../dev/FakeServer';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {StockAdjuster} from './StockAdjuster';

const ADJUST_ROUTE = 'POST /products/:id/stock-adjustments';

/** Submits an addition of 10 that fails, then one of `retryQuantity`. Resolves with the ledger's quantities. */
async function retryAddition(retryQuantity, {isProcessed}) {
  const server = new FakeServer();
  const product = server.addProduct({stock: 0});
  const movementsById = new Map();
  server.routes[ADJUST_ROUTE] = ({body: {id, quantity}}) => {
    if (!movementsById.has(id)) {
      movementsById.set(id, {id, quantity, reason: 'adjustment'});
    }
    return product;
  };
  server.routes['GET /products/:id/variations/:id/stock-movements'] = () => ({
    items: [...movementsById.values()],
  });
  const phone = await startSignedInPhone(server);
  const adjuster = new StockAdjuster(phone.store, product.id, product.id);
  server.failRequests(ADJUST_ROUTE, {isProcessed});

  await expect(adjuster.submit('add', 10)).rejects.toThrow();
  await adjuster.submit('add', retryQuantity);
  return [...movementsById.values()].map(({quantity}) => quantity);
}

test('a retry after a lost response adds once', async () => {
  expect(await retryAddition(10, {isProcessed: true})).toEqual([10]);
});

test('a correction after a lost response adds the difference', async () => {
  expect(await retryAddition(12, {isProcessed: true})).toEqual([10, 2]);
});

test('a correction after a lost request adds the whole quantity', async () => {
  expect(await retryAddition(12, {isProcessed: false})).toEqual([12]);
});
