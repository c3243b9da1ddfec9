import {observer} from 'mobx-react-lite';
import {memo, useCallback, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {
  Chip,
  ChipRow,
  SearchField,
  SpringInView,
  Text,
  Touchable,
} from '../../components';
import {formatNumber} from '../../domain/money';
import {STATUS_TABS} from '../../domain/orderList';
import {OPEN_STATUSES, ORDER_SOURCES} from '../../domain/orderStatus';
import {prepareOrderSearch} from '../../domain/search';
import {useServices} from '../../hooks/stores';
import {useComputed} from '../../hooks/useComputed';
import {
  createThemedStyles,
  GUTTER,
  MIN_TOUCH_SIZE,
  SOURCE_APPEARANCES,
} from '../../theme';

export const OrderSearch = observer(function OrderSearch({list}) {
  const {t} = useTranslation();
  return (
    <SearchField
      value={list.filter.query}
      placeholder={t('orders.searchPlaceholder')}
      onFocus={() => prepareOrderSearch(list.matches)}
      onChangeText={query => list.setFilter({query})}
      // A scanned label names one order, which no other filter may hide.
      onScan={query => list.resetFilter({query})}
    />
  );
});

export const StatusTabs = observer(function StatusTabs({list}) {
  const styles = useStyles();
  const {haptics} = useServices();

  const selectTab = useCallback(
    status => {
      haptics.trigger('selection');
      list.setFilter({status});
    },
    [haptics, list],
  );

  function formatCount(status) {
    const isExact = list.areCountsExact || OPEN_STATUSES.includes(status);
    return list.sync.isLoaded
      ? formatNumber(list.counts[status]) + (isExact ? '' : '+')
      : '–';
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.tabs}>
      {STATUS_TABS.map(status => (
        <DeferredStatusTab
          key={status}
          status={status}
          countText={formatCount(status)}
          isSelected={status === list.filter.status}
          onSelect={selectTab}
        />
      ))}
    </ScrollView>
  );
});

/** A changed count renders at low priority, after the rows. */
function DeferredStatusTab({countText, ...props}) {
  return <StatusTab countText={useDeferredValue(countText)} {...props} />;
}

const StatusTab = memo(function StatusTab({
  status,
  countText,
  isSelected,
  onSelect,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = t(status === 'all' ? 'orders.all' : `common.statuses.${status}`);
  return (
    <Touchable
      role="tab"
      aria-label={`${name}, ${countText}`}
      aria-selected={isSelected}
      onPress={() => onSelect(status)}
      style={styles.tab}>
      <Text weight="semibold" color={isSelected ? 'link' : undefined} isTabular>
        {countText}
      </Text>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : undefined}
        color={isSelected ? 'link' : 'textMuted'}>
        {name}
      </Text>
      {isSelected && <SpringInView style={styles.indicator} />}
    </Touchable>
  );
});

export const FilterChips = observer(function FilterChips({list}) {
  const {t} = useTranslation();
  const {sources, isUnpaid} = useComputed(
    useCallback(
      () => ({sources: list.filter.sources, isUnpaid: list.filter.isUnpaid}),
      [list],
    ),
  );
  return (
    <ChipRow>
      <Chip
        label={t('common.unpaid')}
        icon="cash-clock"
        iconColor="amber"
        isSelected={isUnpaid}
        onPress={() => list.setFilter({isUnpaid: !isUnpaid})}
      />
      {ORDER_SOURCES.map(source => (
        <Chip
          key={source}
          label={t(`common.sources.${source}`)}
          icon={SOURCE_APPEARANCES[source].icon}
          iconColor={SOURCE_APPEARANCES[source].tone}
          isSelected={sources.includes(source)}
          onPress={() => list.toggleSource(source)}
        />
      ))}
    </ChipRow>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER - 4,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE + 4,
    minHeight: 54,
    paddingHorizontal: 5,
  },
  indicator: {
    position: 'absolute',
    left: 4,
    right: 4,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent,
  },
}));
