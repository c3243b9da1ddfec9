import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, Header, Row, Screen} from '../../../components';
import {getChannelReference} from '../../../domain/channelOrders';
import {useBusinessStore, useToday} from '../../../hooks/stores';
import {showErrorToast, showToast, useAction} from '../../../hooks/useAction';
import {useConfirm} from '../../../hooks/useConfirm';
import {useRemoteResource} from '../../../hooks/useRemoteResource';
import {formatDateTime} from '../../../i18n/dates';
import * as websiteApi from '../../../services/api/website';
import {FailureCard, FailureList} from '../FailureList';
import {usePolling} from '../usePolling';

export const FailedDeliveriesScreen = observer(
  function FailedDeliveriesScreen() {
    const {t} = useTranslation();
    const resource = useRemoteResource(websiteApi.getWebsiteChannel, {
      isLive: true,
    });
    usePolling(resource);
    return (
      <Screen
        isScrollable={false}
        header={
          <Header
            title={t('channels.failures.title')}
            subtitle={t('common.sources.website')}
          />
        }>
        <FailureList
          resource={resource}
          failures={resource.data?.failures ?? []}
          note={t('channels.failures.note')}
          keyExtractor={failure => failure.id}
          renderItem={({item}) => (
            // The key stops a recycled row from inheriting another delivery's running action.
            <FailedDelivery key={item.id} resource={resource} failure={item} />
          )}
        />
      </Screen>
    );
  },
);

function FailedDelivery({resource, failure}) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const confirm = useConfirm();
  const time = formatDateTime(failure.receivedAt, useToday());
  const {id, platform} = failure;
  const reference = getChannelReference(failure);

  async function retryDelivery() {
    const channel = await websiteApi.retryDelivery(client, id);
    const isError = channel.failures.some(row => row.id === id);
    resource.setData(channel);
    showToast(
      t(
        isError ? 'channels.failures.failedAgain' : 'channels.failures.retried',
      ),
      {isError},
    );
  }

  async function dismissDelivery() {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('channels.failures.dismissTitle'),
      message: t('channels.failures.dismissMessage'),
      confirmLabel: t('channels.failures.dismissConfirm'),
    });
    if (isConfirmed) {
      await websiteApi.dismissDelivery(client, id);
      await resource.load();
    }
  }

  function handleError(error) {
    showErrorToast(error);
    // A later delivery of the same order deletes this one.
    if (error.code === 'not_found') {
      resource.load();
    }
  }
  const retry = useAction(retryDelivery, {onError: handleError});
  const dismissal = useAction(dismissDelivery, {onError: handleError});

  return (
    <FailureCard
      title={
        reference
          ? t('channels.failures.order', {reference})
          : t('channels.failures.unreadableOrder')
      }
      subtitle={`${t(`channels.platforms.${platform}`)} · ${time}`}
      failure={failure}>
      <Row>
        <Button
          isCompact
          isFlexible
          variant="tonal"
          icon="refresh"
          label={t('common.retry')}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
        <Button
          isCompact
          isFlexible
          variant="outline"
          label={t('channels.failures.dismiss')}
          onPress={dismissal.run}
        />
      </Row>
    </FailureCard>
  );
}
