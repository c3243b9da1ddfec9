import {PulseView, Text} from '../../components';
import {formatNumber} from '../../domain/money';

/** A number on a blue fill that scales briefly when `count` changes. */
export function AnimatedCount({count, variant = 'small', style}) {
  return (
    <PulseView value={count} peakScale={1.25} style={style}>
      <Text variant={variant} weight="bold" color="onButton" align="center">
        {formatNumber(count)}
      </Text>
    </PulseView>
  );
}
