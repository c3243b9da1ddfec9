import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  ErrorNotice,
  Footnote,
  Row,
  Sheet,
  Text,
} from '../../components';
import {formatNumber} from '../../domain/money';
import {getOrderLabel} from '../../domain/orders';
import {buildPickList} from '../../domain/pickList';
import {useServices} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useReceiptActions} from '../receipts/useReceiptActions';

/** Shows the selection's pick list, and shares it or the packing slips. */
export function ShareSelectionSheet({orders: selectedOrders, onClose}) {
  const {t} = useTranslation();
  const {share} = useServices();
  const {sharePackingSlips, isSharing} = useReceiptActions();
  const {orders, lines} = buildPickList(selectedOrders);
  const title = t('orders.share.pickList');
  const unitCount = lines.reduce((sum, line) => sum + line.qty, 0);
  const summary = [
    t('common.orderCount', {count: orders.length}),
    t('common.itemCount', {count: unitCount}),
  ].join(' · ');
  const voidCount = selectedOrders.length - orders.length;

  const sharingText = useAction(
    () => {
      const paragraphs = [
        `${title}\n${summary}`,
        lines.map(({name, qty}) => `${qty} × ${name}`).join('\n'),
        t('orders.share.pickListOrders', {
          labels: orders.map(getOrderLabel).join(', '),
        }),
      ];
      return share.shareText({title, message: paragraphs.join('\n\n')});
    },
    {onError: null},
  );

  async function shareSlips() {
    await sharePackingSlips(orders);
    // A failure is shown in a toast, which this sheet would cover.
    onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={summary}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={sharingText.error} />
          <Button
            icon="share-variant-outline"
            label={t('orders.share.sharePickList')}
            isDisabled={orders.length === 0}
            isLoading={sharingText.isRunning}
            onPress={sharingText.run}
          />
          <Button
            variant="tonal"
            icon="printer-outline"
            label={t('orders.share.sharePackingSlips')}
            isDisabled={orders.length === 0}
            isLoading={isSharing}
            onPress={shareSlips}
          />
        </>
      }>
      <Column gap={10}>
        {lines.map(({name, qty}, index) => (
          <Row key={index} gap={12} style={styles.line}>
            <Text style={styles.name}>{name}</Text>
            <Text weight="semibold" isTabular>
              × {formatNumber(qty)}
            </Text>
          </Row>
        ))}
      </Column>
      {voidCount > 0 && (
        <Footnote>{t('orders.share.voidOmitted', {count: voidCount})}</Footnote>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  name: {flex: 1},
});
