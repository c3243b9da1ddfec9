import {setTimeout as sleep} from 'node:timers/promises';
import {Account} from '../support/Account.mjs';
import {
  checkAnalytics,
  checkChanges,
  checkDevice,
  checkOrders,
  checkStock,
  fetchAllPages,
} from './checks';
import {Device} from './Device';
import {FAULT_WEIGHTS} from './FaultyNetwork';
import {Journal} from './Journal';
import {discardFailure} from './operations';
import {Random} from './Random';
import {WebhookSender} from './WebhookSender';

// Several times the longest backoff, so that only a stuck device reaches it.
const SETTLE_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;
const PRODUCTS = [
  {
    name: 'Tote Bag',
    basePrice: 2500,
    variations: [
      {label: 'Red', sku: 'TOTE-RED', stock: 500},
      {label: 'Blue', sku: 'TOTE-BLUE', stock: 20, price: 2703},
    ],
  },
  {
    name: 'Sambal',
    basePrice: 1291,
    variations: [{label: 'Hot', sku: 'SAMBAL-HOT', stock: 100}],
  },
  {name: 'Mug', basePrice: 1848, sku: 'MUG', stock: 5},
];

async function createActors(apiUrl, random, options) {
  const owner = await Account.createOwner(apiUrl);
  const accountsByName = {
    'owner phone': owner,
    'staff phone': await owner.createStaff(),
    'owner tablet': owner,
  };
  for (const product of PRODUCTS) {
    await owner.createProduct(product);
  }
  const {key} = await owner.post('/channels/website/key');
  const devices = Object.entries(accountsByName).map(
    ([name, account]) =>
      new Device({name, account, random: random.createChild(name), ...options}),
  );
  const website = new WebhookSender({
    apiUrl,
    key,
    skus: ['TOTE-RED', 'SAMBAL-HOT', 'MUG', 'UNKNOWN'],
    random: random.createChild('website'),
    ...options,
  });
  return {owner, devices, website};
}

/** Runs all actors concurrently. The first unexpected error stops them and is thrown. */
async function runOperations(actors, operationCount) {
  let remainingCount = operationCount;
  const errors = [];
  await Promise.all(
    actors.map(async actor => {
      while (errors.length === 0 && remainingCount-- > 0) {
        await actor.runOperation().catch(error => errors.push(error));
      }
    }),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Polls `isSettled(sync)` without prompting a retry, so the device must recover unaided. */
async function waitForDevice(device, description, isSettled) {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  await device.openApp();
  while (!(await isSettled(device.store.sync))) {
    if (Date.now() > deadline) {
      throw new Error(
        `${device.name} did not ${description} within ${SETTLE_TIMEOUT_MS} ms.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
    await device.openApp();
  }
}

function drainOutbox(device) {
  device.disableFaults();
  return waitForDevice(device, 'drain its outbox', async sync => {
    const [failedEntry] = sync.failedEntries;
    if (failedEntry) {
      await discardFailure(device, failedEntry);
    }
    for (const entry of sync.conflictEntries) {
      device.journal.incrementCount('entry.lostConflict');
      await sync.outbox.remove([entry]);
    }
    return sync.outbox.allEntries.length === 0;
  });
}

async function checkFinalState({owner, devices}, journal) {
  const {revision} = (await owner.get('/changes')).business;
  const orders = await fetchAllPages(owner, '/orders?limit=500');
  const {items: products} = await owner.get('/products');
  const violations = [
    ...checkOrders(journal, orders),
    ...checkChanges(journal, orders),
    ...(await checkStock(owner, products, orders)),
    ...(await checkAnalytics(owner, orders)),
  ];
  for (const device of devices) {
    await waitForDevice(
      device,
      `reach revision ${revision}`,
      sync => sync.revision >= revision && !sync.feed.task.currentRun,
    );
    violations.push(...checkDevice(device, products, orders));
  }
  journal.counts['server.order'] = orders.length;
  return violations;
}

/** Simulates one new business and resolves with `{violations, counts}`. */
export async function runSimulation({
  apiUrl,
  seed,
  operationCount,
  faultWeights = FAULT_WEIGHTS,
  isIdempotencyDisabled = false,
}) {
  const journal = new Journal();
  const actors = await createActors(apiUrl, new Random(seed), {
    journal,
    faultWeights,
    isIdempotencyDisabled,
  });
  const {devices, website} = actors;
  const clients = [...devices, website];
  try {
    await Promise.all(devices.map(device => device.openApp()));
    await runOperations(clients, operationCount);
    await Promise.all(devices.map(drainOutbox));
    await Promise.all(clients.map(({network}) => network.waitUntilIdle()));
    const violations = await checkFinalState(actors, journal);
    return {
      violations: [...new Set(journal.violations), ...violations],
      counts: journal.counts,
    };
  } finally {
    devices.forEach(device => device.process?.crash());
  }
}
