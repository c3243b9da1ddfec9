import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountRow,
  Badge,
  Card,
  CardTitle,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import {formatMoney} from '../../domain/money';
import {useToday} from '../../hooks/stores';
import {formatDateTime} from '../../i18n/dates';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../../theme';
import {describeDifference, listDrawerLines} from './summaryText';
import {useCashDrawerSheet} from './useCashDrawerSheet';

const DIFFERENCE_APPEARANCES = {
  '-1': {tone: 'red', icon: 'arrow-down'},
  0: {tone: 'green', icon: 'check'},
  1: {tone: 'amber', icon: 'arrow-up'},
};

export function CashDrawerCard({date, currency, drawer, onSummaryChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const {openSheet, sheet} = useCashDrawerSheet({
    date,
    currency,
    drawer,
    onSummaryChange,
  });
  const isCounted = drawer.countedCash !== null;
  const [floatLine, ...cashLines] = listDrawerLines(drawer);
  return (
    <Card padding={15} gap={6}>
      <CardTitle
        title={t('dashboard.dailySummary.drawer.title')}
        detail={
          isCounted && (
            <Badge
              label={describeDifference(drawer.difference, currency)}
              {...DIFFERENCE_APPEARANCES[Math.sign(drawer.difference)]}
            />
          )
        }
      />
      <Touchable
        isScaled={false}
        accessibilityHint={t('dashboard.dailySummary.drawer.edit')}
        onPress={() => openSheet('openingFloat')}
        style={styles.floatLine}>
        <Text color="link" style={styles.floatLabel}>
          {floatLine.label}
        </Text>
        <Icon name="pencil-outline" size={16} color="link" />
        <Text align="right" isTabular style={styles.floatAmount}>
          {formatMoney(floatLine.amount, currency)}
        </Text>
      </Touchable>
      {cashLines.map(line => (
        <AmountRow key={line.label} {...line} currency={currency} />
      ))}
      <Row style={styles.panels}>
        <View accessible role="group" style={[styles.panel, styles.expected]}>
          <Text variant="caption" color="link">
            {t('dashboard.dailySummary.drawer.expected')}
          </Text>
          <Text variant="headline" isTabular>
            {formatMoney(drawer.expectedCash, currency)}
          </Text>
        </View>
        <Touchable
          accessibilityHint={t('dashboard.dailySummary.drawer.edit')}
          onPress={() => openSheet('countedCash')}
          style={[styles.panel, styles.counted]}>
          <View>
            <Text variant="caption" color="textMuted">
              {t('dashboard.dailySummary.drawer.counted')}
            </Text>
            <Text
              variant="headline"
              color={isCounted ? undefined : 'link'}
              isTabular>
              {isCounted
                ? formatMoney(drawer.countedCash, currency)
                : t('dashboard.dailySummary.drawer.notCounted')}
            </Text>
          </View>
          <Icon name="pencil-outline" size={20} color="link" />
        </Touchable>
      </Row>
      {isCounted && (
        <Text variant="caption" color="textMuted">
          {t('dashboard.dailySummary.drawer.countedBy', {
            name: drawer.countedByName,
            time: formatDateTime(drawer.countedAt, today),
          })}
        </Text>
      )}
      {sheet}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  floatLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    // The target overlaps the gaps, which keeps the lines evenly spaced.
    marginVertical: -10,
  },
  floatLabel: {flexShrink: 1},
  floatAmount: {flexGrow: 1},
  panels: {flexWrap: 'wrap', alignItems: 'stretch', marginTop: 6},
  panel: {
    flexGrow: 1,
    minWidth: '46%',
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  expected: {
    borderColor: colors.tonalBackground,
    backgroundColor: colors.tonalBackground,
  },
  counted: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    borderColor: colors.border,
  },
}));
