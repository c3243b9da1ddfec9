import Joi from 'joi';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, FormField, Sheet} from '../../components';
import {amountField, makeOptional} from '../../domain/fields';
import {formatAmountInput, getCurrencySymbol} from '../../domain/money';
import {useBusinessStore} from '../../hooks/stores';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {formatDate} from '../../i18n/dates';
import {updateCashDrawer} from '../../services/api/dailySummary';

const drawerSchema = Joi.object({
  openingFloat: makeOptional(amountField, 0),
  countedCash: makeOptional(amountField),
});

function buildFormValues({openingFloat, countedCash}) {
  return {
    openingFloat: openingFloat === 0 ? '' : formatAmountInput(openingFloat),
    countedCash: countedCash === null ? '' : formatAmountInput(countedCash),
  };
}

/**
 * Returns `{openSheet, sheet}`; `openSheet` takes the name of the field to focus.
 * The form outlives the sheet, so dismissing it keeps the typed text.
 */
export function useCashDrawerSheet({date, currency, drawer, onSummaryChange}) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  // Null while the sheet is closed.
  const [initialFieldName, setInitialFieldName] = useState(null);
  const form = useValidatedForm(drawerSchema, buildFormValues(drawer));
  const {control, reset, setFocus, formState} = form;
  const {dirtyFields} = formState;
  const saving = useFormSubmission(form, saveDrawer);

  function openSheet(fieldName) {
    reset(buildFormValues(drawer), {keepDirtyValues: true});
    setInitialFieldName(fieldName);
  }

  async function saveDrawer(values) {
    // An untouched field is omitted, so that a value saved on another phone is not overwritten.
    const request = Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name]),
    );
    onSummaryChange(await updateCashDrawer(client, {date, currency}, request));
    reset(buildFormValues(values));
    setInitialFieldName(null);
  }

  const amountProps = {
    control,
    prefix: getCurrencySymbol(currency),
    inputMode: 'decimal',
    selectTextOnFocus: true,
  };
  const sheet = initialFieldName && (
    <Sheet
      title={t('dashboard.dailySummary.drawer.title')}
      subtitle={formatDate(date, 'EEEE, d MMMM yyyy')}
      onOpened={() => setFocus(initialFieldName)}
      onClose={() => setInitialFieldName(null)}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }>
      <ErrorNotice error={saving.error} />
      <FormField
        {...amountProps}
        name="openingFloat"
        label={t('dashboard.dailySummary.drawer.openingFloat')}
        hint={t('dashboard.dailySummary.drawer.floatHint')}
        placeholder="0.00"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('countedCash')}
      />
      <FormField
        {...amountProps}
        name="countedCash"
        label={t('dashboard.dailySummary.drawer.countedCash')}
        hint={t('dashboard.dailySummary.drawer.countedHint')}
        enterKeyHint="done"
        onSubmitEditing={() => saving.run()}
      />
    </Sheet>
  );
  return {openSheet, sheet};
}
