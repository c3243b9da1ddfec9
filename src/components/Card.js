import {memo} from 'react';
import {View} from 'react-native';
import {createThemedStyles, radii} from '../theme';
import {Row} from './Stack';
import {Text} from './Text';

/** A white surface. With `padding={0}` it holds full-width rows and clips them to its corners. */
export function Card({padding = 16, gap, style, ...props}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        {padding, gap},
        padding === 0 && styles.clipped,
        style,
      ]}
      {...props}
    />
  );
}

/** Makes a virtualised list's rows look like one card. */
export function CardSegment({isFirst, isLast, style, ...props}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
      {...props}
    />
  );
}

/** The heading inside a card. `detail` is text or an element. */
export function CardTitle({title, detail}) {
  return <Heading title={title} detail={detail} variant="body" />;
}

/** The heading above a card. */
export function SectionTitle({title, detail}) {
  const styles = useStyles();
  return (
    <Heading
      title={title}
      detail={detail}
      variant="small"
      style={styles.sectionTitle}
    />
  );
}

function Heading({title, detail, variant, style}) {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={style}>
      <Text
        role="heading"
        variant={variant}
        weight="semibold"
        style={styles.shrinkable}>
        {title}
      </Text>
      {typeof detail === 'string' ? (
        <Text
          variant="small"
          color="textMuted"
          align="right"
          style={styles.shrinkable}>
          {detail}
        </Text>
      ) : (
        detail
      )}
    </Row>
  );
}

export const Divider = memo(function Divider({inset = 0}) {
  const styles = useStyles();
  return <View style={[styles.divider, {marginLeft: inset}]} />;
});

const useStyles = createThemedStyles(({colors, shadows}) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.card,
  },
  clipped: {overflow: 'hidden'},
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  sectionTitle: {paddingHorizontal: 4, marginTop: 4, marginBottom: -4},
  shrinkable: {flexShrink: 1},
  divider: {height: 1, backgroundColor: colors.divider},
}));
