import {autorun} from 'mobx';
import {FakeServer} from '../../dev/FakeServer';
import {buildAnalytics} from '../../dev/testing/analyticsFactories';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {buildOrder, buildSaleRequest} from '../../dev/testing/factories';
import {DashboardStore, MAX_SAVED_REPORT_COUNT} from './DashboardStore';

const ROUTE = 'GET /analytics';

beforeEach(() => jest.useFakeTimers({now: new Date('2026-10-31T15:59:00Z')}));
afterEach(() => jest.useRealTimers());

async function createDashboard() {
  const server = new FakeServer();
  server.routes[ROUTE] = ({params}) =>
    buildAnalytics({
      ...params,
      revenues: [...server.orders.values()].map(order => order.total),
    });
  const phone = await startSignedInPhone(server);
  return {server, phone, dashboard: new DashboardStore(phone.store)};
}

async function receiveOrder(phone) {
  phone.server.saveOrder(buildOrder());
  await phone.sync();
  await jest.advanceTimersByTimeAsync(0);
}

const getRevenue = dashboard => dashboard.report.analytics.totals[0].revenue;

test('a new revision refetches the figures while updates run', async () => {
  const {phone, dashboard} = await createDashboard();
  dashboard.startUpdates();

  await receiveOrder(phone);

  expect(getRevenue(dashboard)).toBe(2500);
});

test('a new revision sends no request after updates have stopped', async () => {
  const {server, phone, dashboard} = await createDashboard();
  const stopUpdates = dashboard.startUpdates();
  stopUpdates();

  await receiveOrder(phone);

  expect(server.listRequests(ROUTE)).toHaveLength(1);
});

test('the unsynced sale count is recomputed when updates start again', async () => {
  const {phone, dashboard} = await createDashboard();
  const counts = [];
  autorun(() => counts.push(dashboard.unsyncedSaleCount));
  phone.setOnline(false);
  await phone.store.orders.createOrder(buildSaleRequest());
  await phone.store.orders.createOrder(buildSaleRequest());

  dashboard.startUpdates();

  expect(counts).toEqual([0, 2]);
});

test('a new revision sends no request while the app is in the background', async () => {
  const {server, phone, dashboard} = await createDashboard();
  dashboard.startUpdates();
  phone.services.appState.setValue(false);

  await receiveOrder(phone);

  expect(server.listRequests(ROUTE)).toHaveLength(1);
});

test('the current period rolls over at midnight in UTC+8', async () => {
  const {dashboard} = await createDashboard();
  dashboard.startUpdates();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(dashboard.report.analytics.startDate).toBe('2026-11-01');
});

test('a past period stays selected at midnight', async () => {
  const {dashboard} = await createDashboard();
  dashboard.startUpdates();
  dashboard.stepPeriod(-1);

  await jest.advanceTimersByTimeAsync(61_000);

  expect(dashboard.report.analytics.startDate).toBe('2026-10-30');
});

test('a restart without a network restores the last report with its time', async () => {
  const {phone, dashboard} = await createDashboard();
  await receiveOrder(phone);
  await dashboard.load();
  phone.setOnline(false);
  await phone.start();
  const restartedDashboard = new DashboardStore(phone.store);

  await restartedDashboard.load();

  expect(getRevenue(restartedDashboard)).toBe(2500);
  expect(restartedDashboard.report.fetchedAt).toBe('2026-10-31T15:59:00.000Z');
  expect(restartedDashboard.isStale).toBe(true);
});

test('the saved reports are limited in number', async () => {
  const {phone, dashboard} = await createDashboard();
  for (let index = 0; index <= MAX_SAVED_REPORT_COUNT; index += 1) {
    await dashboard.load();
    dashboard.stepPeriod(-1);
  }
  const restartedDashboard = new DashboardStore(phone.store);

  await restartedDashboard.restoreReports();

  expect(restartedDashboard.reports).toHaveLength(MAX_SAVED_REPORT_COUNT);
});

function delayNextResponse(server) {
  const handler = server.routes[ROUTE];
  server.routes[ROUTE] = request => {
    server.routes[ROUTE] = handler;
    const analytics = handler(request);
    return new Promise(resolve => setTimeout(resolve, 1000, analytics));
  };
}

test('a late response does not replace a newer one', async () => {
  const {server, phone, dashboard} = await createDashboard();
  delayNextResponse(server);
  dashboard.load();
  await receiveOrder(phone);
  await dashboard.load();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getRevenue(dashboard)).toBe(2500);
});

test('a response that arrives after sign-out is not saved', async () => {
  const {server, phone, dashboard} = await createDashboard();
  delayNextResponse(server);
  dashboard.load();
  await phone.root.session.signOut();

  await jest.advanceTimersByTimeAsync(1000);

  expect(await dashboard.storage.listKeys()).toEqual([]);
});
