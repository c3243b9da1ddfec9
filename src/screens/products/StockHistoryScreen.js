import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  CardSegment,
  Column,
  Divider,
  EmptyState,
  Footnote,
  Header,
  ListRow,
  ProductPicture,
  ResourceView,
  Screen,
  SectionTitle,
  StaleNotice,
  StockLabel,
  useBottomInset,
  useRefreshControl,
} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {CARD_GAP, GUTTER} from '../../theme';
import {AdjustStockButton} from './AdjustStockButton';
import {MissingProductScreen} from './MissingProductScreen';
import {MovementRow} from './MovementRow';
import {useStockMovements} from './useStockMovements';

const DIVIDER_INSET = 66;
// Anchoring would leave a new movement above the visible rows.
const NO_SCROLL_ANCHOR = {disabled: true};

/** Params: `productId` and `variationId`. */
export const StockHistoryScreen = observer(function StockHistoryScreen({
  route: {params},
}) {
  const product = useBusinessStore().products.get(params.productId);
  const variation = product?.variations.find(
    ({id}) => id === params.variationId,
  );
  return variation && !product.isDeleted ? (
    <StockHistory product={product} variation={variation} />
  ) : (
    <MissingProductScreen />
  );
});

const StockHistory = observer(function StockHistory({product, variation}) {
  const {t} = useTranslation();
  const {products, isOwner} = useBusinessStore();
  const bottomInset = useBottomInset();
  const {resource, movements, hasOlderPage, olderPage} = useStockMovements(
    product.id,
    variation.id,
  );
  const refreshControl = useRefreshControl(() => resource.load());
  const sku = variation.sku ?? product.sku ?? t('products.noSku');
  const stock = products.getStock(variation);

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('products.history.title')} />}
      footer={
        isOwner && <AdjustStockButton product={product} variation={variation} />
      }>
      <FlashList
        data={movements}
        keyExtractor={movement => movement.id}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.list,
          {paddingBottom: GUTTER + (isOwner ? 0 : bottomInset)},
        ]}
        ListHeaderComponent={
          <Column gap={CARD_GAP} style={styles.header}>
            <Card padding={0}>
              <ListRow
                left={
                  <ProductPicture productId={product.id} name={product.name} />
                }
                title={product.name}
                subtitle={[variation.label, sku].filter(Boolean).join(' · ')}
                right={
                  <StockLabel
                    stock={stock}
                    lowStockThreshold={product.lowStockThreshold}
                  />
                }
              />
            </Card>
            {stock !== variation.stock && (
              <Footnote icon="cloud-upload-outline">
                {t('products.history.pendingMessage')}
              </Footnote>
            )}
            {movements.length > 0 && resource.error && <StaleNotice />}
            {movements.length > 0 && (
              <SectionTitle
                title={t('products.history.movements')}
                detail={t('products.history.newestFirst')}
              />
            )}
          </Column>
        }
        renderItem={({item, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === movements.length - 1}>
            {index > 0 && <Divider inset={DIVIDER_INSET} />}
            <MovementRow movement={item} />
          </CardSegment>
        )}
        ListEmptyComponent={
          <ResourceView resource={resource}>
            {() => (
              <EmptyState
                icon="history"
                tone="grey"
                title={t('products.history.emptyTitle')}
                message={t('products.history.emptyMessage')}
              />
            )}
          </ResourceView>
        }
        ListFooterComponent={
          hasOlderPage ? (
            <Button
              variant="link"
              label={t('products.history.showOlder')}
              isLoading={olderPage.isRunning}
              onPress={olderPage.run}
            />
          ) : null
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  list: {paddingHorizontal: GUTTER, paddingTop: 4},
  header: {paddingBottom: CARD_GAP},
});
