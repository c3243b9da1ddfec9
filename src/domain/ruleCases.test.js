// The server runs the same cases, so that both sides agree offline and online.
import ruleCases from '../../rule-cases.json';
import * as limits from './limits';
import {getShortReference} from './orders';
import {ALLOWED_MOVES} from './orderStatus';
import {getNationalDigits, getPhoneQueryDigits} from './phones';
import {foldText} from './search';
import {calculateTotals} from './totals';

test.each(ruleCases.totals)('totals: $name', ({expected, ...pricing}) => {
  expect(calculateTotals(pricing)).toMatchObject(expected);
});

test.each(ruleCases.nationalDigits)(
  'national digits of $phone',
  ({phone, expected}) => {
    expect(getNationalDigits(phone)).toBe(expected);
  },
);

test.each(ruleCases.phoneQueryDigits)(
  'phone digits of the query $query',
  ({query, expected}) => {
    expect(getPhoneQueryDigits(query)).toBe(expected);
  },
);

test.each(ruleCases.foldedText)('folded text of $text', ({text, expected}) => {
  expect(foldText(text)).toBe(expected);
});

test.each(ruleCases.shortReferences)(
  'short reference of $id',
  ({id, expected}) => {
    expect(getShortReference(id)).toBe(expected);
  },
);

test('the allowed moves are the shared ones', () => {
  expect(ALLOWED_MOVES).toEqual(ruleCases.allowedMoves);
});

test('the limits are the shared ones', () => {
  expect({...limits}).toEqual(ruleCases.limits);
});
