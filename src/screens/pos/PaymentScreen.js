import {CommonActions} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  Button,
  ErrorNotice,
  Header,
  OptionTile,
  Row,
  Screen,
} from '../../components';
import {
  calculateCartTotals,
  findPaymentError,
  shouldRoundCash,
} from '../../domain/cart';
import {CURRENCY_BY_COUNTRY, formatMoney} from '../../domain/money';
import {countUnits} from '../../domain/totals';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {PAYMENT_APPEARANCES} from '../../theme';
import {CashPayment} from './CashPayment';
import {CardPayment, QrPayment} from './CashlessPayments';
import {useIsTapDelayOver} from './useIsTapDelayOver';

const PAYMENT_METHODS = ['cash', 'card', 'qr'];
const COMPACT_WINDOW_HEIGHT = 740;

/** Leaves only the tabs below the success screen, so that Back cannot return to a paid cart. */
function buildCompletionAction(state, orderId) {
  const routes = [state.routes[0], {name: 'SaleComplete', params: {orderId}}];
  return CommonActions.reset({...state, routes, index: 1});
}

export const PaymentScreen = observer(function PaymentScreen({navigation}) {
  const {t} = useTranslation();
  const {cart: cartStore, business} = useBusinessStore();
  const {haptics} = useServices();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isTapDelayOver = useIsTapDelayOver();
  // A snapshot, because the store's cart is already empty while this screen fades out.
  const [cart] = useState(() => cartStore.current);
  const [paymentMethod, setPaymentMethod] = useState('cash');
  // Null means the exact total.
  const [enteredAmount, setEnteredAmount] = useState(null);

  const currency = CURRENCY_BY_COUNTRY[cart.country];
  const isCashRounded = shouldRoundCash(business, cart, paymentMethod);
  const totals = calculateCartTotals(cart, isCashRounded);
  const amount = formatMoney(totals.total, currency);
  const amountTendered = enteredAmount ?? totals.total;
  const payment = {paymentMethod, amountTendered, isCashRounded};
  const errorCode = findPaymentError(cart, payment);
  const isCash = paymentMethod === 'cash';

  const sale = useAction(
    async () => {
      await cartStore.completeSale(cart.id, payment);
      haptics.trigger('notificationSuccess');
      navigation.dispatch(state => buildCompletionAction(state, cart.id));
    },
    {onError: null},
  );

  function selectMethod(method) {
    haptics.trigger('selection');
    setPaymentMethod(method);
  }

  return (
    <Screen
      header={<Header title={t('pos.payment.title')} />}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      isFooterPlain
      footer={
        <>
          <ErrorNotice
            error={
              errorCode === 'total_too_large' ? {code: errorCode} : sale.error
            }
          />
          <Button
            icon={isCash ? undefined : 'check'}
            label={t(isCash ? 'pos.pay' : 'pos.payment.received', {amount})}
            isDisabled={errorCode !== null}
            disabled={errorCode !== null || !isTapDelayOver}
            isLoading={sale.isRunning}
            onPress={sale.run}
          />
        </>
      }>
      <Row role="radiogroup" aria-label={t('pos.payment.method')}>
        {PAYMENT_METHODS.map(method => (
          <OptionTile
            key={method}
            icon={PAYMENT_APPEARANCES[method].icon}
            label={t(`common.paymentMethods.${method}`)}
            isSelected={method === paymentMethod}
            onPress={() => selectMethod(method)}
            style={!isCompact && styles.method}
          />
        ))}
      </Row>
      {isCash && (
        <CashPayment
          totals={totals}
          currency={currency}
          unitCount={countUnits(cart.items)}
          amountTendered={amountTendered}
          onChangeTendered={setEnteredAmount}
          isCompact={isCompact}
        />
      )}
      {paymentMethod === 'card' && <CardPayment amount={amount} />}
      {paymentMethod === 'qr' && (
        <QrPayment amount={amount} isCompact={isCompact} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {paddingBottom: 2},
  compactContent: {gap: 6, paddingTop: 0, paddingBottom: 0},
  method: {minHeight: 52},
});
