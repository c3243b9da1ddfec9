import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  FormField,
  Header,
  Notice,
  Screen,
  SectionTitle,
} from '../../components';
import {CURRENCY_BY_COUNTRY} from '../../domain/money';
import {getOrderLabel} from '../../domain/orders';
import {useBusinessStore} from '../../hooks/stores';
import {CustomerSection} from './CustomerSection';
import {DeliverySection} from './DeliverySection';
import {ItemsSection} from './ItemsSection';
import {LockedItemsSection} from './LockedItemsSection';
import {PaymentSection} from './PaymentSection';
import {SaveBar} from './SaveBar';
import {useOrderForm} from './useOrderForm';
import {useOrderLines} from './useOrderLines';

/** `route.params` may hold `orderId` to edit that order, or `customer` to start a new one with. */
export function OrderFormScreen({route}) {
  const {t} = useTranslation();
  const {orders} = useBusinessStore();
  const {orderId, customer} = route.params ?? {};
  const [isMissing] = useState(() => orderId && !orders.get(orderId));
  return isMissing ? (
    <Screen header={<Header title={t('orderForm.editTitle')} />}>
      <EmptyState
        icon="clipboard-alert-outline"
        tone="grey"
        title={t('orderForm.missing.title')}
        message={t('orderForm.missing.message')}
      />
    </Screen>
  ) : (
    <OrderForm orderId={orderId} customer={customer} />
  );
}

const OrderForm = observer(function OrderForm(params) {
  const {t} = useTranslation();
  const {
    form,
    openedOrder,
    isPricingEditable,
    conflict,
    loadLatestOrder,
    saving,
  } = useOrderForm(params);
  const {control} = form;
  const lines = useOrderLines(form);
  const currency = CURRENCY_BY_COUNTRY[useWatch({control, name: 'country'})];
  const sectionProps = {form, currency, order: openedOrder, isPricingEditable};

  return (
    <Screen
      header={
        <Header
          title={t(openedOrder ? 'orderForm.editTitle' : 'orderForm.newTitle')}
          subtitle={openedOrder && getOrderLabel(openedOrder)}
        />
      }
      footer={
        conflict ? (
          <Notice
            tone="red"
            icon="account-edit-outline"
            title={t(`orderForm.conflicts.${conflict}.title`)}
            message={t(`orderForm.conflicts.${conflict}.message`)}>
            <Button
              isCompact
              label={t('orderForm.conflicts.loadLatest')}
              onPress={loadLatestOrder}
            />
          </Notice>
        ) : (
          <SaveBar {...sectionProps} saving={saving} />
        )
      }>
      <CustomerSection
        form={form}
        onChangeCountry={isPricingEditable ? lines.changeCountry : null}
      />
      {isPricingEditable ? (
        <ItemsSection {...sectionProps} lines={lines} />
      ) : (
        <LockedItemsSection order={openedOrder} />
      )}
      <DeliverySection {...sectionProps} />
      <PaymentSection {...sectionProps} />
      <SectionTitle title={t('orderForm.notes.title')} />
      <Card padding={10}>
        <FormField
          control={control}
          name="notes"
          label={t('orderForm.notes.label')}
          multiline
        />
      </Card>
    </Screen>
  );
});
