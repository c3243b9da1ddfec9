import {View} from 'react-native';
import {Column, Row, Text} from '../../components';
import {useToday} from '../../hooks/stores';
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
          {event.location ? (
            <Text variant="caption" color="textMuted">
              {event.location}
            </Text>
          ) : null}
        </Column>
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          style={styles.time}>
          {formatDateTime(event.at, today)}
        </Text>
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
  time: {maxWidth: '42%', paddingTop: 2},
}));
