import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  Column,
  DeferredMount,
  Footnote,
  Gradient,
  Icon,
  Row,
  Screen,
  SpringInView,
  Text,
} from '../../components';
import {formatMoney} from '../../domain/money';
import {getOrderLabel} from '../../domain/orders';
import {useBusinessStore} from '../../hooks/stores';
import {createThemedStyles, useTheme} from '../../theme';
import {useReceiptActions} from '../receipts/useReceiptActions';
import {LargeAmount} from './AmountPanel';
import {SaleSummary} from './SaleSummary';
import {useIsTapDelayOver} from './useIsTapDelayOver';

const CHECK_SPRING = {duration: 400, dampingRatio: 0.6};

export const SaleCompleteScreen = observer(function SaleCompleteScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {gradients} = useTheme();
  const {orders, sync} = useBusinessStore();
  const isTapDelayOver = useIsTapDelayOver();
  const order = orders.get(route.params.orderId);

  return (
    <Screen
      background={
        <DeferredMount>
          <Gradient colors={gradients.success} style={styles.gradient} />
        </DeferredMount>
      }
      avoidsKeyboard={false}
      isFooterPlain
      footer={
        <>
          {order && (
            <DeferredMount>
              <ReceiptButtons order={order} />
            </DeferredMount>
          )}
          <Button
            icon="plus"
            label={t('pos.complete.newSale')}
            disabled={!isTapDelayOver}
            onPress={navigation.goBack}
          />
        </>
      }>
      <Column gap={4} align="center" style={styles.heading}>
        <CheckMark />
        <Text role="heading" variant="title1" align="center">
          {t('pos.complete.title')}
        </Text>
        {order && (
          <Text color="textMuted" align="center">
            {[
              getOrderLabel(order),
              t('common.sources.instore'),
              t(`common.paymentMethods.${order.paymentMethod}`),
            ].join(' · ')}
          </Text>
        )}
      </Column>
      {order && (
        <>
          <PaymentCard order={order} />
          {order.syncState && !sync.isOnline && (
            <Footnote icon="cloud-off-outline">
              {t('pos.complete.offline')}
            </Footnote>
          )}
          <DeferredMount>
            <SaleSummary order={order} />
          </DeferredMount>
        </>
      )}
    </Screen>
  );
});

function ReceiptButtons({order}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {shareReceiptText, shareReceiptPdf} = useReceiptActions();
  return (
    <Row style={styles.receiptActions}>
      <Button
        isFlexible
        variant="outline"
        icon="share-variant-outline"
        label={t('pos.complete.share')}
        onPress={() => shareReceiptText(order)}
        style={styles.receiptAction}
      />
      <Button
        isFlexible
        variant="outline"
        icon="printer-outline"
        label={t('pos.complete.print')}
        onPress={() => shareReceiptPdf(order)}
        style={styles.receiptAction}
      />
    </Row>
  );
}

function CheckMark() {
  const styles = useStyles();
  return (
    <SpringInView spring={CHECK_SPRING} style={styles.halo}>
      <View style={styles.check}>
        <Icon name="check-bold" size={38} color="surface" />
      </View>
    </SpringInView>
  );
}

function PaymentCard({order}) {
  const {t} = useTranslation();
  const {currency, changeDue} = order;
  const total = formatMoney(order.total, currency);
  return (
    <Card padding={18} gap={2}>
      <Text weight="semibold" color="success" align="center">
        {t(changeDue > 0 ? 'pos.cash.changeDue' : 'pos.complete.paid')}
      </Text>
      <LargeAmount>
        {changeDue > 0 ? formatMoney(changeDue, currency) : total}
      </LargeAmount>
      {order.paymentMethod === 'cash' && (
        <Text variant="small" color="textMuted" align="center">
          {changeDue > 0
            ? t('pos.complete.receivedFor', {
                received: formatMoney(order.amountTendered, currency),
                total,
              })
            : t('pos.complete.noChange')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  gradient: {bottom: '50%'},
  heading: {paddingTop: '7%', paddingBottom: 14},
  halo: {
    marginBottom: 8,
    padding: 12,
    borderRadius: 46,
    backgroundColor: `${colors.success}26`,
  },
  check: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 68,
    height: 68,
    borderRadius: 34,
    backgroundColor: colors.success,
  },
  receiptAction: {paddingHorizontal: 4},
  receiptActions: {alignItems: 'stretch'},
}));
