import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Column, IconTile, ListRow, Text} from '../../components';
import {formatNumber} from '../../domain/money';
import {useToday} from '../../hooks/stores';
import {formatDateTime} from '../../i18n/dates';

const REASON_APPEARANCES = {
  opening: {icon: 'package-variant-closed', tone: 'green'},
  sale: {icon: 'cart-outline', tone: 'blue'},
  edit: {icon: 'pencil-outline', tone: 'grey'},
  restore: {icon: 'keyboard-return', tone: 'teal'},
  adjustment: {icon: 'plus-minus-variant', tone: 'amber'},
  count: {icon: 'clipboard-check-outline', tone: 'violet'},
  already_counted: {icon: 'clipboard-check-outline', tone: 'grey'},
  untrack: {icon: 'close-circle-outline', tone: 'grey'},
};

/** One `StockMovementPublic`. It opens the order that caused it, if there is one. */
export function MovementRow({movement}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {reason, quantity, stockAfter, orderId, orderNumber, byName, at} =
    movement;
  const joinTexts = texts => texts.filter(Boolean).join(' · ');
  return (
    <ListRow
      accessible
      left={<IconTile {...REASON_APPEARANCES[reason]} />}
      title={joinTexts([
        t(`products.history.reasons.${reason}`),
        orderNumber && `#${orderNumber}`,
      ])}
      subtitle={joinTexts([formatDateTime(at, today), byName])}
      right={
        <Column gap={2} align="flex-end">
          <Text
            weight="semibold"
            color={quantity > 0 ? 'success' : undefined}
            isTabular>
            {`${quantity > 0 ? '+' : ''}${formatNumber(quantity)}`}
          </Text>
          {reason !== 'untrack' && (
            <Text variant="small" color="textMuted">
              {t('products.history.stockAfter', {
                stock: formatNumber(stockAfter),
              })}
            </Text>
          )}
        </Column>
      }
      onPress={orderId && (() => navigation.navigate('OrderDetail', {orderId}))}
    />
  );
}
