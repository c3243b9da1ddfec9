import {useTranslation} from 'react-i18next';
import {
  AmountRow,
  Card,
  Divider,
  Footnote,
  OrderTotals,
  SectionTitle,
} from '../../components';
import {getItemName} from '../../domain/orders';

/** The lines of an order that can no longer change, with the reason. */
export function LockedItemsSection({order}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle title={t('orderForm.items.title')} />
      <Card padding={14} gap={10}>
        {order.items.map(item => (
          <AmountRow
            key={item.id}
            label={`${item.qty} × ${getItemName(item)}`}
            amount={item.unitPrice * item.qty}
            currency={order.currency}
          />
        ))}
        <Divider />
        <OrderTotals
          totals={order}
          currency={order.currency}
          totalVariant="headline"
        />
      </Card>
      <Footnote icon="lock-outline">
        {order.externalRef
          ? t('orderForm.items.lockedByChannel', {
              source: t(`common.sources.${order.source}`),
            })
          : t('orderForm.items.lockedByStatus')}
      </Footnote>
    </>
  );
}
