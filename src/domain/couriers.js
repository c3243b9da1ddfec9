// No courier documents its tracking address or number format; these come from secondary sources.
// A pattern therefore only suggests a courier, and never rejects a number.
const DHL_URL =
  'https://www.dhl.com/my-en/home/tracking.html?tracking-id={n}&submit=1';

// Where two patterns overlap, the earlier courier is suggested.
const COURIERS = [
  {
    code: 'jnt',
    name: 'J&T Express',
    url: 'https://www.jtexpress.my/tracking/{n}',
    pattern: /^(\d{12}|680\d{12})$/,
  },
  {
    code: 'pos_laju',
    name: 'Pos Laju',
    url: 'https://tracking.pos.com.my/tracking/{n}',
    pattern: /^([A-Z]{2,3}\d{9}MY|MYPM\d{11})$/,
  },
  {
    code: 'ninja_van',
    name: 'Ninja Van',
    url: 'https://www.ninjavan.co/en-my/tracking?id={n}',
    pattern: /^(NV(MY|SG)[A-Z0-9]{8,20}|NL(MY|SG)[A-Z]{1,2}\d{8,10})$/,
  },
  {
    code: 'spx',
    name: 'SPX Express',
    url: 'https://spx.com.my/track?{n}',
    pattern: /^(SPXMY\d{11}[0-9A-Z]|MY\d{12}[0-9A-Z]|MY\d{11}[A-Z])$/,
  },
  {
    code: 'city_link',
    name: 'City-Link',
    url: 'https://www.citylinkexpress.com/tracking-result/?track0={n}',
  },
  {
    code: 'gdex',
    name: 'GDEX',
    url: 'https://gdexpress.com/tracking/?consignmentno={n}',
    pattern: /^(MY|GDSP)\d{11}$/,
  },
  {
    code: 'flash',
    name: 'Flash Express',
    url: 'https://www.flashexpress.my/fle/tracking?se={n}',
  },
  {
    code: 'skynet',
    name: 'Skynet',
    url: 'https://www.skynet.com.my/track',
    pattern: /^\d{12}$/,
  },
  {
    code: 'abx',
    name: 'ABX / KEX',
    url: 'https://www.abxexpress.com.my/tracking',
  },
  {
    code: 'best',
    name: 'Best Express',
    url: 'https://www.best-inc.my/track?bills={n}',
    pattern: /^6085\d{10}$/,
  },
  {
    code: 'dhl_ecommerce',
    name: 'DHL eCommerce',
    url: DHL_URL,
    pattern: /^(MY[A-Z0-9]{10,39}|\d{14}|\d{16,17})$/,
  },
  {code: 'dhl_express', name: 'DHL Express', url: DHL_URL, pattern: /^\d{10}$/},
  {
    code: 'singpost',
    name: 'SingPost',
    url: 'https://www.singpost.com/track-items?tracknumber={n}',
    pattern: /^([A-Z]{2}\d{9}SG|SPNDD\d{8})$/,
  },
  {
    code: 'spx_sg',
    name: 'SPX Singapore',
    url: 'https://spx.sg/track?{n}',
    pattern: /^(SPXSG\d{11}|SG\d{12})[0-9A-Z]$/,
  },
  {
    code: 'pos_brunei',
    name: 'Pos Brunei',
    url: 'https://bn.postglobal.online/vpo/tracking?ic={n}',
    pattern: /^[A-Z]{2}\d{9}BN$/,
  },
];

// Their tracking number defaults to the order's short reference.
export const SELF_DELIVERY_COURIERS = ['pickup', 'own_delivery'];
const UNBRANDED_COURIERS = ['other', ...SELF_DELIVERY_COURIERS];
export const COURIER_CODES = [
  ...COURIERS.map(({code}) => code),
  ...UNBRANDED_COURIERS,
];

function findCourier(courierCode) {
  return COURIERS.find(({code}) => code === courierCode);
}

export function isSelfDelivery(courierCode) {
  return SELF_DELIVERY_COURIERS.includes(courierCode);
}

/** `t` translates the codes that are not brands. A channel's own courier name is returned as is. */
export function getCourierName(courierCode, t) {
  return UNBRANDED_COURIERS.includes(courierCode)
    ? t(`orders.couriers.${courierCode}`)
    : (findCourier(courierCode)?.name ?? courierCode);
}

/** Labels print a number in groups, but couriers' sites and scanners use it without spaces. */
export function normalizeTrackingNumber(text) {
  return text.replace(/\s/g, '').toUpperCase();
}

/** Returns the courier's tracking page, or null. Skynet's and ABX's pages ask for the number. */
export function getTrackingUrl({courier, trackingNumber}) {
  const url = findCourier(courier)?.url;
  return url?.replace('{n}', encodeURIComponent(trackingNumber)) ?? null;
}

/** Returns the code of a courier whose numbers look like this, or null. `preferredCode` wins a tie. */
export function suggestCourier(trackingNumber, preferredCode) {
  const number = normalizeTrackingNumber(trackingNumber);
  const codes = COURIERS.filter(({pattern}) => pattern?.test(number)).map(
    ({code}) => code,
  );
  return codes.includes(preferredCode) ? preferredCode : (codes[0] ?? null);
}
