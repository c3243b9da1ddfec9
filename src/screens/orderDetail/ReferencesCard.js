import {useTranslation} from 'react-i18next';
import {Icon, ListRow, RowGroup} from '../../components';
import {getChannelReference} from '../../domain/channelOrders';
import {useExternalActions} from '../../hooks/useExternalActions';

export function ReferencesCard({order}) {
  const {t} = useTranslation();
  const channelReference = getChannelReference(order);
  return (
    <RowGroup dividerInset={14}>
      {channelReference ? (
        <ReferenceRow
          label={t('orderDetail.references.channel', {
            source: t(`common.sources.${order.source}`),
          })}
          reference={channelReference}
        />
      ) : null}
      <ReferenceRow
        label={t('orderDetail.references.receipt')}
        reference={order.shortReference}
      />
    </RowGroup>
  );
}

function ReferenceRow({label, reference}) {
  const {t} = useTranslation();
  const {copyText} = useExternalActions();
  return (
    <ListRow
      aria-label={t('orderDetail.references.copy', {label, reference})}
      title={reference}
      subtitle={label}
      right={<Icon name="content-copy" size={20} color="textMuted" />}
      onPress={() => copyText(reference)}
    />
  );
}
