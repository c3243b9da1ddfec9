// Values at the limits that every layout must hold: 120-character names and RM1,234,567.89.
export const LONG_PRODUCT_NAME =
  'Hand-woven Mengkuang Picnic Basket with Leather Straps, Solid Brass Buckles and a Removable Batik Lining from Terengganu';
export const LONG_PERSON_NAME =
  'Siti Nur Aisyah Humaira binti Muhammad Firdaus Abdul Rahman '
    .repeat(2)
    .trim();
export const LARGE_AMOUNT = 123456789;
export const LARGE_AMOUNT_TEXT = 'RM1,234,567.89';
