import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Column,
  ErrorNotice,
  Icon,
  Notice,
  Row,
  Text,
  Touchable,
} from '../../components';
import {calculateCartTotals} from '../../domain/cart';
import {formatMoney, formatNumber} from '../../domain/money';
import {getItemName} from '../../domain/orders';
import {countUnits} from '../../domain/totals';
import {useBusinessStore} from '../../hooks/stores';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {createThemedStyles, GUTTER, radii} from '../../theme';
import {isLongAmount} from './AmountPanel';
import {AnimatedCount} from './AnimatedCount';

const MAX_WARNING_NAME_LENGTH = 40;

export const CartBar = observer(function CartBar() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {cart} = useBusinessStore();
  const isNarrow = useIsNarrow();
  if (cart.isEmpty && !cart.saveError) {
    return null;
  }
  const count = countUnits(cart.current.items);
  const total = formatMoney(
    calculateCartTotals(cart.current).total,
    cart.currency,
  );
  const shortage = cart.shortages.at(-1);
  const label = [t('pos.sell.viewCart'), t('common.itemCount', {count}), total];

  return (
    <Column gap={8} style={styles.panel}>
      <ErrorNotice error={cart.saveError} />
      {shortage && <ShortageNotice {...shortage} isBrief={isNarrow} />}
      {!cart.isEmpty && (
        <Touchable
          aria-label={label.join(', ')}
          onPress={() => navigation.navigate('Cart')}
          style={styles.bar}>
          <Row gap={5} style={styles.count}>
            <Icon name="cart-outline" size={18} color="onButton" />
            <AnimatedCount count={count} variant="body" />
          </Row>
          <Text
            variant="button"
            color="onButton"
            numberOfLines={1}
            style={styles.title}>
            {!(isNarrow && isLongAmount(total)) && t('pos.sell.viewCart')}
          </Text>
          <Row gap={2}>
            <Text variant="headline" weight="bold" color="onButton" isTabular>
              {total}
            </Text>
            <Icon name="chevron-right" color="onButton" />
          </Row>
        </Touchable>
      )}
    </Column>
  );
});

/** `isBrief` omits the explanation, which would otherwise cover a small phone's products. */
function ShortageNotice({item, qty, stock, isBrief}) {
  const {t} = useTranslation();
  const characters = [...getItemName(item)];
  const name =
    characters.slice(0, MAX_WARNING_NAME_LENGTH).join('') +
    (characters.length > MAX_WARNING_NAME_LENGTH ? '…' : '');
  const warning = t(stock > 0 ? 'pos.shortage.low' : 'pos.shortage.soldOut', {
    name,
    stock: formatNumber(stock),
  });
  const explanation = t('pos.shortage.message', {
    qty: formatNumber(qty),
    stock: formatNumber(stock - qty),
  });
  return (
    <Column aria-live="polite">
      <Notice
        tone="amber"
        icon="alert-outline"
        title={!isBrief && warning}
        message={isBrief ? warning : explanation}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  panel: {
    // The grid shows behind the rounded corners.
    marginTop: -radii.sheet,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 12,
    borderRadius: radii.card,
    backgroundColor: colors.buttonBackground,
    boxShadow: shadows.button,
  },
  count: {
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.gradientOverlay,
  },
  title: {flex: 1},
}));
