export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const createTextStyle = (fontSize, lineHeight, weight, letterSpacing) => ({
  fontSize,
  lineHeight,
  fontFamily: fonts[weight],
  letterSpacing,
});

export const typography = {
  display: createTextStyle(40, 46, 'bold', -1.2),
  title1: createTextStyle(26, 32, 'bold', -0.6),
  title2: createTextStyle(20, 26, 'bold', -0.4),
  headline: createTextStyle(17, 22, 'semibold', -0.3),
  button: createTextStyle(16, 20, 'semibold', -0.15),
  body: createTextStyle(15, 20, 'regular', -0.15),
  small: createTextStyle(13, 18, 'regular', -0.05),
  caption: createTextStyle(12, 16, 'regular', 0),
  micro: createTextStyle(11, 14, 'regular', 0),
};

export const GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 1.5;

export const radii = {
  badge: 7,
  field: 12,
  button: 14,
  card: 16,
  hero: 20,
  sheet: 24,
};

export const STATUS_TONES = {
  new: 'blue',
  pending: 'amber',
  in_transit: 'violet',
  completed: 'green',
  returned: 'red',
  cancelled: 'grey',
};

export const SOURCE_APPEARANCES = {
  shopee: {tone: 'orange', icon: 'shopping-outline', barColor: '#F0692F'},
  website: {tone: 'teal', icon: 'web', barColor: '#14A3B5'},
  instore: {tone: 'pink', icon: 'storefront-outline', barColor: '#D6499F'},
  manual: {tone: 'grey', icon: 'pencil-outline', barColor: '#858DA1'},
};

export const PAYMENT_APPEARANCES = {
  cash: {tone: 'green', icon: 'cash'},
  card: {tone: 'blue', icon: 'credit-card-outline'},
  qr: {tone: 'pink', icon: 'qrcode'},
  online: {tone: 'teal', icon: 'web'},
};
