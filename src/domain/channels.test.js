import {
  buildCredentialSchema,
  getCourierAccountState,
  getWebsiteState,
  isShopeeImporting,
  listSalesToday,
} from './channels';

const TIME = '2027-01-10T05:00:00Z';

test.each([
  [[{}, {}], [], 'notSetUp'],
  [[{}, {connectedAt: TIME}], [], 'waiting'],
  [
    [{connectedAt: TIME}, {connectedAt: TIME, lastDeliveryAt: TIME}],
    [],
    'connected',
  ],
  [
    [{connectedAt: TIME, lastDeliveryAt: TIME, signatureFailedAt: TIME}],
    [],
    'needsAttention',
  ],
  [[{connectedAt: TIME, lastDeliveryAt: TIME}], [{}], 'needsAttention'],
])(
  'connections %j with failures %j are %s',
  (connections, failures, expectedState) => {
    expect(getWebsiteState({connections, failures})).toBe(expectedState);
  },
);

test.each([
  [{savedAt: null}, 'notSetUp'],
  [{savedAt: TIME}, 'tracking'],
  [{savedAt: TIME, errorCode: 'unreachable'}, 'paused'],
  [{savedAt: TIME, errorCode: 'credentials_rejected'}, 'needsAttention'],
])('courier account %j is %s', (account, expectedState) => {
  expect(getCourierAccountState(account)).toBe(expectedState);
});

test.each([
  [{}, false],
  [{lastSyncedAt: null}, true],
  [{pendingOrderCount: 3}, true],
  [{productImport: {status: 'running'}}, true],
  [{productImport: {status: 'running'}, state: 'needs_reconnect'}, false],
])('isShopeeImporting with %j is %s', (overrides, expected) => {
  const status = {state: 'connected', lastSyncedAt: TIME, pendingOrderCount: 0};

  expect(isShopeeImporting({...status, ...overrides})).toBe(expected);
});

test('sales in another currency follow the default currency and are not added to it', () => {
  const sales = {currency: 'SGD', revenue: 1200, orderCount: 1};

  expect(listSalesToday({salesToday: [sales]}, 'MYR')).toEqual([
    {currency: 'MYR', revenue: 0, orderCount: 0},
    sales,
  ]);
});

describe('credential schema', () => {
  const schema = buildCredentialSchema([
    {name: 'appId', isNumeric: true},
    {name: 'appSecret'},
  ]);
  const credentials = {appId: '100000', appSecret: 'secret'};

  test('trims pasted whitespace', () => {
    expect(schema.validate({appId: ' 100000', appSecret: 'secret\n'})).toEqual({
      value: credentials,
    });
  });

  test.each([
    [{appId: '10-00'}, 'credential.numeric'],
    [{appSecret: 'sec\u200bret'}, 'credential.ascii'],
    [{appSecret: ' '}, 'string.empty'],
  ])('rejects %j with %s', (overrides, expectedType) => {
    const {error} = schema.validate({...credentials, ...overrides});

    expect(error.details[0].type).toBe(expectedType);
  });
});
