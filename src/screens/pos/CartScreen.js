import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {
  Button,
  Card,
  DeferredMount,
  EmptyState,
  ErrorNotice,
  Header,
  IconTile,
  ListRow,
  OrderTotals,
  Row,
  Screen,
} from '../../components';
import {calculateCartTotals, findCartError} from '../../domain/cart';
import {formatMoney} from '../../domain/money';
import {countUnits, findPricingError} from '../../domain/totals';
import {useBusinessStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {CartLines, VISIBLE_LINE_COUNT} from './CartLines';
import {DiscountCard} from './DiscountCard';

export const CartScreen = observer(function CartScreen({navigation}) {
  const {t} = useTranslation();
  const {cart} = useBusinessStore();
  const confirm = useConfirm();
  const isNarrow = useIsNarrow();
  // On a small phone, the keyboard and the totals together would cover the discount field.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const clearing = useAction(async () => {
    const isConfirmed = await confirm({
      icon: 'cart-remove',
      title: t('pos.cart.clearTitle'),
      message: t('pos.cart.clearMessage'),
      confirmLabel: t('pos.cart.clearConfirm'),
    });
    if (isConfirmed) {
      navigation.goBack();
      cart.clear();
    }
  });

  function holdCart() {
    navigation.goBack();
    cart.hold();
  }

  if (cart.isEmpty) {
    return (
      <Screen header={<Header title={t('pos.cart.title')} />}>
        <EmptyState
          icon="cart-outline"
          title={t('pos.cart.emptyTitle')}
          message={t('pos.cart.emptyMessage')}>
          <Button
            label={t('pos.cart.chooseProducts')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </Screen>
    );
  }

  const {items, customer} = cart.current;
  const totals = calculateCartTotals(cart.current);
  const pricingErrorCode = findPricingError({items});
  return (
    <Screen
      header={
        <Header
          title={t('pos.cart.title')}
          subtitle={t('common.itemCount', {count: countUnits(items)})}
          right={
            <Button
              variant="destructiveLink"
              label={t('pos.cart.clear')}
              onPress={clearing.run}
            />
          }
        />
      }
      footer={
        <>
          <ErrorNotice
            error={pricingErrorCode ? {code: pricingErrorCode} : cart.saveError}
          />
          {!isKeyboardVisible && (
            <OrderTotals
              totals={totals}
              currency={cart.currency}
              totalVariant="title1"
            />
          )}
          <Row style={styles.actions}>
            <Button
              variant="outline"
              icon="pause"
              label={t('pos.cart.hold')}
              onPress={holdCart}
            />
            <Button
              isFlexible
              label={t('pos.pay', {
                amount: formatMoney(totals.total, cart.currency),
              })}
              isDisabled={findCartError(cart.current) !== null}
              onPress={() => navigation.navigate('Payment')}
            />
          </Row>
        </>
      }>
      <CartLines />
      <DeferredMount isDeferred={items.length >= VISIBLE_LINE_COUNT}>
        <Card padding={0}>
          <ListRow
            left={
              <IconTile
                icon={customer ? 'account-outline' : 'account-plus-outline'}
                size={36}
              />
            }
            title={customer?.name ?? customer?.phone ?? t('pos.customer.add')}
            subtitle={customer?.name && customer.phone}
            isTitleStrong
            value={!customer && !isNarrow && t('pos.customer.optional')}
            onPress={() => navigation.navigate('SaleCustomer')}
          />
        </Card>
        <DiscountCard />
      </DeferredMount>
    </Screen>
  );
});

const styles = StyleSheet.create({
  actions: {alignItems: 'stretch', marginTop: 4},
});
