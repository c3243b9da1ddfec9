import {View} from 'react-native';
import {Column, Row, Text} from '../../components';
import {useToday} from '../../hooks/stores';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {formatDateTime} from '../../i18n/dates';
import {createThemedStyles} from '../../theme';

/** The server lists `shipment.events` newest first. */
export function TrackingTimeline({shipment}) {
  const {events} = shipment;
  return (
    <View role="list">
      {events.map((event, index) => (
        <TimelineEvent
          key={index}
          event={event}
          isLatest={index === 0}
          isOldest={index === events.length - 1}
          isFailure={index === 0 && shipment.status === 'failed'}
        />
      ))}
    </View>
  );
}

function TimelineEvent({event, isLatest, isOldest, isFailure}) {
  const styles = useStyles();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const time = formatDateTime(event.at, today);
  const details = [event.location, isNarrow && time]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row role="listitem" gap={12} style={styles.event}>
      <Column align="center" style={styles.rail}>
        <View
          style={[
            styles.dot,
            isLatest && styles.latestDot,
            isFailure && styles.failureDot,
          ]}
        />
        {!isOldest && <View style={styles.line} />}
      </Column>
      <Row isFlexible style={[styles.texts, !isOldest && styles.spaced]}>
        <Column isFlexible>
          <Text
            weight={isLatest ? 'semibold' : undefined}
            color={isFailure ? 'danger' : undefined}>
            {event.description}
          </Text>
          {details ? (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          ) : null}
        </Column>
        {!isNarrow && (
          <Text variant="caption" color="textMuted" style={styles.time}>
            {time}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  event: {alignItems: 'stretch'},
  rail: {width: 16},
  dot: {
    width: 10,
    height: 10,
    marginVertical: 5,
    borderRadius: 5,
    backgroundColor: colors.border,
  },
  latestDot: {
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 4px ${tones.blue.fill}`,
  },
  failureDot: {
    backgroundColor: colors.danger,
    boxShadow: `0 0 0 4px ${tones.red.fill}`,
  },
  line: {flex: 1, width: 2, backgroundColor: colors.divider},
  texts: {alignItems: 'flex-start'},
  spaced: {paddingBottom: 14},
  time: {paddingTop: 2},
}));
