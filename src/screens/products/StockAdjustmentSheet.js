import Joi from 'joi';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  ErrorNotice,
  Figure,
  FormField,
  Icon,
  Notice,
  OfflineNotice,
  Row,
  SegmentedControl,
  Sheet,
} from '../../components';
import {formatNumber} from '../../domain/money';
import {stockField} from '../../domain/productForm';
import {useBusinessStore} from '../../hooks/stores';
import {showToast} from '../../hooks/useAction';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {StockAdjuster} from '../../models/StockAdjuster';

const QUANTITY_MODES = {
  add: {kind: 'add', sign: 1},
  remove: {kind: 'add', sign: -1},
  count: {kind: 'count', sign: 1},
};

const adjustmentSchema = Joi.object({
  mode: Joi.string(),
  quantity: Joi.when('mode', {
    switch: [
      {is: 'untrack', then: Joi.any()},
      {is: 'count', then: stockField},
    ],
    otherwise: stockField.min(1),
  }),
});

function buildAdjustment({mode, quantity}) {
  if (mode === 'untrack') {
    return {kind: 'untrack', quantity: 0};
  }
  const {kind, sign} = QUANTITY_MODES[mode];
  return {kind, quantity: sign * quantity};
}

/** Returns the stock that the form's `values` would give, or null if they are invalid. */
function predictStock(stock, values) {
  const {value, error} = adjustmentSchema.validate(values);
  if (error) {
    return null;
  }
  const {kind, quantity} = buildAdjustment(value);
  return kind === 'add' ? stock + quantity : quantity;
}

export const StockAdjustmentSheet = observer(function StockAdjustmentSheet({
  product,
  variation,
  onClose,
}) {
  const {t} = useTranslation();
  const businessStore = useBusinessStore();
  const stock = businessStore.products.getStock(variation);
  const [adjuster] = useState(
    () => new StockAdjuster(businessStore, product.id, variation.id),
  );
  const form = useValidatedForm(adjustmentSchema, {
    mode: stock === null ? 'count' : 'add',
    quantity: '',
  });
  const {control, setFocus, setValue} = form;
  const values = useWatch({control});
  const isUntracking = values.mode === 'untrack';
  const setMode = mode => setValue('mode', mode);
  const saving = useFormSubmission(form, async validValues => {
    const {kind, quantity} = buildAdjustment(validValues);
    await adjuster.submit(kind, quantity);
    // The stock history reloads on the new revision, also while the socket is disconnected.
    businessStore.sync.refresh();
    onClose();
    showToast(t('products.stock.saved'));
  });

  return (
    <Sheet
      title={t(
        stock === null ? 'products.stock.track' : 'products.stock.adjust',
      )}
      subtitle={[product.name, variation.label].filter(Boolean).join(' · ')}
      onOpened={() => setFocus('quantity')}
      onClose={onClose}
      footer={
        <Button
          variant={isUntracking ? 'destructive' : 'primary'}
          label={t(`products.stock.submit.${values.mode}`)}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }>
      {saving.error ? (
        <ErrorNotice error={saving.error} />
      ) : (
        <OfflineNotice message={t('products.offline')} />
      )}
      {isUntracking ? (
        <Notice
          tone="amber"
          icon="alert-outline"
          message={t('products.stock.untrackMessage')}
        />
      ) : (
        <>
          {stock !== null && (
            <SegmentedControl
              label={t('products.stock.adjust')}
              options={Object.keys(QUANTITY_MODES).map(mode => ({
                value: mode,
                label: t(`products.stock.modes.${mode}`),
              }))}
              value={values.mode}
              onChange={setMode}
            />
          )}
          <FormField
            control={control}
            name="quantity"
            label={t(`products.stock.quantity.${values.mode}`)}
            inputMode="numeric"
            onSubmitEditing={() => saving.run()}
          />
          {stock !== null && (
            <Row>
              <StockFigure label={t('products.stock.now')} stock={stock} />
              <Icon name="arrow-right" color="textMuted" />
              <StockFigure
                label={t('products.stock.after')}
                stock={predictStock(stock, values)}
              />
            </Row>
          )}
        </>
      )}
      {stock !== null && (
        <Button
          variant={isUntracking ? 'link' : 'destructiveLink'}
          label={t(
            isUntracking
              ? 'products.stock.keepTracking'
              : 'products.stock.untrack',
          )}
          onPress={() => setMode(isUntracking ? 'add' : 'untrack')}
        />
      )}
    </Sheet>
  );
});

function StockFigure({label, stock}) {
  return (
    <Figure
      label={label}
      value={stock === null ? '–' : formatNumber(stock)}
      color={stock < 0 ? 'danger' : undefined}
      isFlexible
      align="center"
      style={styles.figure}
    />
  );
}

const styles = StyleSheet.create({
  figure: {paddingTop: 4},
});
