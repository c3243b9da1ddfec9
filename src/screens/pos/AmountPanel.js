import {StyleSheet} from 'react-native';
import {Card, Column, Gradient, Text} from '../../components';
import {useTheme} from '../../theme';

// Longer amounts do not fit a small phone at the display size.
const MAX_DISPLAY_LENGTH = 10;

/** The pale gradient card of the payment screen. */
export function AmountPanel({style, children}) {
  const {gradients} = useTheme();
  return (
    <Card padding={0} style={styles.panel}>
      <Gradient colors={gradients.amountPanel} />
      <Column style={style}>{children}</Column>
    </Card>
  );
}

/** A formatted amount, as large as fits. */
export function LargeAmount({isCompact, children}) {
  const isSmaller = isCompact || children.length > MAX_DISPLAY_LENGTH;
  return (
    <Text
      variant={isSmaller ? 'title1' : 'display'}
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
  amount: {flexShrink: 1},
});
