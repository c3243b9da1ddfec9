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

/** A change to another product's stock causes no render. */
function useStock(product) {
  const {products} = useBusinessStore();
  return useComputed(
    useCallback(
      () => ({
        totalStock: products.getTotalStock(product),
        // The total can look healthy while one variation has run out.
        shortage:
          hasOptions(product) &&
          findShortage(product, variation => products.getStock(variation)),
      }),
      [product, products],
    ),
  );
}

export const ProductRow = observer(function ProductRow({product, onOpen}) {
  const {t} = useTranslation();
  const {totalStock, shortage} = useStock(product);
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
          <StockLabel
            stock={totalStock}
            lowStockThreshold={product.lowStockThreshold}
          />
        )
      }
      onPress={() => onOpen(product)}
    />
  );
});
