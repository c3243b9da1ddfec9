import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Header, OptionTile, Row, Screen} from '../../components';
import {calculateCartTotals, shouldRoundCash} from '../../domain/cart';
import {CURRENCY_BY_COUNTRY, formatMoney} from '../../domain/money';
import {countUnits} from '../../domain/totals';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {PAYMENT_APPEARANCES} from '../../theme';
import {CashPayment} from './CashPayment';
import {CardPayment, QrPayment} from './CashlessPayments';
import {PayButton} from './PayButton';

const PAYMENT_METHODS = ['cash', 'card', 'qr'];
const COMPACT_WINDOW_HEIGHT = 740;

export const PaymentScreen = observer(function PaymentScreen() {
  const {t} = useTranslation();
  const {cart: cartStore, business} = useBusinessStore();
  const {haptics} = useServices();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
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

  function selectMethod(method) {
    haptics.trigger('selection');
    setPaymentMethod(method);
  }

  return (
    <Screen
      header={<Header title={t('pos.payment.title')} />}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      avoidsKeyboard={false}
      isFooterPlain
      footer={<PayButton cart={cart} payment={payment} amount={amount} />}>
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
      {paymentMethod === 'cash' && (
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
