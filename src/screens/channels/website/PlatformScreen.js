import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Header,
  IconTile,
  Notice,
  ResourceView,
  Screen,
  SectionTitle,
} from '../../../components';
import {findConnection, getConnectionState} from '../../../domain/channels';
import {useToday} from '../../../hooks/stores';
import {useRemoteResource} from '../../../hooks/useRemoteResource';
import {formatDateTime} from '../../../i18n/dates';
import {getWebsiteChannel} from '../../../services/api/website';
import {CardSection, ChannelCard} from '../ChannelCard';
import {usePolling} from '../usePolling';
import {DeliveryStatus} from './DeliveryStatus';
import {PLATFORM_APPEARANCES} from './platformAppearances';
import {ShopifySteps} from './ShopifySteps';
import {WooCommerceSteps} from './WooCommerceSteps';

const STEPS = {woocommerce: WooCommerceSteps, shopify: ShopifySteps};

/** Sets up `route.params.platform`: 'woocommerce' or 'shopify'. */
export const PlatformScreen = observer(function PlatformScreen({route}) {
  const {t} = useTranslation();
  const {platform} = route.params;
  const resource = useRemoteResource(getWebsiteChannel, {isLive: true});
  usePolling(resource);
  return (
    <Screen
      header={<Header title={t(`channels.platforms.${platform}`)} />}
      onRefresh={() => resource.load()}>
      <ResourceView resource={resource}>
        {channel => (
          <PlatformSetup
            resource={resource}
            connection={findConnection(channel, platform)}
          />
        )}
      </ResourceView>
    </Screen>
  );
});

function PlatformSetup({resource, connection}) {
  const {t} = useTranslation();
  const today = useToday();
  // Remounts the steps, so that they stop showing a secret that has been deleted.
  const [disconnectionCount, setDisconnectionCount] = useState(0);
  const {platform, signatureFailedAt} = connection;
  const Steps = STEPS[platform];
  return (
    <>
      <ChannelCard
        tile={<IconTile {...PLATFORM_APPEARANCES[platform]} />}
        title={t(`channels.platforms.${platform}`)}
        subtitle={t('channels.website.platformSubtitle')}
        state={getConnectionState(connection)}>
        {signatureFailedAt && (
          <CardSection>
            <Notice
              tone="red"
              icon="shield-alert-outline"
              title={t('channels.website.signatureTitle')}
              message={t(`channels.${platform}.signatureMessage`, {
                time: formatDateTime(signatureFailedAt, today),
              })}
            />
          </CardSection>
        )}
        <DeliveryStatus
          resource={resource}
          connection={connection}
          onDisconnected={() => setDisconnectionCount(count => count + 1)}
        />
      </ChannelCard>
      <SectionTitle title={t('channels.website.steps')} />
      <Card padding={14} gap={16}>
        <Steps
          key={disconnectionCount}
          resource={resource}
          connection={connection}
        />
      </Card>
    </>
  );
}
