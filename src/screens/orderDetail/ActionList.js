import {Fragment} from 'react';
import {Card, Divider, IconTile, ListRow} from '../../components';

const DIVIDER_INSET = 66;

/** A sheet's choices. Each action is `{icon, tone?, title, subtitle?, onPress}`; false is skipped. */
export function ActionList({actions}) {
  return (
    <Card padding={0}>
      {actions.filter(Boolean).map(({icon, tone, ...rowProps}, index) => (
        <Fragment key={icon}>
          {index > 0 && <Divider inset={DIVIDER_INSET} />}
          <ListRow
            aria-label={rowProps.title}
            left={<IconTile icon={icon} tone={tone} />}
            titleColor={tone === 'red' ? 'danger' : undefined}
            {...rowProps}
          />
        </Fragment>
      ))}
    </Card>
  );
}
