import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, ProductSearch, Sheet} from '../../components';
import {formatMoney} from '../../domain/money';
import {getPriceRange} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';

/** `onSelect` is `ProductSearch`'s, and `ref` is the sheet's. */
export const ProductPickerSheet = observer(function ProductPickerSheet({
  ref,
  onSelect,
  onSelectCustom,
  onClose,
}) {
  const {t} = useTranslation();
  const {sellable} = useBusinessStore().products;
  const emptyKey =
    sellable.length > 0 ? 'orderForm.picker.noMatch' : 'orderForm.picker.empty';

  function describePrice(product) {
    const {min, max} = getPriceRange(product);
    const price = formatMoney(min, product.currency);
    return min === max ? price : t('orderForm.picker.from', {price});
  }

  return (
    <Sheet
      ref={ref}
      title={t('orderForm.picker.title')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          isCompact
          variant="tonal"
          icon="pencil-plus-outline"
          label={t('pos.customLine.title')}
          onPress={onSelectCustom}
        />
      }>
      <ProductSearch
        products={sellable}
        getDetail={describePrice}
        emptyTitle={t(`${emptyKey}.title`)}
        emptyMessage={t(`${emptyKey}.message`)}
        onSelect={onSelect}
      />
    </Sheet>
  );
});
