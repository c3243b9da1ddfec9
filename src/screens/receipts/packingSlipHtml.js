import {getCourierName} from '../../domain/couriers';
import {formatNumber} from '../../domain/money';
import {getItemName} from '../../domain/orders';
import {countUnits} from '../../domain/totals';
import {i18n} from '../../i18n';
import {html} from './html';
import {renderBlock, renderDocument, renderHeader} from './printDocument';
import {
  describeBusiness,
  listCustomerLines,
  listReferenceLines,
} from './receiptContent';

function renderItem(item) {
  return html`<tr>
    <td><span class="checkbox"></span>${getItemName(item)}</td>
    <td class="number">${formatNumber(item.qty)}</td>
  </tr>`;
}

function listShipmentLines({shipment}) {
  return shipment
    ? [getCourierName(shipment.courier, i18n.t), shipment.trackingNumber]
    : [];
}

function renderSlip(order, business) {
  const title = i18n.t('receipts.packingSlip');
  return html`
    ${renderHeader(describeBusiness(business), title, listReferenceLines(order))}
    <section>
      ${renderBlock(i18n.t('receipts.shipTo'), listCustomerLines(order), 'large')}
      ${renderBlock(i18n.t('receipts.delivery'), listShipmentLines(order))}
    </section>
    <table>
      <thead>
        <tr>
          <th>${i18n.t('receipts.item')}</th>
          <th class="number">${i18n.t('receipts.quantity')}</th>
        </tr>
      </thead>
      <tbody>
        ${order.items.map(renderItem)}
      </tbody>
    </table>
    <p class="right">
      <b>${i18n.t('common.itemCount', {count: countUnits(order.items)})}</b>
    </p>
    <section>
      ${renderBlock(i18n.t('receipts.notes'), order.notes ? [order.notes] : [])}
    </section>
    <footer>${i18n.t('receipts.closing')}</footer>
  `;
}

/** Returns one page for each of `orders`. A slip travels in the parcel, so it shows no prices. */
export function buildPackingSlipsHtml(orders, business) {
  return renderDocument(
    i18n.t('receipts.packingSlip'),
    orders.map(order => renderSlip(order, business)),
  );
}
