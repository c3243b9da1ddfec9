import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  ProductPicture,
  Row,
  Stepper,
  StockWarning,
  Text,
} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';
import {getItemName} from '../../domain/orders';
import {useBusinessStore} from '../../hooks/stores';
import {isLongAmount} from './AmountPanel';

const PICTURE_SIZE = 48;
export const TEXT_INSET = PICTURE_SIZE + 24;

/** `shortageStock` is the variation's stock if the cart holds more than that, otherwise undefined. */
export const CartLine = observer(function CartLine({
  item,
  hasPicture,
  shortageStock,
}) {
  const {t} = useTranslation();
  const {cart} = useBusinessStore();
  const unitPrice = t('pos.cart.each', {
    price: formatMoney(item.unitPrice, cart.currency),
  });
  const total = formatMoney(item.unitPrice * item.qty, cart.currency);
  return (
    <Column gap={8} style={styles.line}>
      <Row gap={12}>
        {hasPicture && (
          <ProductPicture
            productId={item.productId}
            name={item.nameSnapshot}
            size={PICTURE_SIZE}
          />
        )}
        <Row isFlexible gap={6} style={styles.details}>
          <Column
            gap={2}
            style={[styles.texts, isLongAmount(total) && styles.wideTexts]}>
            <Text weight="semibold" numberOfLines={2}>
              {item.nameSnapshot}
            </Text>
            <Text variant="small" color="textMuted">
              {[item.variationLabel, unitPrice].filter(Boolean).join(' · ')}
            </Text>
            <Text weight="semibold" isTabular>
              {total}
            </Text>
          </Column>
          <Stepper
            name={getItemName(item)}
            value={item.qty}
            onChange={qty => cart.setQuantity(item.id, qty)}
            onRemove={() => cart.removeLine(item.id)}
          />
        </Row>
      </Row>
      {shortageStock !== undefined && (
        <StockWarning
          message={t(shortageStock > 0 ? 'pos.cart.low' : 'pos.cart.soldOut', {
            stock: formatNumber(shortageStock),
          })}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  line: {paddingHorizontal: 12, paddingVertical: 14},
  details: {flexWrap: 'wrap'},
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 96},
  wideTexts: {flexBasis: 170},
});
