import {i18n} from '../../i18n';
import {html} from './html';
import {renderBlock, renderDocument, renderHeader} from './printDocument';
import {describeReceipt} from './receiptContent';

function renderItem({name, quantity, unitPrice, amount}) {
  return html`<tr>
    <td>${name}</td>
    <td class="number">${quantity}</td>
    <td class="number">${unitPrice}</td>
    <td class="number">${amount}</td>
  </tr>`;
}

function renderRow({label, value}, className) {
  return html`<tr class="${className}">
    <td>${label}</td>
    <td class="number">${value}</td>
  </tr>`;
}

export function buildReceiptHtml(order, business) {
  const receipt = describeReceipt(order, business);
  const article = html`
    ${renderHeader(receipt.business, receipt.title, receipt.referenceLines)}
    <section>
      ${renderBlock(i18n.t('receipts.customer'), receipt.customerLines)}
    </section>
    <table>
      <thead>
        <tr>
          <th>${i18n.t('receipts.item')}</th>
          <th class="number">${i18n.t('receipts.quantity')}</th>
          <th class="number">${i18n.t('receipts.unitPrice')}</th>
          <th class="number">${i18n.t('receipts.amount')}</th>
        </tr>
      </thead>
      <tbody>
        ${receipt.items.map(renderItem)}
      </tbody>
    </table>
    <table class="totals">
      ${receipt.subtotalRows.map(row => renderRow(row))}
      ${renderRow(receipt.totalRow, 'total')}
      ${receipt.paymentRows.map(row => renderRow(row))}
    </table>
    <footer>${receipt.closing}</footer>
  `;
  return renderDocument(receipt.title, [article]);
}
