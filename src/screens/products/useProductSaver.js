import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../domain/money';
import {findStockLoss} from '../../domain/productForm';
import {hasOptions} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';
import {showToast} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {ProductEditor} from '../../models/ProductEditor';

const RETRY_TOAST_DURATION_MS = 12_000;

/**
 * Returns `saveProduct(request, picture)`, which resolves with false if the user declines a loss of
 * stock. `product` is undefined for a new product.
 */
export function useProductSaver(product) {
  const {t} = useTranslation();
  const businessStore = useBusinessStore();
  const {products} = businessStore;
  const confirm = useConfirm();
  const [editor] = useState(
    () => new ProductEditor(businessStore, product?.id),
  );

  function confirmStockLoss({removedStock, openingStock}) {
    const cause = hasOptions(product) ? 'removal' : 'split';
    return confirm({
      title: t(`products.form.stockLoss.${cause}Title`),
      message: t(`products.form.stockLoss.${cause}Message`, {
        removedStock: formatNumber(removedStock),
        openingStock: formatNumber(openingStock),
      }),
      confirmLabel: t('products.form.stockLoss.confirm'),
      cancelLabel: t('common.discardChanges.cancel'),
    });
  }

  /** Never rejects: the product is already saved, so a failure only offers Retry. */
  async function savePicture(picture) {
    try {
      if (picture !== undefined) {
        await products.replaceImage(editor.productId, picture);
      }
      showToast(t('products.form.saved'));
    } catch {
      showToast(t('products.form.pictureFailed'), {
        isError: true,
        durationMs: RETRY_TOAST_DURATION_MS,
        action: {label: t('common.retry'), onPress: () => savePicture(picture)},
      });
    }
  }

  return async function saveProduct(request, picture) {
    const stockLoss =
      product &&
      findStockLoss(product, request, variation =>
        products.getStock(variation),
      );
    if (stockLoss && !(await confirmStockLoss(stockLoss))) {
      return false;
    }
    await editor.save(request);
    await savePicture(picture);
    return true;
  };
}
