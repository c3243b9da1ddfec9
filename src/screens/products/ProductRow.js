import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Badge, ProductPicture, StockLabel} from '../../components';
import {formatMoney} from '../../domain/money';
import {findShortage} from '../../domain/productList';
import {getPriceRange, hasOptions} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';
import {PriceAndStockRow} from './PriceAndStockRow';

export const ProductRow = observer(function ProductRow({product, onPress}) {
  const {t} = useTranslation();
  const {products} = useBusinessStore();
  const {min, max} = getPriceRange(product);
  // The total can look healthy while one variation has run out.
  const shortage =
    hasOptions(product) &&
    findShortage(product, variation => products.getStock(variation));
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
            stock={products.getTotalStock(product)}
            lowStockThreshold={product.lowStockThreshold}
          />
        )
      }
      onPress={onPress}
    />
  );
});
