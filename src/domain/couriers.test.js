import {
  COURIER_CODES,
  getCourierName,
  getTrackingUrl,
  suggestCourier,
} from './couriers';

test.each([
  ['630418827465', 'jnt'],
  ['er 1234 5678 5my', 'pos_laju'],
  ['NVMYABCD12345678', 'ninja_van'],
  ['SPXMY04123456789A', 'spx'],
  ['MY12345678901A', 'spx'],
  ['SPXSG041234567890', 'spx_sg'],
  ['MY12345678901', 'gdex'],
  ['MYCGU1234567890', 'dhl_ecommerce'],
  ['60851234567890', 'best'],
  ['1234567891', 'dhl_express'],
  ['RR123456785SG', 'singpost'],
  ['RR123456785BN', 'pos_brunei'],
  ['ABC', null],
])('the number %s suggests %s', (trackingNumber, expectedCode) => {
  expect(suggestCourier(trackingNumber)).toBe(expectedCode);
});

test('the preferred courier wins only among those that match', () => {
  expect(suggestCourier('630418827465', 'skynet')).toBe('skynet');
  expect(suggestCourier('630418827465', 'pos_laju')).toBe('jnt');
});

test('the tracking number is encoded in the address', () => {
  expect(getTrackingUrl({courier: 'spx', trackingNumber: 'A/1 $&#'})).toBe(
    'https://spx.com.my/track?A%2F1%20%24%26%23',
  );
});

test('only the unbranded couriers have no tracking page', () => {
  const codes = COURIER_CODES.filter(
    courier => !getTrackingUrl({courier, trackingNumber: '1'}),
  );

  expect(codes).toEqual(['other', 'pickup', 'own_delivery']);
});

test('an unknown courier code is shown as it is', () => {
  expect(getCourierName('Lalamove')).toBe('Lalamove');
});
