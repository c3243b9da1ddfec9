import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card, CardTitle, Row, StatusBadge, Text} from '../../components';
import {useToday} from '../../hooks/stores';
import {formatDateTime} from '../../i18n/dates';
import {MAX_FONT_SCALE} from '../../theme';

const STATUS_WIDTH = 82;

function describeActor({actorKind, byName}, source, t) {
  if (actorKind === 'channel') {
    const sourceName = t(`common.sources.${source}`);
    return t('orderDetail.history.channel', {source: sourceName});
  }
  return actorKind === 'courier'
    ? t('orderDetail.history.courier')
    : t('orderDetail.history.member', {name: byName});
}

export function HistoryCard({order}) {
  const {t} = useTranslation();
  const today = useToday();
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Card gap={10}>
      <CardTitle title={t('orderDetail.history.title')} />
      {[...order.statusEvents].reverse().map(event => (
        <Row key={event.id}>
          <Row style={{minWidth: STATUS_WIDTH * textScale}}>
            <StatusBadge status={event.to} />
          </Row>
          <Row isFlexible gap={0} style={styles.texts}>
            <Text variant="small" style={styles.actor}>
              {describeActor(event, order.source, t)}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDateTime(event.at, today)}
            </Text>
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: {flexWrap: 'wrap', columnGap: 8},
  actor: {flexGrow: 1, flexShrink: 1},
});
