import {useTranslation} from 'react-i18next';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';
import {buildPackingSlipsHtml} from './packingSlipHtml';
import {buildReceiptHtml} from './receiptHtml';
import {buildReceiptText} from './receiptText';

/**
 * Returns the functions that open the share sheet. They need no network and never reject: a failure
 * shows a toast. `isSharing` is true while one of them runs.
 */
export function useReceiptActions() {
  const {t} = useTranslation();
  const businessStore = useBusinessStore();
  const {pdf, share} = useServices();
  const sharing = useAction(shareContent => shareContent(), {
    onError: () => showToast(t('receipts.shareFailed'), {isError: true}),
  });

  async function sharePdf(html, name) {
    await share.shareFile(await pdf.createPdf({html, name}));
  }

  function shareReceiptText(order) {
    return share.shareText({
      title: `${t('receipts.title')} ${order.shortReference}`,
      message: buildReceiptText(order, businessStore.business),
    });
  }

  function shareReceiptPdf(order) {
    return sharePdf(
      buildReceiptHtml(order, businessStore.business),
      t('receipts.fileNames.receipt', {reference: order.shortReference}),
    );
  }

  function sharePackingSlips(orders) {
    const name =
      orders.length === 1
        ? t('receipts.fileNames.packingSlip', {
            reference: orders[0].shortReference,
          })
        : t('receipts.fileNames.packingSlips', {orderCount: orders.length});
    return sharePdf(
      buildPackingSlipsHtml(orders, businessStore.business),
      name,
    );
  }

  return {
    isSharing: sharing.isRunning,
    shareReceiptText: order => sharing.run(() => shareReceiptText(order)),
    shareReceiptPdf: order => sharing.run(() => shareReceiptPdf(order)),
    sharePackingSlips: orders => sharing.run(() => sharePackingSlips(orders)),
  };
}
