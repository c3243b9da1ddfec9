import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {EARLIEST_DATE, getPeriodStart, listMonthWeeks} from '../domain/periods';
import {useToday} from '../hooks/stores';
import {formatDate} from '../i18n/dates';
import {createThemedStyles, GUTTER, MIN_TOUCH_SIZE, radii} from '../theme';
import {Button, IconButton} from './Button';
import {Sheet} from './Sheet';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

// The grid keeps the height of the longest month, so that the arrows stay under the finger.
const MAX_WEEK_COUNT = 6;
const MIN_GRID_WIDTH = 7 * MIN_TOUCH_SIZE;

/** Picks a local date up to today. It calls `onSelect(date)`, then `onClose`. */
export function CalendarSheet({title, value, onSelect, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getPeriodStart('month', value));
  const currentMonthStart = getPeriodStart('month', today);
  const weeks = listMonthWeeks(monthStart);
  // On a small phone the grid extends into the gutter, so that each day is a full touch target.
  const spareWidth = useWindowDimensions().width - 2 * GUTTER - MIN_GRID_WIDTH;

  function selectDate(date) {
    onSelect(date);
    onClose();
  }

  function renderStepButton(icon, label, monthCount) {
    const target = getPeriodStart('month', monthStart, monthCount);
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={
          monthCount > 0
            ? monthStart >= currentMonthStart
            : target < EARLIEST_DATE
        }
        onPress={() =>
          setMonthStart(target < currentMonthStart ? target : currentMonthStart)
        }
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="tonal"
          isCompact
          label={t('common.today')}
          onPress={() => selectDate(today)}
        />
      }>
      <View style={{marginHorizontal: Math.min(spareWidth / 2, 0)}}>
        <Row gap={0}>
          {renderStepButton(
            'chevron-double-left',
            t('dashboard.previous.year'),
            -12,
          )}
          {renderStepButton('chevron-left', t('dashboard.previous.month'), -1)}
          <Text
            role="heading"
            aria-live="polite"
            weight="semibold"
            align="center"
            style={styles.flexible}>
            {formatDate(monthStart, 'MMMM yyyy')}
          </Text>
          {renderStepButton('chevron-right', t('dashboard.next.month'), 1)}
          {renderStepButton(
            'chevron-double-right',
            t('dashboard.next.year'),
            12,
          )}
        </Row>
        <Row aria-hidden gap={0} style={styles.weekdays}>
          {weeks[0].map(date => (
            <Text
              key={date}
              variant="caption"
              color="textMuted"
              align="center"
              style={styles.flexible}>
              {formatDate(date, 'EEE')}
            </Text>
          ))}
        </Row>
        <View style={styles.grid}>
          {weeks.map(dates => (
            <Row key={dates[0]} gap={0}>
              {dates.map(date =>
                getPeriodStart('month', date) === monthStart ? (
                  <DayCell
                    key={date}
                    date={date}
                    today={today}
                    isSelected={date === value}
                    onPress={() => selectDate(date)}
                  />
                ) : (
                  <View key={date} style={styles.flexible} />
                ),
              )}
            </Row>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

function DayCell({date, today, isSelected, onPress}) {
  const styles = useStyles();
  const isToday = date === today;
  const isFuture = date > today;
  const unselectedColor = isToday ? 'link' : 'textStrong';
  return (
    <Touchable
      aria-label={formatDate(date, 'EEEE d MMMM yyyy')}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
        isFuture && styles.disabled,
      ]}>
      <Text
        weight={isToday || isSelected ? 'semibold' : undefined}
        color={isSelected ? 'onButton' : unselectedColor}
        isTabular>
        {formatDate(date, 'd')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  flexible: {flex: 1},
  weekdays: {paddingVertical: 6},
  grid: {minHeight: MAX_WEEK_COUNT * MIN_TOUCH_SIZE},
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.field,
  },
  today: {backgroundColor: colors.tonalBackground},
  selected: {backgroundColor: colors.buttonBackground},
  disabled: {opacity: 0.35},
}));
