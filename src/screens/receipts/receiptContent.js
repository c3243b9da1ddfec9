// What the receipts and packing slips say, in the current language.
import {getChannelReference} from '../../domain/channelOrders';
import {formatMoney, formatNumber} from '../../domain/money';
import {getItemName, getOrderLabel, isUnpaid} from '../../domain/orders';
import {VOID_STATUSES} from '../../domain/orderStatus';
import {formatPhone} from '../../domain/phoneNumbers';
import {listTotalLines} from '../../domain/totals';
import {i18n} from '../../i18n';
import {formatTime} from '../../i18n/dates';

export function describeBusiness({name, address, phone, defaultCountry}) {
  return {
    name,
    lines: [address, phone && formatPhone(phone, defaultCountry)].filter(
      Boolean,
    ),
  };
}

export function listCustomerLines(order) {
  return [
    order.customerName,
    order.address,
    order.customerPhone && formatPhone(order.customerPhone, order.country),
  ].filter(Boolean);
}

/** Always holds `shortReference`, which is the same before and after the order is synced. */
export function listReferenceLines(order) {
  const channelReference = getChannelReference(order);
  return [
    order.number && i18n.t('receipts.order', {label: getOrderLabel(order)}),
    i18n.t('receipts.reference', {reference: order.shortReference}),
    channelReference &&
      `${i18n.t(`common.sources.${order.source}`)}: ${channelReference}`,
    formatTime(order.createdAt, 'd MMM yyyy, h:mm aaa'),
  ].filter(Boolean);
}

function listPaymentRows(order) {
  const createRow = (name, value) => ({
    label: i18n.t(`receipts.${name}`),
    value,
  });
  const rows = [];
  if (isUnpaid(order)) {
    rows.push(createRow('payment', i18n.t('common.unpaid')));
  } else if (order.paidAt) {
    const method = i18n.t(`common.paymentMethods.${order.paymentMethod}`);
    rows.push(createRow('paidBy', method));
  }
  if (order.amountTendered !== null) {
    rows.push(
      createRow('tendered', formatMoney(order.amountTendered, order.currency)),
      createRow('change', formatMoney(order.changeDue, order.currency)),
    );
  }
  if (VOID_STATUSES.includes(order.status)) {
    rows.push(createRow('status', i18n.t(`common.statuses.${order.status}`)));
  }
  return rows;
}

/** Returns the content that the text receipt and the PDF receipt share. A row is `{label, value}`. */
export function describeReceipt(order, business) {
  const createAmountRow = ({name, amount}) => ({
    label: i18n.t(`common.totals.${name}`),
    value: formatMoney(amount, order.currency),
  });
  return {
    title: i18n.t('receipts.title'),
    business: describeBusiness(business),
    referenceLines: listReferenceLines(order),
    customerLines: listCustomerLines(order),
    items: order.items.map(item => ({
      name: getItemName(item),
      quantity: formatNumber(item.qty),
      unitPrice: formatMoney(item.unitPrice, order.currency),
      amount: formatMoney(item.unitPrice * item.qty, order.currency),
    })),
    subtotalRows: listTotalLines(order).map(createAmountRow),
    totalRow: createAmountRow({name: 'total', amount: order.total}),
    paymentRows: listPaymentRows(order),
    closing: i18n.t('receipts.closing'),
  };
}
