import {useRef, useState} from 'react';
import {CustomLineSheet, VariationSheet} from '../../components';
import {planLine} from '../../domain/products';
import {ProductPickerSheet} from './ProductPickerSheet';

/** Leads from the product picker to one line, then calls `onAdd` with it and `onClose`. */
export function AddItemSheets({currency, onAdd, onClose}) {
  const [choice, setChoice] = useState(null);
  const [isCustom, setIsCustom] = useState(false);
  const pickerRef = useRef(null);
  const sheetProps = {currency, onAdd, onClose};

  /** `knownVariation` is set if its code was scanned. */
  async function selectProduct(product, knownVariation) {
    const {variation, line} = planLine(product, knownVariation, currency);
    if (line) {
      onAdd(line);
      onClose();
    } else {
      await pickerRef.current.dismiss();
      setChoice({product, initialVariation: variation});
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
