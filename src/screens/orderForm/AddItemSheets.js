import {useRef, useState} from 'react';
import {
  describeLine,
  getVariationPrice,
  hasOptions,
} from '../../domain/products';
import {CustomLineSheet} from '../pos/CustomLineSheet';
import {VariationSheet} from '../pos/VariationSheet';
import {ProductPickerSheet} from './ProductPickerSheet';

/** Leads from the product picker to one line, then calls `onAdd` with it and `onClose`. */
export function AddItemSheets({currency, onAdd, onClose}) {
  const [choice, setChoice] = useState(null);
  const [isCustom, setIsCustom] = useState(false);
  const pickerRef = useRef(null);
  const sheetProps = {currency, onAdd, onClose};

  /** `variation` is known if its code was scanned. */
  async function selectProduct(product, variation) {
    const knownVariation = hasOptions(product)
      ? variation
      : product.variations[0];
    if (knownVariation && product.currency === currency) {
      const unitPrice = getVariationPrice(product, knownVariation);
      onAdd({...describeLine(product, knownVariation), unitPrice, qty: 1});
      onClose();
    } else {
      await pickerRef.current.dismiss();
      setChoice({product, initialVariation: knownVariation});
    }
  }

  async function selectCustomLine() {
    await pickerRef.current.dismiss();
    setIsCustom(true);
  }

  if (choice) {
    return <VariationSheet {...choice} {...sheetProps} />;
  }
  return isCustom ? (
    <CustomLineSheet {...sheetProps} />
  ) : (
    <ProductPickerSheet
      ref={pickerRef}
      onSelect={selectProduct}
      onSelectCustom={selectCustomLine}
      onClose={onClose}
    />
  );
}
