import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, StyleSheet} from 'react-native';
import {
  AddButton,
  Button,
  Column,
  Header,
  IconButton,
  Screen,
  SyncBanner,
} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {useStableCallback} from '../../hooks/useStableCallback';
import {OrderListStore} from '../../models/OrderListStore';
import {CARD_GAP, GUTTER} from '../../theme';
import {FilterChips, OrderSearch, StatusTabs} from './OrderFilters';
import {OrderList} from './OrderList';
import {SelectionBar} from './SelectionBar';
import {useStatusActions} from './useStatusActions';

/** The route's `{status?, isUnpaid?}` replace the filter. */
export const OrdersScreen = observer(function OrdersScreen({
  navigation,
  route: {params},
}) {
  const {t} = useTranslation();
  const businessStore = useBusinessStore();
  const [list] = useState(
    () => new OrderListStore(businessStore, navigation.isFocused()),
  );
  const {selection} = list;
  const {isActive: isSelecting} = selection;
  const {trackingSheet, ...statusActions} = useStatusActions();

  const handlersByAction = {
    open: order => navigation.navigate('OrderDetail', {orderId: order.id}),
    advance: statusActions.advanceOrder,
    returned: statusActions.returnOrder,
    cancelled: statusActions.cancelOrder,
  };
  // Stable, so that this screen's renders do not render the rows.
  const handleRowAction = useStableCallback((name, order) =>
    handlersByAction[name]?.(order),
  );

  useEffect(() => {
    list.start();
    return () => list.stop();
  }, [list]);

  useFocusEffect(
    useCallback(() => {
      list.setVisible(true);
      return () => list.setVisible(false);
    }, [list]),
  );

  useLayoutEffect(() => {
    if (params) {
      list.resetFilter({
        status: params.status ?? 'all',
        isUnpaid: params.isUnpaid ?? false,
      });
    }
  }, [list, params]);

  useLayoutEffect(() => {
    navigation.setOptions({
      tabBarStyle: {display: isSelecting ? 'none' : 'flex'},
    });
  }, [isSelecting, navigation]);

  useFocusEffect(
    useCallback(() => {
      const subscription =
        isSelecting &&
        BackHandler.addEventListener('hardwareBackPress', () => {
          selection.stop();
          return true;
        });
      return () => subscription && subscription.remove();
    }, [isSelecting, selection]),
  );

  const header = isSelecting ? (
    <SelectionHeader list={list} />
  ) : (
    <Header
      title={t('common.tabs.Orders')}
      left={
        <IconButton
          icon="checkbox-multiple-outline"
          label={t('orders.selection.start')}
          onPress={() => selection.select([])}
        />
      }
      right={
        <AddButton
          label={t('orders.newOrder')}
          onPress={() => navigation.navigate('OrderForm')}
        />
      }
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Column gap={CARD_GAP} style={styles.top}>
        <SyncBanner />
        <OrderSearch list={list} />
      </Column>
      <StatusTabs list={list} />
      <FilterChips list={list} />
      <OrderList list={list} onRowAction={handleRowAction} />
      {isSelecting && <SelectionBar selection={selection} />}
      {trackingSheet}
    </Screen>
  );
});

const SelectionHeader = observer(function SelectionHeader({list}) {
  const {t} = useTranslation();
  const {selection, orders} = list;
  const isAllSelected =
    orders.length > 0 && orders.every(({id}) => selection.selectedIds.has(id));
  return (
    <Header
      title={t('orders.selection.title', {count: selection.orders.length})}
      left={
        <IconButton
          icon="close"
          label={t('orders.selection.stop')}
          onPress={() => selection.stop()}
        />
      }
      right={
        <Button
          variant="link"
          label={t(
            isAllSelected
              ? 'orders.selection.selectNone'
              : 'orders.selection.selectAll',
          )}
          isDisabled={orders.length === 0}
          onPress={() =>
            isAllSelected
              ? selection.clear()
              : selection.select(orders.map(({id}) => id))
          }
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  top: {paddingHorizontal: GUTTER, paddingTop: 4},
});
