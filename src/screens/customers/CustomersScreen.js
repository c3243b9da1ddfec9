import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  CardSegment,
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  ErrorState,
  Header,
  ListSkeleton,
  PageFooter,
  Screen,
  SearchField,
  StaleNotice,
  useRefreshControl,
} from '../../components';
import {formatNumber} from '../../domain/money';
import {useBusinessStore} from '../../hooks/stores';
import {useDebouncedQuery} from '../../hooks/useDebouncedQuery';
import {usePagedResource} from '../../hooks/usePagedResource';
import {listCustomers} from '../../services/api/customers';
import {CARD_GAP, GUTTER} from '../../theme';
import {CustomerRow} from './CustomerRow';

const SORTS = ['recent', 'spend', 'name'];
const DIVIDER_INSET = 66;

export const CustomersScreen = observer(function CustomersScreen({navigation}) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState('recent');
  const q = useDebouncedQuery(query);
  const resource = usePagedResource(
    useCallback(
      cursor => listCustomers(client, {q, sort, cursor}),
      [client, q, sort],
    ),
  );
  const refreshControl = useRefreshControl(() => resource.load());
  const {data, error} = resource;

  const renderCustomer = ({item: customer, index}) => (
    <CardSegment isFirst={index === 0} isLast={index === data.items.length - 1}>
      {index > 0 && <Divider inset={DIVIDER_INSET} />}
      <CustomerRow
        customer={customer}
        onPress={() => navigation.navigate('CustomerDetail', {customer})}
      />
    </CardSegment>
  );

  function renderEmptyList() {
    if (!data) {
      return error ? (
        <ErrorState error={error} onRetry={() => resource.load()} />
      ) : (
        <ListSkeleton />
      );
    }
    return q ? (
      <EmptyState
        icon="account-search-outline"
        title={t('customers.noMatch.title')}
        message={t('customers.noMatch.message')}
      />
    ) : (
      <EmptyState
        icon="account-multiple-outline"
        title={t('customers.empty.title')}
        message={t('customers.empty.message')}>
        <Button
          icon="plus"
          label={t('customers.empty.action')}
          onPress={() => navigation.navigate('OrderForm')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <Header
          title={t('customers.title')}
          subtitle={
            data?.totalCount > 0 &&
            t('customers.count', {
              count: data.totalCount,
              total: formatNumber(data.totalCount) + (data.isCapped ? '+' : ''),
            })
          }
        />
      }>
      <View style={styles.gutters}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('customers.search')}
        />
      </View>
      <ChipRow>
        {SORTS.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`customers.sorts.${option}`)}
            isSelected={option === sort}
            onPress={() => setSort(option)}
          />
        ))}
      </ChipRow>
      <FlashList
        // A new search or sort starts at the top.
        key={`${sort}/${q}`}
        data={data?.items}
        keyExtractor={customer => customer.id}
        renderItem={renderCustomer}
        onEndReached={() => resource.loadMore()}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.gutters}
        ListHeaderComponent={
          data && error ? (
            <View style={styles.notice}>
              <StaleNotice />
            </View>
          ) : null
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<PageFooter resource={resource} />}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {gap: 6},
  gutters: {paddingHorizontal: GUTTER},
  notice: {paddingBottom: CARD_GAP},
});
