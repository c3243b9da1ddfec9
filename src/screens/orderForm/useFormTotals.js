import {useWatch} from 'react-hook-form';
import {calculateFormTotals} from '../../domain/orderForm';

/** Returns the totals of what is typed, or null while an amount is missing or invalid. */
export function useFormTotals(control) {
  const [items, discount, shippingFee] = useWatch({
    control,
    name: ['items', 'discount', 'shippingFee'],
  });
  return calculateFormTotals({items, discount, shippingFee});
}
