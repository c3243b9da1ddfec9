import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  CalendarSheet,
  Chip,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import {getPeriodRange, moveRangeBound} from '../../domain/periods';
import {useToday} from '../../hooks/stores';
import {formatDate} from '../../i18n/dates';
import {createThemedStyles, radii} from '../../theme';

const PRESETS = {
  today: {period: 'day', offset: 0},
  thisWeek: {period: 'week', offset: 0},
  thisMonth: {period: 'month', offset: 0},
  lastMonth: {period: 'month', offset: -1},
  thisYear: {period: 'year', offset: 0},
  lastYear: {period: 'year', offset: -1},
};

export function getPresetRange(preset, today) {
  const {period, offset} = PRESETS[preset];
  return {...getPeriodRange(period, today, offset), preset};
}

/** `value` is `{from, to, preset}`; `preset` is undefined for a custom range. */
export function DateRangePicker({value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  // 'from' or 'to' while the calendar is open.
  const [editedBound, setEditedBound] = useState(null);
  return (
    <Column gap={8}>
      <View
        role="radiogroup"
        aria-label={t('dashboard.export.dateRange')}
        style={styles.presets}>
        {Object.keys(PRESETS).map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={t(`dashboard.export.presets.${preset}`)}
            isSelected={preset === value.preset}
            onPress={() => onChange(getPresetRange(preset, today))}
          />
        ))}
      </View>
      <Row style={styles.fields}>
        {['from', 'to'].map(bound => (
          <Touchable
            key={bound}
            onPress={() => setEditedBound(bound)}
            style={styles.field}>
            <Column gap={2}>
              <Text variant="caption" color="textMuted">
                {t(`dashboard.export.${bound}`)}
              </Text>
              <Text color="textStrong">
                {formatDate(value[bound], 'd MMM yyyy')}
              </Text>
            </Column>
            <Icon name="calendar-blank-outline" size={20} color="link" />
          </Touchable>
        ))}
      </Row>
      {editedBound && (
        <CalendarSheet
          title={t(`dashboard.export.${editedBound}`)}
          value={value[editedBound]}
          onSelect={date => onChange(moveRangeBound(value, editedBound, date))}
          onClose={() => setEditedBound(null)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  fields: {flexWrap: 'wrap'},
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    minWidth: '46%',
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
}));
