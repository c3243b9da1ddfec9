import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';
import {IconTile} from './Tiles';

const DIVIDER_INSET = 66;

/** A sheet's choices. Each action is `{icon, tone?, title, subtitle?, onPress}`; false is skipped. */
export function ActionList({actions}) {
  return (
    <RowGroup dividerInset={DIVIDER_INSET}>
      {actions.filter(Boolean).map(({icon, tone, ...rowProps}) => (
        <ListRow
          key={icon}
          aria-label={rowProps.title}
          left={<IconTile icon={icon} tone={tone} />}
          titleColor={tone === 'red' ? 'danger' : undefined}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}
