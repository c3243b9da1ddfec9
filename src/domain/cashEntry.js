import {MAX_AMOUNT} from './limits';
import {parseAmount} from './money';

const BANKNOTE_AMOUNTS = [500, 1000, 5000, 10_000];
const QUICK_AMOUNT_COUNT = 3;

/** Returns `text` after `key`: a digit, '.' or 'backspace'. A key that would make it invalid is ignored. */
export function applyKeypadKey(text, key) {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  const nextText = (text + key).replace(/^0(?=\d)/, '').replace(/^\./, '0.');
  return parseAmount(nextText) === null ? text : nextText;
}

/** Returns the amounts above `total` that a customer is likely to pay in banknotes, ascending. */
export function listQuickAmounts(total) {
  const amounts = BANKNOTE_AMOUNTS.map(
    banknote => Math.ceil(total / banknote) * banknote,
  );
  return [...new Set(amounts)]
    .filter(amount => amount > total && amount <= MAX_AMOUNT)
    .slice(0, QUICK_AMOUNT_COUNT);
}
