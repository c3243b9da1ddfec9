import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Footnote,
  ListSkeleton,
  Text,
} from '../../components';

export const SavedResultsNote = observer(function SavedResultsNote({list}) {
  const {t} = useTranslation();
  const isServerMissing = !list.sync.isOnline || list.pager.error;
  return list.isNarrowed && isServerMissing ? (
    <View style={styles.note}>
      <Footnote icon="cloud-off-outline">{t('orders.savedResults')}</Footnote>
    </View>
  ) : null;
});

export const EmptyList = observer(function EmptyList({list}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sync, filter} = list;
  const isAwaitingPage = list.hasMore && sync.isOnline && !list.pager.error;

  if (!sync.isLoaded && sync.feed.error) {
    return (
      <ErrorState error={sync.feed.error} onRetry={() => sync.refresh()} />
    );
  }
  if (!sync.isLoaded || isAwaitingPage) {
    return (
      <View style={styles.note}>
        <ListSkeleton />
      </View>
    );
  }
  if (!list.isNarrowed && filter.status === 'all') {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t('orders.empty.title')}
        message={t('orders.empty.message')}>
        <Button
          icon="plus"
          label={t('orders.empty.create')}
          onPress={() => navigation.navigate('OrderForm')}
        />
        <Button
          variant="tonal"
          icon="storefront-outline"
          label={t('orders.empty.sell')}
          onPress={() => navigation.navigate('Sell')}
        />
      </EmptyState>
    );
  }
  const textKey = list.isNarrowed ? 'orders.noMatches' : 'orders.emptyStatus';
  return (
    <EmptyState
      icon={list.isNarrowed ? 'magnify' : 'clipboard-check-outline'}
      title={t(`${textKey}.title`, {
        status: t(`common.statuses.${filter.status}`),
      })}
      message={t(`${textKey}.message`)}>
      <Button
        variant="tonal"
        label={t('orders.noMatches.clear')}
        onPress={() => list.resetFilter()}
      />
    </EmptyState>
  );
});

/** Says what is happening to the orders that are older than the list. */
export const ListFooter = observer(function ListFooter({list}) {
  const {t} = useTranslation();
  const {isOnline} = list.sync;
  if (!list.hasMore) {
    return null;
  }
  if (isOnline && !list.pager.error) {
    // The footer is always mounted, and a skeleton animates even when it is off the screen.
    return list.pager.isLoading && list.items.length > 0 ? (
      <View style={styles.footer}>
        <ListSkeleton rowCount={1} />
      </View>
    ) : null;
  }
  return (
    <Column style={styles.footer}>
      <Text variant="small" color="textMuted" align="center">
        {t(isOnline ? 'orders.olderFailed' : 'orders.olderOffline')}
      </Text>
      {isOnline && (
        <Button
          variant="link"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => list.requestMore()}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  note: {paddingVertical: 6},
  footer: {paddingTop: 16},
});
