import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CardSegment,
  Column,
  Divider,
  EmptyState,
  Header,
  ListSkeleton,
  Notice,
  PageFooter,
  Screen,
  SectionTitle,
  useRefreshControl,
} from '../../components';
import {getOrderPhoneE164} from '../../domain/customers';
import {useBusinessStore} from '../../hooks/stores';
import {useRemoteResource} from '../../hooks/useRemoteResource';
import {getCustomer, listCustomerOrders} from '../../services/api/customers';
import {CARD_GAP, GUTTER} from '../../theme';
import {ContactCard} from './ContactCard';
import {HistoryRow} from './HistoryRow';
import {SpendCard} from './SpendCard';
import {usePagedResource} from '../../hooks/usePagedResource';

const DIVIDER_INSET = 64;

/** `route.params.customer` is the list's row, which is shown until the server answers. */
export const CustomerDetailScreen = observer(function CustomerDetailScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation();
  const {orders} = useBusinessStore();
  const {id, phoneE164} = route.params.customer;
  const resource = useRemoteResource(
    useCallback(client => getCustomer(client, id), [id]),
    {isLive: true},
  );
  const pages = usePagedResource(
    useCallback(
      async cursor => {
        const page = await listCustomerOrders(orders.client, id, {cursor});
        orders.cache.merge(page.items);
        return page;
      },
      [orders, id],
    ),
  );
  const refreshControl = useRefreshControl(() =>
    Promise.all([resource.load(), pages.load()]),
  );
  const customer = resource.data ?? route.params.customer;
  // The pages land in the order cache, which also holds this phone's unsent orders.
  const history = orders.list.filter(
    order => getOrderPhoneE164(order) === phoneE164,
  );
  const header = <Header title={t('customers.detail.title')} />;

  if (resource.error?.code === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="account-off-outline"
          tone="grey"
          title={t('customers.detail.missingTitle')}
          message={t('customers.detail.missingMessage')}
        />
      </Screen>
    );
  }

  const renderOrder = ({item: order, index}) => (
    <CardSegment isFirst={index === 0} isLast={index === history.length - 1}>
      {index > 0 && <Divider inset={DIVIDER_INSET} />}
      <HistoryRow
        order={order}
        onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
      />
    </CardSegment>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={history}
        keyExtractor={order => order.id}
        renderItem={renderOrder}
        onEndReached={() => pages.loadMore()}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap={CARD_GAP} style={styles.summary}>
            {(resource.error || pages.error) && (
              <Notice
                tone="amber"
                icon="cloud-off-outline"
                message={t('customers.detail.savedOnly')}
              />
            )}
            <ContactCard customer={customer} />
            <SpendCard customer={customer} />
            <SectionTitle
              title={t('customers.detail.history')}
              detail={t('common.orderCount', {
                count: Math.max(customer.orderCount, history.length),
              })}
            />
          </Column>
        }
        ListEmptyComponent={
          pages.isLoading ? <ListSkeleton rowCount={3} /> : null
        }
        ListFooterComponent={<PageFooter resource={pages} />}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  list: {paddingHorizontal: GUTTER},
  summary: {paddingTop: 4, paddingBottom: CARD_GAP},
});
