import {i18n} from '../../i18n';
import {describeReceipt} from '../receipts/receiptContent';
import {formatRow} from '../receipts/receiptText';

function formatSale(order) {
  // The business's details were cleared with the cache.
  const receipt = describeReceipt(order, {});
  return [
    ...receipt.referenceLines,
    ...receipt.customerLines,
    ...receipt.items.map(
      ({name, quantity, unitPrice, amount}) =>
        `${name}: ${quantity} × ${unitPrice} = ${amount}`,
    ),
    ...[...receipt.subtotalRows, receipt.totalRow, ...receipt.paymentRows].map(
      formatRow,
    ),
    order.notes,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns a chat message with all that an owner needs to enter `orders` again. */
export function buildUnsentSalesText(orders, user) {
  const heading = i18n.t('settings.unsentSales.shareHeading', {
    name: user.name,
  });
  return [heading, ...orders.map(formatSale)].join('\n\n');
}
