import Joi from 'joi';

const MAX_CREDENTIAL_LENGTH = 256;
const NUMERIC_CREDENTIAL = /^\d{1,19}$/;
const PRINTABLE_ASCII = /^[ -~]+$/;

/** Returns a value that changes whenever a Shopee sync ends, in success or in error. */
export function getSyncFingerprint({lastSyncedAt, lastError}) {
  return `${lastSyncedAt}/${lastError?.at}`;
}

/** Whether the server is importing orders or products from a connected shop. */
export function isShopeeImporting(status) {
  return (
    status.state === 'connected' &&
    (!status.lastSyncedAt ||
      status.pendingOrderCount > 0 ||
      status.productImport?.status === 'running')
  );
}

/** Returns today's sales per currency. `defaultCurrency` is always present, and first. */
export function listSalesToday({salesToday}, defaultCurrency) {
  const isDefault = ({currency}) => currency === defaultCurrency;
  return [
    salesToday.find(isDefault) ?? {
      currency: defaultCurrency,
      revenue: 0,
      orderCount: 0,
    },
    ...salesToday.filter(sales => !isDefault(sales)),
  ];
}

export function findConnection({connections}, platform) {
  return connections.find(connection => connection.platform === platform);
}

/** Returns 'notSetUp', 'needsAttention', 'waiting' or 'connected'. */
export function getConnectionState(connection) {
  if (!connection.connectedAt) {
    return 'notSetUp';
  }
  if (connection.signatureFailedAt) {
    return 'needsAttention';
  }
  return connection.lastDeliveryAt ? 'connected' : 'waiting';
}

/** Returns the most significant state among the website's platforms. */
export function getWebsiteState({connections, failures}) {
  const states = connections.map(getConnectionState);
  if (failures.length > 0) {
    return 'needsAttention';
  }
  return ['needsAttention', 'connected', 'waiting', 'notSetUp'].find(state =>
    states.includes(state),
  );
}

/** Returns 'notSetUp', 'needsAttention', 'paused' or 'tracking'. */
export function getCourierAccountState({savedAt, errorCode}) {
  if (!savedAt) {
    return 'notSetUp';
  }
  if (errorCode === 'credentials_rejected') {
    return 'needsAttention';
  }
  return errorCode ? 'paused' : 'tracking';
}

function buildCredentialField({isNumeric}) {
  const [pattern, errorCode] = isNumeric
    ? [NUMERIC_CREDENTIAL, 'credential.numeric']
    : [PRINTABLE_ASCII, 'credential.ascii'];
  return Joi.string()
    .trim()
    .max(MAX_CREDENTIAL_LENGTH)
    .custom((text, helpers) =>
      pattern.test(text) ? text : helpers.error(errorCode),
    );
}

/** Returns the form schema for the `fields` of a courier account. */
export function buildCredentialSchema(fields) {
  return Joi.object(
    Object.fromEntries(
      fields.map(field => [field.name, buildCredentialField(field)]),
    ),
  );
}
