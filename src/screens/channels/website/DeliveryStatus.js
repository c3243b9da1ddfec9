import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useBusinessStore} from '../../../hooks/stores';
import {useAction} from '../../../hooks/useAction';
import {useConfirm} from '../../../hooks/useConfirm';
import {disconnectPlatform} from '../../../services/api/website';
import {CardDivider} from '../ChannelCard';
import {StatusLine} from '../StatusLine';

/** The last delivery of a connected platform, with Disconnect. */
export function DeliveryStatus({resource, connection, onDisconnected}) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const confirm = useConfirm();
  const {platform, connectedAt, lastDeliveryAt} = connection;
  const name = t(`channels.platforms.${platform}`);

  const disconnection = useAction(async () => {
    const isConfirmed = await confirm({
      icon: 'link-variant-off',
      title: t('channels.disconnectTitle', {name}),
      message: t('channels.website.disconnectMessage'),
      confirmLabel: t('channels.disconnectConfirm'),
    });
    if (isConfirmed) {
      await disconnectPlatform(client, platform);
      onDisconnected();
      await resource.load();
    }
  });

  return connectedAt ? (
    <>
      <CardDivider />
      <StatusLine
        textKey="channels.website.lastDelivery"
        time={lastDeliveryAt}
        fallbackText={t('channels.website.noDelivery')}>
        <Button
          variant="destructiveLink"
          label={t('channels.disconnect')}
          aria-label={t('channels.disconnectName', {name})}
          onPress={disconnection.run}
        />
      </StatusLine>
    </>
  ) : null;
}
