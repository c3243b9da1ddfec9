import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  DeferredMount,
  Divider,
  Header,
  Icon,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionTitle,
  StockLabel,
  Text,
} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';
import {findShortage} from '../../domain/productList';
import {getVariationPrice, hasOptions} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';
import {useRemoteResource} from '../../hooks/useRemoteResource';
import {getProductSales} from '../../services/api/productReports';
import {AdjustStockButton} from './AdjustStockButton';
import {MissingProductScreen} from './MissingProductScreen';
import {PriceAndStockRow} from './PriceAndStockRow';
import {ProductHero} from './ProductHero';
import {ProductSales} from './ProductSales';

const DIVIDER_INSET = 14;

export const ProductDetailScreen = observer(function ProductDetailScreen({
  route,
}) {
  const {products, isOwner} = useBusinessStore();
  const product = products.get(route.params.productId);
  if (!product || product.isDeleted) {
    return <MissingProductScreen />;
  }
  return isOwner ? (
    <OwnerProductDetail product={product} />
  ) : (
    <ProductDetail product={product} />
  );
});

function OwnerProductDetail({product}) {
  const fetchSales = useCallback(
    client => getProductSales(client, product.id),
    [product.id],
  );
  const sales = useRemoteResource(fetchSales, {isLive: true});
  return <ProductDetail product={product} sales={sales} />;
}

/** `sales` is the resource of the 14-day report, which staff may not read. */
const ProductDetail = observer(function ProductDetail({product, sales}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {products, sync, isOwner} = useBusinessStore();
  const shortage = findShortage(product, variation =>
    products.getStock(variation),
  );

  function openHistory(variation) {
    navigation.navigate('StockHistory', {
      productId: product.id,
      variationId: variation.id,
    });
  }

  return (
    <Screen
      avoidsKeyboard={false}
      onRefresh={() => Promise.all([sync.refresh(), sales?.load()])}
      header={
        <Header
          title={t('products.detail.title')}
          right={
            isOwner && (
              <Button
                variant="link"
                label={t('common.edit')}
                onPress={() =>
                  navigation.navigate('ProductForm', {productId: product.id})
                }
              />
            )
          }
        />
      }>
      <ProductHero product={product} />
      {shortage?.level === 'negative' && (
        <Notice
          tone="red"
          icon="alert-outline"
          title={t('products.detail.belowZeroTitle')}
          message={t(
            isOwner
              ? 'products.detail.belowZeroMessage'
              : 'products.detail.belowZeroStaffMessage',
          )}
        />
      )}
      {!product.active && (
        <Notice
          tone="grey"
          icon="eye-off-outline"
          message={t('products.detail.hiddenMessage')}
        />
      )}
      {hasOptions(product) ? (
        <VariationList
          product={product}
          report={sales?.data}
          onOpen={openHistory}
        />
      ) : (
        <StockCard product={product} onOpenHistory={openHistory} />
      )}
      <DeferredMount>
        {sales && <ProductSales resource={sales} />}
        <SectionTitle title={t('products.detail.details')} />
        <RowGroup dividerInset={DIVIDER_INSET}>
          <ListRow
            title={t('products.lowStockThreshold')}
            right={
              <Text color="textMuted">
                {formatNumber(product.lowStockThreshold)}
              </Text>
            }
          />
          {product.barcode && (
            <ListRow title={t('products.barcode')} subtitle={product.barcode} />
          )}
        </RowGroup>
      </DeferredMount>
    </Screen>
  );
});

const VariationList = observer(function VariationList({
  product,
  report,
  onOpen,
}) {
  const {t} = useTranslation();
  const {products} = useBusinessStore();

  function describeVariation({id, sku}) {
    const sales = report?.variations.find(row => row.variationId === id);
    const soldText =
      sales &&
      t('products.detail.soldCount', {units: formatNumber(sales.unitCount)});
    return [sku ?? t('products.noSku'), soldText].filter(Boolean).join(' · ');
  }

  return (
    <>
      <SectionTitle
        title={t('products.variations')}
        detail={t('products.detail.priceAndStock')}
      />
      <RowGroup dividerInset={DIVIDER_INSET}>
        {product.variations.map(variation => (
          <PriceAndStockRow
            key={variation.id}
            title={variation.label}
            subtitle={describeVariation(variation)}
            price={formatMoney(
              getVariationPrice(product, variation),
              product.currency,
            )}
            stock={
              <StockLabel
                stock={products.getStock(variation)}
                lowStockThreshold={product.lowStockThreshold}
              />
            }
            right={<Icon name="chevron-right" size={20} color="textMuted" />}
            onPress={() => onOpen(variation)}
          />
        ))}
      </RowGroup>
    </>
  );
});

const StockCard = observer(function StockCard({product, onOpenHistory}) {
  const {t} = useTranslation();
  const {products, isOwner} = useBusinessStore();
  const [variation] = product.variations;
  return (
    <Card padding={0}>
      <ListRow
        title={t('products.stock.title')}
        right={
          <StockLabel
            stock={products.getStock(variation)}
            lowStockThreshold={product.lowStockThreshold}
          />
        }
      />
      <Divider inset={DIVIDER_INSET} />
      <ListRow
        title={t('products.history.title')}
        onPress={() => onOpenHistory(variation)}
      />
      {isOwner && (
        <>
          <Divider />
          <AdjustStockButton
            product={product}
            variation={variation}
            variant="link"
          />
        </>
      )}
    </Card>
  );
});
