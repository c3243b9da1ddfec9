import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../../components';
import {CardDivider, CardSection} from '../ChannelCard';
import {StatusLine} from '../StatusLine';

export function SyncSection({status, isSyncing, sync}) {
  const {t} = useTranslation();
  const {lastError, lastSyncedAt, pendingOrderCount} = status;
  const isInProgress = isSyncing || pendingOrderCount > 0;
  return (
    <>
      {lastError && (
        <CardSection>
          <Notice
            tone="amber"
            icon="sync-alert"
            title={t('channels.shopee.syncFailed')}
            message={t(`channels.errors.${lastError.code}`)}
          />
        </CardSection>
      )}
      <CardDivider />
      <StatusLine
        textKey="channels.shopee.lastSync"
        time={isInProgress ? null : lastSyncedAt}
        fallbackText={
          pendingOrderCount > 0
            ? t('channels.shopee.pendingOrders', {count: pendingOrderCount})
            : t('channels.shopee.syncing')
        }>
        <Button
          variant="link"
          label={t('channels.shopee.syncNow')}
          isLoading={sync.isRunning}
          onPress={sync.run}
        />
      </StatusLine>
    </>
  );
}
