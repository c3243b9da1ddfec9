import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {StockAdjustmentSheet} from './StockAdjustmentSheet';

export function AdjustStockButton({product, variation, ...buttonProps}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="plus-minus-variant"
        label={t(
          variation.stock === null
            ? 'products.stock.track'
            : 'products.stock.adjust',
        )}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <StockAdjustmentSheet
          product={product}
          variation={variation}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
