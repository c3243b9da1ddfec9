import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row, Text} from '../../components';
import {useToday} from '../../hooks/stores';
import {formatDateTime} from '../../i18n/dates';

/** A card row with `time` in the text at `textKey`, or `fallbackText` without one. `children` is a link button. */
export function StatusLine({textKey, time, fallbackText, children}) {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <Row gap={4} style={styles.line}>
      <Text variant="small" color="textMuted" style={styles.text}>
        {time ? t(textKey, {time: formatDateTime(time, today)}) : fallbackText}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: 48, paddingLeft: 14, paddingRight: 4},
  text: {flex: 1, paddingVertical: 10},
});
