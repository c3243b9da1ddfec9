import {StyleSheet} from 'react-native';
import {Card, Column, Gradient, Text} from '../../components';
import {useTheme} from '../../theme';

const MAX_REGULAR_LENGTH = 10;
const AMOUNT_VARIANTS = ['display', 'title1', 'title2'];

/** True if the formatted `amount` needs more width than a small phone's layouts leave for it. */
export const isLongAmount = amount => amount.length > MAX_REGULAR_LENGTH;

/** The pale gradient card of the payment screen. With `isFlexible` it fills the remaining height. */
export function AmountPanel({isFlexible, style, children}) {
  const {gradients} = useTheme();
  return (
    <Card padding={0} style={[styles.panel, isFlexible && styles.flexible]}>
      <Gradient colors={gradients.amountPanel} />
      <Column style={style}>{children}</Column>
    </Card>
  );
}

/** A formatted amount, as large as fits. */
export function LargeAmount({isCompact, children}) {
  const sizeIndex = (isCompact ? 1 : 0) + (isLongAmount(children) ? 1 : 0);
  return (
    <Text
      variant={AMOUNT_VARIANTS[sizeIndex]}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.amount}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 0},
  flexible: {flexGrow: 1, justifyContent: 'center'},
  amount: {flexShrink: 1},
});
