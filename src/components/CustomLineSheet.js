import Joi from 'joi';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {amountField, nameField} from '../domain/fields';
import {getCurrencySymbol} from '../domain/money';
import {useAction} from '../hooks/useAction';
import {useValidatedForm} from '../hooks/useValidatedForm';
import {Button} from './Button';
import {QuantityRow} from './QuantityRow';
import {Sheet} from './Sheet';
import {FormField} from './TextField';

const lineSchema = Joi.object({
  nameSnapshot: nameField,
  unitPrice: amountField,
});

/** Asks for a line that has no product, then calls `onAdd` with it, without an id, and `onClose`. */
export function CustomLineSheet({currency, onAdd, onClose}) {
  const {t} = useTranslation();
  const [qty, setQty] = useState(1);
  const {control, handleSubmit, setFocus} = useValidatedForm(lineSchema, {
    nameSnapshot: '',
    unitPrice: '',
  });
  const addition = useAction(
    handleSubmit(values => {
      onAdd({
        productId: null,
        variationId: null,
        variationLabel: null,
        ...values,
        qty,
      });
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('pos.customLine.title')}
      subtitle={t('pos.customLine.subtitle')}
      onOpened={() => setFocus('nameSnapshot')}
      onClose={onClose}
      footer={<Button label={t('pos.add')} onPress={addition.run} />}>
      <FormField
        control={control}
        name="nameSnapshot"
        label={t('pos.customLine.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('unitPrice')}
      />
      <FormField
        control={control}
        name="unitPrice"
        label={t('pos.customLine.price')}
        prefix={getCurrencySymbol(currency)}
        inputMode="decimal"
        onSubmitEditing={() => addition.run()}
      />
      <QuantityRow
        name={t('pos.customLine.title')}
        value={qty}
        onChange={setQty}
      />
    </Sheet>
  );
}
