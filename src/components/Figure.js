import {Column} from './Stack';
import {Text} from './Text';

/** A labelled number. Amounts in several currencies take a line of `value` each. */
export function Figure({label, value, color, ...columnProps}) {
  return (
    <Column
      accessible
      aria-label={`${label}, ${value}`}
      gap={2}
      {...columnProps}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="title2" color={color}>
        {value}
      </Text>
    </Column>
  );
}
