import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Footnote,
  Header,
  IconTile,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import {countUnsyncedSales} from '../../domain/analytics';
import {useBusinessStore, useToday} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {shareOrdersExport, shareProductsExport} from '../../models/csvExports';
import {DateRangePicker, getPresetRange} from './DateRangePicker';

export const ExportScreen = observer(function ExportScreen() {
  const {t} = useTranslation();
  const businessStore = useBusinessStore();
  const {isOnline, outbox} = businessStore.sync;
  const today = useToday();
  const [range, setRange] = useState(getPresetRange('thisMonth', today));
  const ordersExport = useAction(() => shareOrdersExport(businessStore, range));
  const productsExport = useAction(() => shareProductsExport(businessStore));
  const unsyncedSaleCount = countUnsyncedSales(outbox.entries);

  return (
    <Screen header={<Header title={t('dashboard.export.title')} />}>
      {!isOnline && (
        <Notice
          tone="amber"
          icon="cloud-off-outline"
          title={t('common.syncBanner.offline')}
          message={t('dashboard.export.offline')}
        />
      )}
      <Card gap={12}>
        <ExportHeading name="orders" icon="clipboard-text-outline" />
        <DateRangePicker value={range} onChange={setRange} />
        {unsyncedSaleCount > 0 && (
          <Notice
            tone="amber"
            icon="cloud-upload-outline"
            message={t('dashboard.unsyncedSales', {count: unsyncedSaleCount})}
          />
        )}
        <Button
          icon="share-variant-outline"
          label={t('dashboard.export.orders.action')}
          isLoading={ordersExport.isRunning}
          isDisabled={!isOnline || productsExport.isRunning}
          onPress={ordersExport.run}
        />
      </Card>
      <Card gap={12}>
        <ExportHeading name="products" icon="tag-outline" tone="violet" />
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t('dashboard.export.products.action')}
          isLoading={productsExport.isRunning}
          isDisabled={!isOnline || ordersExport.isRunning}
          onPress={productsExport.run}
        />
      </Card>
      <Footnote>{t('dashboard.export.note')}</Footnote>
    </Screen>
  );
});

function ExportHeading({name, icon, tone}) {
  const {t} = useTranslation();
  return (
    <Row gap={12}>
      <IconTile icon={icon} tone={tone} size={44} />
      <Column isFlexible gap={2}>
        <Text role="heading" variant="headline">
          {t(`dashboard.export.${name}.title`)}
        </Text>
        <Text variant="small" color="textMuted">
          {t(`dashboard.export.${name}.detail`)}
        </Text>
      </Column>
    </Row>
  );
}
