import {CommonActions, useNavigation} from '@react-navigation/native';
import {when} from 'mobx';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice} from '../../components';
import {findPaymentError} from '../../domain/cart';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useIsStableFor} from '../../hooks/useIsStableFor';
import {useIsTapDelayOver} from './useIsTapDelayOver';

// The write normally ends sooner, and a spinner would only flash and delay the success screen.
const SPINNER_DELAY_MS = 200;

/** Leaves only the tabs below the success screen, so that Back cannot return to a paid cart. */
function buildCompletionAction(state, orderId) {
  const routes = [state.routes[0], {name: 'SaleComplete', params: {orderId}}];
  return CommonActions.reset({...state, routes, index: 1});
}

/** Sells `cart`, and opens the success screen once the sale is in the outbox. */
export function PayButton({cart, payment, amount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {cart: cartStore} = useBusinessStore();
  const {haptics} = useServices();
  const isTapDelayOver = useIsTapDelayOver();
  const sale = useAction(() => cartStore.completeSale(cart.id, payment), {
    onError: null,
  });
  const isSaleSlow = useIsStableFor(sale.isRunning, SPINNER_DELAY_MS);

  // Navigating only after `completeSale` resolves would first render the Cart screen twice.
  useEffect(
    () =>
      when(
        () => cartStore.isSubmitted(cart.id),
        () => {
          haptics.trigger('notificationSuccess');
          navigation.dispatch(state => buildCompletionAction(state, cart.id));
        },
      ),
    [cart.id, cartStore, haptics, navigation],
  );

  const errorCode = findPaymentError(cart, payment);
  const isCash = payment.paymentMethod === 'cash';
  return (
    <>
      <ErrorNotice
        error={errorCode === 'total_too_large' ? {code: errorCode} : sale.error}
      />
      <Button
        icon={isCash ? undefined : 'check'}
        label={t(isCash ? 'pos.pay' : 'pos.payment.received', {amount})}
        isDisabled={errorCode !== null}
        disabled={errorCode !== null || !isTapDelayOver}
        isLoading={isSaleSlow}
        onPress={sale.run}
      />
    </>
  );
}
