import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A row in a `Card padding={0}`. With `onPress` and no `right`, it ends in a chevron. */
export function ListRow({
  left,
  title,
  subtitle,
  value,
  right,
  titleColor,
  isTitleStrong = Boolean(subtitle),
  onPress,
  ...props
}) {
  const content = (
    <Row gap={12} style={styles.row}>
      {left}
      <Column isFlexible gap={2}>
        <Text
          weight={isTitleStrong ? 'semibold' : undefined}
          color={titleColor ?? 'textStrong'}
          numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text
          variant="small"
          color="textMuted"
          numberOfLines={1}
          style={styles.value}>
          {value}
        </Text>
      ) : null}
      {right ??
        (onPress && <Icon name="chevron-right" size={20} color="textMuted" />)}
    </Row>
  );
  return onPress ? (
    <Touchable isScaled={false} onPress={() => onPress()} {...props}>
      {content}
    </Touchable>
  ) : (
    <View {...props}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, paddingHorizontal: 14, paddingVertical: 11},
  value: {maxWidth: '42%', marginRight: -6},
});
