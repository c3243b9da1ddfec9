import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Icon,
  ListRow,
  Notice,
  SourceTile,
  Text,
} from '../../../components';
import {CardDivider, CardSection, ChannelCard} from '../ChannelCard';
import {FailuresRow} from '../FailuresRow';
import {StatusLine} from '../StatusLine';
import {ProductImportRow} from './ProductImportRow';
import {SalesToday} from './SalesToday';
import {SyncSection} from './SyncSection';
import {useShopeeActions} from './useShopeeActions';

const BADGE_STATES = {
  not_configured: 'unavailable',
  disconnected: 'notConnected',
  connected: 'connected',
  needs_reconnect: 'needsAttention',
};

export const ShopeeCard = observer(function ShopeeCard({resource}) {
  const {t} = useTranslation();
  const actions = useShopeeActions(resource);
  const status = resource.data;
  const {state} = status;

  return (
    <ChannelCard
      tile={<SourceTile source="shopee" />}
      title={t('common.sources.shopee')}
      subtitle={status.shopName ?? t('channels.shopee.subtitle')}
      state={BADGE_STATES[state]}>
      {state === 'not_configured' && (
        <CardSection>
          <Notice
            tone="grey"
            title={t('channels.shopee.notConfiguredTitle')}
            message={t('channels.shopee.notConfiguredMessage')}
          />
        </CardSection>
      )}
      {(state === 'disconnected' || state === 'needs_reconnect') && (
        <ConnectSection isReconnect={state !== 'disconnected'} {...actions} />
      )}
      {state === 'connected' && (
        <>
          <CardDivider />
          <SalesToday status={status} />
          <SyncSection status={status} {...actions} />
          <CardDivider />
          <ProductImportRow
            productImport={status.productImport}
            action={actions.productImport}
          />
        </>
      )}
      <UnmatchedListingsRow count={status.unmatchedListingCount} />
      <FailuresRow
        count={status.failedOrders.length}
        routeName="ShopeeFailedOrders"
      />
      {status.shopId && (
        <>
          <CardDivider />
          <StatusLine
            textKey="channels.shopee.lastOrder"
            time={status.lastOrderAt}
            fallbackText={t('channels.shopee.noOrders')}>
            <Button
              variant="destructiveLink"
              label={t('channels.disconnect')}
              aria-label={t('channels.disconnectName', {
                name: t('common.sources.shopee'),
              })}
              onPress={actions.disconnection.run}
            />
          </StatusLine>
        </>
      )}
    </ChannelCard>
  );
});

function ConnectSection({isReconnect, isAuthorizing, connection}) {
  const {t} = useTranslation();
  return (
    <CardSection>
      {isReconnect ? (
        <Notice
          tone="red"
          icon="link-variant-off"
          title={t('channels.shopee.reconnectTitle')}
          message={t('channels.shopee.reconnectMessage')}
        />
      ) : (
        <Text variant="small">{t('channels.shopee.connectMessage')}</Text>
      )}
      {isAuthorizing && (
        <Notice
          icon="open-in-new"
          title={t('channels.shopee.authorizingTitle')}
          message={t('channels.shopee.authorizingMessage')}
        />
      )}
      <Button
        icon="link-variant"
        label={t(
          isReconnect ? 'channels.shopee.reconnect' : 'channels.shopee.connect',
        )}
        isLoading={connection.isRunning}
        onPress={connection.run}
      />
    </CardSection>
  );
}

function UnmatchedListingsRow({count}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return count > 0 ? (
    <>
      <CardDivider />
      <ListRow
        left={<Icon name="link-variant-plus" color="amber" />}
        title={t('channels.listings.count', {count})}
        onPress={() => navigation.navigate('ShopeeListings')}
      />
    </>
  ) : null;
}
