import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  Header,
  Icon,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Text,
  useBottomInset,
  useRefreshControl,
} from '../../components';
import {useBusinessStore, useToday} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {formatRecentTime} from '../../i18n/dates';
import {CARD_GAP, GUTTER, radii, useTheme} from '../../theme';
import {PendingRow} from './PendingRow';
import {ProblemCard} from './ProblemCard';
import {buildQueueItems} from './queueItems';
import {useEntryActions} from './useEntryActions';

// The list must not follow a row that moves to another section.
const VISIBLE_CONTENT_POSITION = {disabled: true};

const getItemId = item => item.id;
const getItemType = item => item.type;

export const SyncQueueScreen = observer(function SyncQueueScreen() {
  const {t} = useTranslation();
  const {sync} = useBusinessStore();
  const today = useToday();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(() => sync.refresh());
  const {fixSheet, ...actions} = useEntryActions();
  const items = buildQueueItems(sync);
  const {lastSyncedAt} = sync;
  const subtitle =
    lastSyncedAt &&
    t('sync.lastSynced', {
      time: formatRecentTime(lastSyncedAt, today),
    });

  function renderItem({item}) {
    if (item.type === 'heading') {
      return <QueueHeading {...item} onDismissAll={actions.dismissConflicts} />;
    }
    return item.type === 'pending' ? (
      <PendingRow
        entry={item.entry}
        isFirst={item.isFirst}
        isLast={item.isLast}
      />
    ) : (
      <ProblemCard entry={item.entry} actions={actions} />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('sync.title')} subtitle={subtitle} />}>
      <FlashList
        data={items}
        keyExtractor={getItemId}
        getItemType={getItemType}
        renderItem={renderItem}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        ListHeaderComponent={QueueNotices}
        ListEmptyComponent={EmptyQueue}
        ListFooterComponent={items.length > 0 ? QueueFooter : null}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: bottomInset + GUTTER,
        }}
      />
      {fixSheet}
    </Screen>
  );
});

function QueueHeading({section, count, onDismissAll}) {
  const {t} = useTranslation();
  const canDismissAll = section === 'conflict' && count > 1;
  const countKey = section === 'pending' ? 'sync.pendingCount' : 'sync.count';
  return (
    <View style={styles.heading}>
      <SectionTitle
        title={t(`sync.sections.${section}`)}
        detail={
          canDismissAll ? (
            <Button
              variant="link"
              label={t('sync.dismissAll')}
              onPress={onDismissAll}
            />
          ) : (
            t(countKey, {count})
          )
        }
      />
    </View>
  );
}

const QueueNotices = observer(function QueueNotices() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {sync} = useBusinessStore();
  const unreadableCount = sync.outbox.unreadableKeys.length;
  const sending = useAction(() => sync.refresh());
  return (
    <Column gap={CARD_GAP} style={styles.notices}>
      {!sync.isOnline && (
        <Row gap={12} style={[styles.banner, {backgroundColor: colors.banner}]}>
          <Icon name="cloud-off-outline" color="bannerHighlight" />
          <Column isFlexible gap={2}>
            <Text weight="semibold" color="onBanner">
              {t('common.syncBanner.offline')}
            </Text>
            <Text variant="small" color="onBannerMuted">
              {t('sync.offlineMessage')}
            </Text>
          </Column>
        </Row>
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="amber"
          icon="update"
          title={t('sync.unreadable.title', {count: unreadableCount})}
          message={t('sync.unreadable.message')}
        />
      )}
      {sync.connectivity.hasNetwork && sync.pendingEntries.length > 0 && (
        <Button
          variant="tonal"
          isCompact
          icon="cloud-upload-outline"
          label={t('sync.sendNow')}
          isLoading={sending.isRunning}
          onPress={sending.run}
        />
      )}
    </Column>
  );
});

function EmptyQueue() {
  const {t} = useTranslation();
  const {unreadableKeys} = useBusinessStore().sync.outbox;
  return unreadableKeys.length > 0 ? null : (
    <EmptyState
      icon="cloud-check-outline"
      tone="green"
      title={t('sync.empty.title')}
      message={t('sync.empty.message')}
    />
  );
}

function QueueFooter() {
  const {t} = useTranslation();
  return (
    <Text variant="small" color="textMuted" align="center" style={styles.note}>
      {t('sync.retryNote')}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 2, paddingBottom: CARD_GAP},
  notices: {paddingTop: 4, paddingBottom: 8},
  banner: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.button,
  },
  note: {paddingTop: 4},
});
