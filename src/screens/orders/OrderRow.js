import {observer} from 'mobx-react-lite';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {
  CardSegment,
  Column,
  Divider,
  Icon,
  Row,
  SourceTile,
  StatusBadge,
  Text,
} from '../../components';
import {formatMoney} from '../../domain/money';
import {getOrderLabel} from '../../domain/orders';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {useComputed} from '../../hooks/useComputed';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {formatTime} from '../../i18n/dates';
import {getCustomerLabel} from '../../i18n/orderTexts';
import {createThemedStyles} from '../../theme';
import {FailedChange, OrderBadges, useOrderBadges} from './OrderRowNotes';
import {buildRowActions, NO_ACTIONS} from './rowActions';
import {SwipeableRow} from './SwipeableRow';

export const MIN_ROW_HEIGHT = 68;
const TEXT_INSET = 64;

/** `onAction(name, order)` receives 'open' or the name of a move. */
export const OrderRow = observer(function OrderRow({
  orderId,
  isFirst,
  isLast,
  list,
  onAction,
}) {
  const {orders, sync} = useBusinessStore();
  // Every outbox change notifies every row; only a row whose values differ renders again.
  const {order, changeTime, isSwiped} = useComputed(
    useCallback(
      () => ({
        order: orders.get(orderId),
        changeTime: sync.outbox.entriesByOrderId.get(orderId)?.[0].createdAt,
        isSwiped: list.swipedOrderId === orderId,
      }),
      [list, orderId, orders, sync],
    ),
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Divider inset={list.selection.isActive ? 0 : TEXT_INSET} />}
      {order && (
        <OrderRowBody
          order={order}
          changeTime={changeTime}
          isSwiped={isSwiped}
          list={list}
          onAction={onAction}
        />
      )}
    </CardSegment>
  );
});

const OrderRowBody = observer(function OrderRowBody({
  order,
  changeTime,
  isSwiped,
  list,
  onAction,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {haptics} = useServices();
  const isNarrow = useIsNarrow();
  const badges = useOrderBadges(order, changeTime);
  const {selection} = list;
  const isSelected = selection.selectedIds.has(order.id);
  const isSelecting = selection.isActive;
  const {advanceAction, voidActions, allActions} = useMemo(
    () => (isSelecting ? NO_ACTIONS : buildRowActions(order.status, t)),
    [isSelecting, order.status, t],
  );

  function toggleSelection() {
    haptics.trigger('selection');
    list.setSwipedOrderId(null);
    selection.toggle(order.id);
  }

  function handlePress() {
    if (selection.isActive) {
      toggleSelection();
    } else if (list.swipedOrderId) {
      list.setSwipedOrderId(null);
    } else {
      onAction('open', order);
    }
  }

  function runAction(name) {
    if (name === 'select') {
      toggleSelection();
    } else {
      onAction(name, order);
    }
  }

  const customer = getCustomerLabel(order, t);
  const total = formatMoney(order.total, order.currency);
  const source = t(`common.sources.${order.source}`);
  const details = [getOrderLabel(order), source, formatTime(order.createdAt)];
  // The tile also shows the source, so a narrow row omits its name and keeps to two lines.
  const visibleDetails = details.filter(text => !isNarrow || text !== source);
  const status = t(`common.statuses.${order.status}`);

  return (
    <SwipeableRow
      rowId={order.id}
      advanceAction={advanceAction}
      voidActions={voidActions}
      isOpen={isSwiped}
      onOpenChange={isOpen => list.setSwipedOrderId(isOpen ? order.id : null)}
      onAction={runAction}>
      <Pressable
        role="button"
        aria-selected={selection.isActive ? isSelected : undefined}
        aria-label={[
          customer,
          ...details,
          total,
          status,
          ...badges.map(({label}) => label),
        ].join(', ')}
        accessibilityActions={allActions}
        onAccessibilityAction={({nativeEvent}) =>
          runAction(nativeEvent.actionName)
        }
        onPress={handlePress}
        onLongPress={toggleSelection}
        style={({pressed}) => [
          styles.row,
          (pressed || isSelected) && styles.highlighted,
        ]}>
        {selection.isActive ? (
          <CheckMark isChecked={isSelected} />
        ) : (
          <SourceTile source={order.source} />
        )}
        <Column isFlexible gap={2}>
          <Row>
            <Text weight="semibold" numberOfLines={1} style={styles.flexible}>
              {customer}
            </Text>
            <Text weight="semibold" isTabular>
              {total}
            </Text>
          </Row>
          <Row>
            <Text
              variant="small"
              color="textMuted"
              numberOfLines={2}
              style={styles.flexible}>
              {visibleDetails
                .map(text => text.replaceAll(' ', '\u00a0'))
                .join(' · ')}
            </Text>
            <StatusBadge status={order.status} />
          </Row>
          <OrderBadges badges={badges} />
        </Column>
      </Pressable>
      {order.syncState === 'failed' && (
        <FailedChange
          orderId={order.id}
          style={[styles.failure, !isNarrow && styles.indented]}
        />
      )}
    </SwipeableRow>
  );
});

function CheckMark({isChecked}) {
  const styles = useStyles();
  return (
    <View style={[styles.checkbox, isChecked && styles.checked]}>
      {isChecked && <Icon name="check-bold" size={16} color="onButton" />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    minHeight: MIN_ROW_HEIGHT,
    padding: 12,
  },
  highlighted: {backgroundColor: colors.selectedBackground},
  flexible: {flex: 1},
  failure: {marginLeft: 12, marginRight: 12, marginBottom: 12},
  indented: {marginLeft: TEXT_INSET},
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    marginHorizontal: 9,
    marginTop: 11,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checked: {
    borderColor: colors.buttonBackground,
    backgroundColor: colors.buttonBackground,
  },
}));
