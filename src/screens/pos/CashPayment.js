import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountRow,
  Column,
  Divider,
  Icon,
  PulseView,
  Row,
  Text,
  Touchable,
} from '../../components';
import {applyKeypadKey, listQuickAmounts} from '../../domain/cashEntry';
import {formatMoney, parseAmount} from '../../domain/money';
import {useServices} from '../../hooks/stores';
import {useStableCallback} from '../../hooks/useStableCallback';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../../theme';
import {AmountPanel, isLongAmount, LargeAmount} from './AmountPanel';
import {Keypad} from './Keypad';

/** `onChangeTendered` receives an amount, or null for the exact total. */
export function CashPayment({
  totals,
  currency,
  unitCount,
  amountTendered,
  onChangeTendered,
  isCompact,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {total, roundingAmount} = totals;
  const tendered = formatMoney(amountTendered, currency);
  // Empty while a preset amount is shown, so that the first key replaces that amount.
  const typedTextRef = useRef('');

  // Stable, so that a new amount does not render the keys again.
  const handleKey = useStableCallback(key => {
    typedTextRef.current = applyKeypadKey(typedTextRef.current, key);
    onChangeTendered(parseAmount(typedTextRef.current) ?? 0);
  });

  function selectPreset(amount) {
    typedTextRef.current = '';
    onChangeTendered(amount);
  }

  return (
    <>
      <AmountPanel style={styles.panel}>
        <Column gap={2} style={[styles.total, isCompact && styles.compactRow]}>
          <Row justify="space-between">
            <Text style={styles.shrinkable}>
              {t('common.totals.total')} ·{' '}
              {t('common.itemCount', {count: unitCount})}
            </Text>
            <Text variant="headline" isTabular>
              {formatMoney(total, currency)}
            </Text>
          </Row>
          {roundingAmount !== 0 && (
            <AmountRow
              variant="small"
              color="textMuted"
              label={t('pos.cash.rounding')}
              amount={roundingAmount}
              currency={currency}
            />
          )}
        </Column>
        <View style={styles.divider}>
          <Divider />
        </View>
        <View
          accessible
          aria-live="polite"
          aria-label={`${t('pos.cash.received')} ${tendered}`}
          style={isCompact ? styles.compactTendered : styles.tendered}>
          <Text variant="small" color="textMuted" style={styles.shrinkable}>
            {t('pos.cash.received')}
          </Text>
          <PulseView value={tendered} peakScale={1.04}>
            <Row gap={3}>
              <LargeAmount isCompact={isCompact}>{tendered}</LargeAmount>
              <View style={styles.caret} />
            </Row>
          </PulseView>
        </View>
        <ChangeRow
          change={amountTendered - total}
          currency={currency}
          isCompact={isCompact}
        />
      </AmountPanel>
      <Row role="radiogroup" aria-label={t('pos.cash.quickAmounts')}>
        <QuickAmount
          label={t('pos.cash.exact')}
          isSelected={amountTendered === total}
          onPress={() => selectPreset(null)}
        />
        {listQuickAmounts(total).map(amount => (
          <QuickAmount
            key={amount}
            label={formatMoney(amount, currency).replace(/\.00$/, '')}
            isSelected={amountTendered === amount}
            onPress={() => selectPreset(amount)}
          />
        ))}
      </Row>
      <Keypad onKeyPress={handleKey} isCompact={isCompact} />
    </>
  );
}

function ChangeRow({change, currency, isCompact}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isShort = change < 0;
  const tone = isShort ? 'red' : 'green';
  const label = t(isShort ? 'pos.cash.shortBy' : 'pos.cash.changeDue');
  const amount = formatMoney(Math.abs(change), currency);
  return (
    <Row
      accessible
      aria-label={`${label} ${amount}`}
      style={[styles.change, styles[tone], isCompact && styles.compactRow]}>
      <Icon
        name={isShort ? 'alert-circle-outline' : 'hand-coin-outline'}
        color={tone}
      />
      <Text weight="semibold" color={tone} style={styles.changeLabel}>
        {label}
      </Text>
      <Text
        variant={isLongAmount(amount) ? 'headline' : 'title2'}
        color={tone}
        isTabular>
        {amount}
      </Text>
    </Row>
  );
}

function QuickAmount({label, isSelected, onPress}) {
  const styles = useStyles();
  const {haptics} = useServices();

  function selectAmount() {
    haptics.trigger('selection');
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={selectAmount}
      style={[styles.quickAmount, isSelected && styles.selectedQuickAmount]}>
      <Text
        weight="semibold"
        color={isSelected ? 'onButton' : 'link'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  panel: {paddingHorizontal: 7, paddingBottom: 7},
  total: {paddingHorizontal: 11, paddingVertical: 13},
  compactRow: {paddingVertical: 4},
  divider: {paddingHorizontal: 11},
  shrinkable: {flexShrink: 1},
  tendered: {alignItems: 'center', gap: 2, paddingVertical: 15},
  compactTendered: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 11,
    paddingVertical: 4,
  },
  caret: {width: 2, height: '76%', backgroundColor: colors.accent},
  change: {padding: 12, borderRadius: radii.field},
  changeLabel: {flex: 1},
  green: {backgroundColor: tones.green.fill},
  red: {backgroundColor: tones.red.fill},
  quickAmount: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    borderRadius: radii.field,
    backgroundColor: colors.tonalBackground,
  },
  selectedQuickAmount: {backgroundColor: colors.buttonBackground},
}));
