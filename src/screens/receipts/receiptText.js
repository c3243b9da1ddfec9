import {describeReceipt} from './receiptContent';

export const formatRow = ({label, value}) => `${label}: ${value}`;

/** Returns the receipt as a chat message. It aligns no columns, because chat fonts are proportional. */
export function buildReceiptText(order, business) {
  const receipt = describeReceipt(order, business);
  const paragraphs = [
    [receipt.business.name, ...receipt.business.lines],
    [receipt.title, ...receipt.referenceLines],
    receipt.customerLines,
    receipt.items.map(
      ({name, quantity, unitPrice, amount}) =>
        `${name}\n${quantity} × ${unitPrice} = ${amount}`,
    ),
    [...receipt.subtotalRows, receipt.totalRow].map(formatRow),
    receipt.paymentRows.map(formatRow),
    [receipt.closing],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
