import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Icon, ListRow, SourceTile, Text} from '../../../components';
import {
  findConnection,
  getConnectionState,
  getWebsiteState,
} from '../../../domain/channels';
import {useToday} from '../../../hooks/stores';
import {formatDateTime} from '../../../i18n/dates';
import {CardDivider, CardSection, ChannelCard} from '../ChannelCard';
import {FailuresRow} from '../FailuresRow';
import {AddressField} from './AddressField';
import {DeliveryStatus} from './DeliveryStatus';
import {IssuedSecret} from './IssuedSecret';
import {PLATFORM_APPEARANCES} from './platformAppearances';
import {useIssuedSecret} from './useIssuedSecret';

export const WebsiteCard = observer(function WebsiteCard({resource}) {
  const {t} = useTranslation();
  const channel = resource.data;
  const customConnection = findConnection(channel, 'custom');
  const secret = useIssuedSecret(resource, customConnection);

  return (
    <ChannelCard
      tile={<SourceTile source="website" />}
      title={t('common.sources.website')}
      subtitle={t('channels.website.subtitle')}
      state={secret.value ? 'newKey' : getWebsiteState(channel)}>
      <CardSection>
        {!secret.isIssued && !secret.value && (
          <Text variant="small">{t('channels.website.customMessage')}</Text>
        )}
        <IssuedSecret secret={secret} />
        {(secret.isIssued || secret.value) && (
          <AddressField url={customConnection.webhookUrl} />
        )}
      </CardSection>
      <DeliveryStatus
        resource={resource}
        connection={customConnection}
        onDisconnected={secret.hideValue}
      />
      {Object.keys(PLATFORM_APPEARANCES).map(platform => (
        <PlatformRow
          key={platform}
          connection={findConnection(channel, platform)}
        />
      ))}
      <FailuresRow
        count={channel.failures.length}
        routeName="WebsiteFailedDeliveries"
      />
    </ChannelCard>
  );
});

function PlatformRow({connection}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {platform, lastDeliveryAt} = connection;
  const {icon, tone} = PLATFORM_APPEARANCES[platform];
  const state = getConnectionState(connection);
  const isFailing = state === 'needsAttention';
  return (
    <>
      <CardDivider />
      <ListRow
        left={
          <Icon
            name={isFailing ? 'alert-circle-outline' : icon}
            color={isFailing ? 'danger' : tone}
          />
        }
        title={t(`channels.platforms.${platform}`)}
        titleColor={isFailing ? 'danger' : undefined}
        subtitle={
          state === 'connected'
            ? t('channels.website.lastDelivery', {
                time: formatDateTime(lastDeliveryAt, today),
              })
            : t(`channels.website.summaries.${state}`)
        }
        onPress={() => navigation.navigate('WebsitePlatform', {platform})}
      />
    </>
  );
}
