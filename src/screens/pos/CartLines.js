import {observer} from 'mobx-react-lite';
import {useDeferredValue} from 'react';
import {RowGroup} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {CartLine, TEXT_INSET} from './CartLine';

// The lines that fit above the totals. The remaining lines mount after the first paint.
export const VISIBLE_LINE_COUNT = 5;

export const CartLines = observer(function CartLines() {
  const {cart} = useBusinessStore();
  const isNarrow = useIsNarrow();
  const maxLineCount = useDeferredValue(Infinity, VISIBLE_LINE_COUNT);
  return (
    <RowGroup dividerInset={isNarrow ? 12 : TEXT_INSET}>
      {cart.current.items.slice(0, maxLineCount).map(item => (
        <CartLine
          key={item.id}
          item={item}
          hasPicture={!isNarrow}
          shortageStock={
            cart.shortages.find(shortage => shortage.item === item)?.stock
          }
        />
      ))}
    </RowGroup>
  );
});
