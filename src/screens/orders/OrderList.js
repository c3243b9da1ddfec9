import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DeferredItem, SectionTitle, useRefreshControl} from '../../components';
import {LIST_DRAW_DISTANCE} from '../../components/listDrawDistance';
import {useBusinessStore, useToday} from '../../hooks/stores';
import {useScrollReset} from '../../hooks/useScrollReset';
import {formatDayHeading, formatRecentTime} from '../../i18n/dates';
import {GUTTER} from '../../theme';
import {BulkReport} from './BulkReport';
import {EmptyList, ListFooter, SavedResultsNote} from './OrderListStates';
import {MIN_ROW_HEIGHT, OrderRow} from './OrderRow';

// A day heading and four rows. A search keystroke paints these before the others.
const ITEM_COUNT_ABOVE_KEYBOARD = 5;

const getItemKey = item => item.key;
const getItemType = item => item.type;

export const OrderList = observer(function OrderList({list, onRowAction}) {
  const listRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshControl = useRefreshControl(() => list.sync.refresh());
  useScrollToTop(listRef);

  const {filter, isDebouncing: isTyping} = list;
  const hasProblems = list.selection.problems.length > 0;
  useScrollReset(listRef, filter);
  useEffect(() => {
    if (hasProblems) {
      listRef.current.scrollToOffset({offset: 0});
    }
  }, [hasProblems]);

  const renderItem = useCallback(
    ({item, index}) =>
      item.type === 'day' ? (
        <DayHeading
          date={item.key}
          orderCount={item.orderCount}
          isFirst={index === 0}
        />
      ) : (
        <DeferredItem
          item={item.key}
          // In a burst of events, each page of changes replaces every row at the top.
          isDeferred={
            (list.sync.isReceivingBurst && !isScrolled) ||
            (isTyping && index >= ITEM_COUNT_ABOVE_KEYBOARD)
          }
          blankHeight={MIN_ROW_HEIGHT}>
          {orderId => (
            <OrderRow
              orderId={orderId}
              isFirst={item.isFirst}
              isLast={item.isLast}
              list={list}
              onAction={onRowAction}
            />
          )}
        </DeferredItem>
      ),
    [isScrolled, isTyping, list, onRowAction],
  );

  return (
    <FlashList
      ref={listRef}
      data={list.items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={LIST_DRAW_DISTANCE}
      // A new order must appear at the top, but must not move the rows of a user who has scrolled.
      maintainVisibleContentPosition={{disabled: !isScrolled}}
      onScroll={({nativeEvent}) =>
        setIsScrolled(nativeEvent.contentOffset.y > 0)
      }
      onScrollBeginDrag={() => list.setSwipedOrderId(null)}
      onEndReached={() => list.requestMore()}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <BulkReport list={list} />
          <SavedResultsNote list={list} />
        </>
      }
      ListEmptyComponent={<EmptyList list={list} />}
      ListFooterComponent={<ListFooter list={list} />}
      contentContainerStyle={styles.content}
    />
  );
});

const DayHeading = observer(function DayHeading({date, orderCount, isFirst}) {
  const {t} = useTranslation();
  const {sync} = useBusinessStore();
  const today = useToday();

  function getDetail() {
    if (isFirst && !sync.isOnline && sync.lastSyncedAt) {
      const time = formatRecentTime(sync.lastSyncedAt, today);
      return t('orders.lastSynced', {time});
    }
    return orderCount && t('common.orderCount', {count: orderCount});
  }

  return (
    <View style={[styles.heading, isFirst && styles.firstHeading]}>
      <SectionTitle
        title={formatDayHeading(date, today)}
        detail={getDetail()}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the Undo toast.
  content: {paddingHorizontal: GUTTER, paddingBottom: 88},
  heading: {paddingTop: 12, paddingBottom: 12},
  firstHeading: {paddingTop: 4},
});
