import {Column} from './Stack';
import {Text} from './Text';

/** A labelled number. `details` are smaller lines below it, such as amounts in other currencies. */
export function Figure({label, value, details = [], color, ...columnProps}) {
  return (
    <Column
      accessible
      aria-label={[label, value, ...details].join(', ')}
      gap={2}
      {...columnProps}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="title2" color={color}>
        {value}
      </Text>
      {details.map(detail => (
        <Text key={detail} variant="small" color="textMuted">
          {detail}
        </Text>
      ))}
    </Column>
  );
}
