import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ProductPicture, StockLabel} from '../../components';
import {formatMoney} from '../../domain/money';
import {findShortage} from '../../domain/productList';
import {getPriceRange, hasOptions} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';
import {useComputed} from '../../hooks/useComputed';
import {PriceAndStockRow} from './PriceAndStockRow';

/** The total can look healthy while one variation has run out. */
function useShortage(product) {
  const {products} = useBusinessStore();
  return useComputed(
    useCallback(
      () =>
        hasOptions(product) &&
        findShortage(product, variation => products.getStock(variation)),
      [product, products],
    ),
  );
}

/** A sale renders only this label, and only for the products that it sold. */
const TotalStockLabel = observer(function TotalStockLabel({product}) {
  const {products} = useBusinessStore();
  const stock = useComputed(
    useCallback(() => products.getTotalStock(product), [product, products]),
  );
  return (
    <StockLabel stock={stock} lowStockThreshold={product.lowStockThreshold} />
  );
});

export const ProductRow = observer(function ProductRow({product, onOpen}) {
  const {t} = useTranslation();
  const shortage = useShortage(product);
  const {min, max} = getPriceRange(product);
  const details = [
    !product.active && t('products.hidden'),
    hasOptions(product)
      ? t('products.variationCount', {count: product.variations.length})
      : (product.sku ?? t('products.noSku')),
    shortage &&
      t(`products.list.shortages.${shortage.level}`, {
        count: shortage.variationCount,
      }),
  ];

  return (
    <PriceAndStockRow
      left={<ProductPicture productId={product.id} name={product.name} />}
      title={product.name}
      subtitle={details.filter(Boolean).join(' · ')}
      pricePrefix={min < max && t('products.list.from')}
      price={formatMoney(min, product.currency)}
      stock={
        shortage?.level === 'negative' ? (
          <Badge
            tone="red"
            icon="alert-outline"
            label={t('products.list.checkStock')}
          />
        ) : (
          <TotalStockLabel product={product} />
        )
      }
      onPress={() => onOpen(product)}
    />
  );
});
