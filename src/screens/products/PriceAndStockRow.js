import {StyleSheet} from 'react-native';
import {Column, Row, Text, Touchable} from '../../components';

/** The layout that products and variations share. `price` is text, and `stock` an element. */
export function PriceAndStockRow({
  left,
  title,
  subtitle,
  pricePrefix,
  price,
  stock,
  right,
  onPress,
}) {
  return (
    <Touchable isScaled={false} onPress={() => onPress()} style={styles.row}>
      {left}
      <Column isFlexible gap={2}>
        <Row style={styles.firstLine}>
          <Text weight="semibold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text weight="semibold" isTabular align="right" style={styles.price}>
            {pricePrefix ? (
              <Text variant="caption" color="textMuted">
                {pricePrefix}{' '}
              </Text>
            ) : null}
            {price}
          </Text>
        </Row>
        <Row style={styles.secondLine}>
          <Text
            variant="small"
            color="textMuted"
            numberOfLines={2}
            style={styles.flexible}>
            {subtitle}
          </Text>
          {stock}
        </Row>
      </Column>
      {right}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
  // A price that leaves the title less than its `flexBasis` moves to the next line.
  firstLine: {flexWrap: 'wrap', alignItems: 'flex-start', rowGap: 2},
  title: {flexGrow: 1, flexShrink: 1, flexBasis: 80},
  secondLine: {minHeight: 22},
  flexible: {flex: 1},
  price: {flexShrink: 1, marginLeft: 'auto'},
});
