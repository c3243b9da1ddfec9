import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Header,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SourceTile,
  Text,
} from '../../components';
import {formatMoney} from '../../domain/money';
import {getItemName} from '../../domain/orders';
import {useRootStore, useToday} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {formatDateTime} from '../../i18n/dates';
import {buildUnsentSalesText} from './unsentSalesText';

export const UnsentSalesScreen = observer(function UnsentSalesScreen({
  navigation,
}) {
  const {t} = useTranslation();
  const {session, services} = useRootStore();
  const confirm = useConfirm();
  const today = useToday();
  const {orders} = session.orphanedOutboxes;
  const sharing = useAction(() =>
    services.share.shareText({
      title: t('settings.unsentSales.title'),
      message: buildUnsentSalesText(orders, session.profile.user),
    }),
  );
  const discarding = useAction(async () => {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('settings.unsentSales.discardTitle'),
      message: t('settings.unsentSales.discardMessage'),
      confirmLabel: t('settings.unsentSales.discardConfirm'),
    });
    if (isConfirmed) {
      await session.orphanedOutboxes.clear();
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<Header title={t('settings.unsentSales.title')} />}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('settings.unsentSales.share')}
          onPress={sharing.run}
        />
      }>
      <Notice
        tone="amber"
        icon="cloud-alert-outline"
        title={t('settings.unsentSales.notice', {count: orders.length})}
        message={t('settings.unsentSales.message')}
      />
      <RowGroup dividerInset={66}>
        {orders.map(order => (
          <ListRow
            key={order.id}
            left={<SourceTile source={order.source} />}
            title={order.items
              .map(item => `${item.qty} × ${getItemName(item)}`)
              .join(', ')}
            subtitle={formatDateTime(order.createdAt, today)}
            right={
              <Text weight="semibold" isTabular>
                {formatMoney(order.total, order.currency)}
              </Text>
            }
          />
        ))}
      </RowGroup>
      <Button
        variant="destructiveLink"
        label={t('settings.unsentSales.discard')}
        onPress={discarding.run}
      />
    </Screen>
  );
});
