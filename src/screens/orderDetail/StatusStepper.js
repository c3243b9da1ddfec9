import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, Icon, Row, Text} from '../../components';
import {listProgressStatuses} from '../../domain/orderProgress';
import {VOID_STATUSES} from '../../domain/orderStatus';
import {createThemedStyles, STATUS_TONES, useTheme} from '../../theme';

const STATUS_ICONS = {
  new: 'clipboard-text',
  pending: 'package-variant-closed',
  in_transit: 'truck',
  completed: 'check-bold',
  returned: 'keyboard-return',
  cancelled: 'close',
};

export function StatusStepper({order}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const statuses = listProgressStatuses(order);
  const currentIndex = statuses.indexOf(order.status);
  const currentColor = VOID_STATUSES.includes(order.status)
    ? STATUS_TONES[order.status]
    : 'link';

  /** The segment that leads to the step at `index`. */
  const renderSegment = index => (
    <View
      style={[
        styles.segment,
        index <= currentIndex && styles.reachedSegment,
        (index === 0 || index === statuses.length) && styles.hidden,
      ]}
    />
  );

  return (
    <Row
      accessible
      role="img"
      aria-label={t('orderDetail.progressLabel', {
        status: t(`common.statuses.${order.status}`),
        step: currentIndex + 1,
        stepCount: statuses.length,
      })}
      gap={0}
      style={styles.stepper}>
      {statuses.map((status, index) => (
        <Column key={status} isFlexible gap={4}>
          <Row gap={0} style={styles.track}>
            {renderSegment(index)}
            {index === currentIndex ? (
              <CurrentNode status={status} />
            ) : (
              <StepNode isReached={index < currentIndex} />
            )}
            {renderSegment(index + 1)}
          </Row>
          <Text
            variant="caption"
            weight={index === currentIndex ? 'semibold' : undefined}
            color={index === currentIndex ? currentColor : 'textMuted'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {t(`common.statuses.${status}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function StepNode({isReached}) {
  const styles = useStyles();
  return (
    <View style={[styles.node, isReached ? styles.reached : styles.upcoming]}>
      {isReached && <Icon name="check-bold" size={14} color="onButton" />}
    </View>
  );
}

function CurrentNode({status}) {
  const styles = useStyles();
  const {tones} = useTheme();
  const isVoid = VOID_STATUSES.includes(status);
  const {text, fill} = tones[STATUS_TONES[status]];
  return (
    <View
      style={[
        styles.node,
        styles.current,
        isVoid && {backgroundColor: text, borderColor: fill},
      ]}>
      <Icon
        name={STATUS_ICONS[status]}
        size={18}
        color={isVoid ? 'surface' : 'onButton'}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  stepper: {marginHorizontal: -8, marginTop: -4},
  track: {height: 38},
  segment: {flex: 1, height: 3, backgroundColor: colors.divider},
  reachedSegment: {backgroundColor: colors.accent},
  hidden: {opacity: 0},
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: 19,
  },
  reached: {backgroundColor: colors.accent},
  upcoming: {borderWidth: 2, borderColor: colors.border},
  current: {
    width: 38,
    height: 38,
    borderWidth: 3,
    borderColor: colors.tonalBackground,
    backgroundColor: colors.buttonBackground,
  },
}));
