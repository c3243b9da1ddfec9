import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {COUNTRY_BY_CURRENCY, formatMoney} from '../domain/money';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {
  createThemedStyles,
  GUTTER,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  typography,
  useTheme,
} from '../theme';
import {Gradient} from './Gradient';
import {Text} from './Text';
import {Touchable} from './Touchable';

const PADDING = 18;
// The mean advance of a bold amount's characters, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.6;

/**
 * The blue card with a screen's main amount. `currencyLines` are `{currency, orderCount, amount}`
 * for the other currencies, and a tap on one calls `onSelectCurrency`.
 */
export function GradientCard({currencyLines = [], onSelectCurrency, children}) {
  const styles = useStyles();
  const {gradients} = useTheme();
  return (
    <View style={styles.shadow}>
      <View style={styles.card}>
        <Gradient colors={gradients.revenue} direction="upRight" />
        <View style={styles.content}>{children}</View>
        <View style={styles.lines}>
          {currencyLines.map(line => (
            <CurrencyLine
              key={line.currency}
              {...line}
              onPress={() => onSelectCurrency(line.currency)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

/** The card's main amount, in a font size that fits one line. */
export function HeadlineAmount({text, variant = 'display'}) {
  const {width, fontScale} = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const availableWidth = width - 2 * (GUTTER + PADDING);
  const fontSize = Math.min(
    typography[variant].fontSize,
    availableWidth / (text.length * CHARACTER_WIDTH_RATIO * textScale),
  );
  return (
    <Text
      variant={variant}
      color="onGradient"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{fontSize}}>
      {text}
    </Text>
  );
}

/** `orderCount` and `amount` are undefined while the figures are not loaded. */
function CurrencyLine({currency, orderCount, amount, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const country = t(`common.countries.${COUNTRY_BY_CURRENCY[currency]}`);
  const separator = useIsNarrow() ? '\n' : ' · ';
  const hasFigures = amount !== undefined;
  const countText = t('common.orderCount', {count: orderCount});
  return (
    <Touchable
      isScaled={false}
      accessibilityHint={t('dashboard.showCurrency', {currency})}
      onPress={onPress}
      style={styles.line}>
      <Text variant="small" weight="semibold" color="onGradient">
        {currency}
      </Text>
      <Text variant="small" color="onGradientMuted" style={styles.lineDetail}>
        {hasFigures ? [country, countText].join(separator) : country}
      </Text>
      {hasFigures && (
        <Text weight="semibold" color="onGradient" isTabular>
          {formatMoney(amount, currency)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  shadow: {borderRadius: radii.hero, boxShadow: shadows.button},
  card: {borderRadius: radii.hero, overflow: 'hidden'},
  content: {paddingHorizontal: PADDING, paddingVertical: 14},
  lines: {backgroundColor: colors.gradientOverlay},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: PADDING,
    paddingVertical: 6,
  },
  lineDetail: {flex: 1},
}));
