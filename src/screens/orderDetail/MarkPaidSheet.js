import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  ErrorNotice,
  IconTile,
  OptionCard,
  Sheet,
} from '../../components';
import {formatMoney} from '../../domain/money';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';
import {PAYMENT_APPEARANCES} from '../../theme';

export function MarkPaidSheet({order, onClose}) {
  const {t} = useTranslation();
  const {orders} = useBusinessStore();
  const {haptics} = useServices();
  // There is no default, because a payment cannot be changed once it is recorded.
  const [paymentMethod, setPaymentMethod] = useState(null);
  const total = formatMoney(order.total, order.currency);
  const saving = useAction(
    async () => {
      await orders.markPaid(order.id, paymentMethod);
      haptics.trigger('notificationSuccess');
      onClose();
      showToast(t('orderDetail.payment.saved'));
    },
    {onError: null},
  );

  return (
    <Sheet
      title={t('orderDetail.payment.markPaid')}
      subtitle={t('orderDetail.payment.question', {total})}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={t('orderDetail.payment.save')}
            isDisabled={!paymentMethod}
            isLoading={saving.isRunning}
            onPress={saving.run}
          />
        </>
      }>
      <Column role="radiogroup" gap={8}>
        {Object.entries(PAYMENT_APPEARANCES).map(([method, {icon, tone}]) => (
          <OptionCard
            key={method}
            left={<IconTile icon={icon} tone={tone} size={34} />}
            title={t(`orderDetail.payment.methods.${method}`)}
            isSelected={method === paymentMethod}
            onPress={() => setPaymentMethod(method)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
