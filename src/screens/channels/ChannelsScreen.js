import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ErrorState,
  Header,
  Screen,
  SourceTile,
  StaleNotice,
} from '../../components';
import {useRemoteResource} from '../../hooks/useRemoteResource';
import {getShopeeStatus} from '../../services/api/shopee';
import {getWebsiteChannel} from '../../services/api/website';
import {ChannelCard} from './ChannelCard';
import {ChannelsSkeleton} from './ChannelsSkeleton';
import {ShopeeCard} from './shopee/ShopeeCard';
import {usePolling} from './usePolling';
import {WebsiteCard} from './website/WebsiteCard';

export const ChannelsScreen = observer(function ChannelsScreen() {
  const {t} = useTranslation();
  const shopee = useRemoteResource(getShopeeStatus, {isLive: true});
  const website = useRemoteResource(getWebsiteChannel, {isLive: true});
  usePolling(website);
  const error = shopee.error ?? website.error;
  const isLoaded = Boolean(shopee.data && website.data);
  const loadChannels = () => Promise.all([shopee.load(), website.load()]);

  return (
    <Screen
      header={<Header title={t('channels.title')} />}
      onRefresh={loadChannels}>
      {!isLoaded &&
        (error ? (
          <ErrorState error={error} onRetry={loadChannels} />
        ) : (
          <ChannelsSkeleton />
        ))}
      {isLoaded && (
        <>
          {error && <StaleNotice />}
          <ShopeeCard resource={shopee} />
          <WebsiteCard resource={website} />
          <ChannelCard
            tile={<SourceTile source="instore" />}
            title={t('common.sources.instore')}
            subtitle={t('channels.instoreSubtitle')}
            state="alwaysOn"
          />
        </>
      )}
    </Screen>
  );
});
