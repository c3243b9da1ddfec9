import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, Header, Screen} from '../../../components';
import {useToday} from '../../../hooks/stores';
import {useRemoteResource} from '../../../hooks/useRemoteResource';
import {formatDateTime} from '../../../i18n/dates';
import {getShopeeStatus} from '../../../services/api/shopee';
import {FailureCard, FailureList} from '../FailureList';
import {useShopeeActions} from './useShopeeActions';

export const FailedOrdersScreen = observer(function FailedOrdersScreen() {
  const {t} = useTranslation();
  const resource = useRemoteResource(getShopeeStatus, {isLive: true});
  const {sync, isSyncing} = useShopeeActions(resource);
  const failures = resource.data?.failedOrders ?? [];
  const canRetry = failures.length > 0 && resource.data.state === 'connected';

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('channels.failures.title')}
          subtitle={t('common.sources.shopee')}
        />
      }
      footer={
        canRetry && (
          <Button
            icon="refresh"
            label={t('channels.failures.retryAll')}
            isLoading={sync.isRunning || isSyncing}
            onPress={sync.run}
          />
        )
      }>
      <FailureList
        resource={resource}
        failures={failures}
        note={t('channels.failures.note')}
        keyExtractor={failure => failure.externalRef}
        renderItem={({item}) => <FailedOrder failure={item} />}
      />
    </Screen>
  );
});

function FailedOrder({failure}) {
  const {externalRef, at, isRetrying} = failure;
  const {t} = useTranslation();
  const time = formatDateTime(at, useToday());
  return (
    <FailureCard
      title={t('channels.failures.order', {reference: externalRef})}
      subtitle={isRetrying ? t('channels.failures.retrying', {time}) : time}
      failure={failure}
    />
  );
}
