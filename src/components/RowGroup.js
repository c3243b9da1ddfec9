import {Children, Fragment} from 'react';
import {Card, Divider} from './Card';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

const ICON_ROW_INSET = 48;

/** A card with a divider between each two of its rows. */
export function RowGroup({dividerInset = ICON_ROW_INSET, children, ...props}) {
  return (
    <Card padding={0} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function IconRow({icon, titleColor, ...props}) {
  return (
    <ListRow
      left={<Icon name={icon} color={titleColor ?? 'text'} />}
      titleColor={titleColor}
      {...props}
    />
  );
}
