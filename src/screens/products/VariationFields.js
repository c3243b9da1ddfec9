import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as generateId} from 'uuid';
import {
  Button,
  Card,
  Column,
  Divider,
  Notice,
  Row,
  SectionTitle,
} from '../../components';
import {formatNumber} from '../../domain/money';
import {
  buildVariationValues,
  MAX_VARIATION_COUNT,
} from '../../domain/productForm';
import {useBusinessStore} from '../../hooks/stores';
import {VariationHeadings, VariationInputs} from './VariationInputs';

export const VariationFields = observer(function VariationFields({
  form,
  product,
  savedVariations,
  currency,
}) {
  const {t} = useTranslation();
  const {products} = useBusinessStore();
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'variations',
    keyName: 'key',
  });
  const [hasBarcodes, setHasBarcodes] = useState(() =>
    fields.some(({barcode}) => barcode),
  );
  const hasRows = fields.length > 0;
  const defaultVariation = savedVariations.find(({id}) => id === product.id);
  const productStock = defaultVariation && products.getStock(defaultVariation);

  function addVariation() {
    const values = buildVariationValues({id: generateId()});
    // The first variation takes over the stock of the product without options.
    if (!hasRows) {
      values.stock =
        typeof productStock === 'number'
          ? String(Math.max(productStock, 0))
          : form.getValues('stock');
      form.setValue('stock', '');
    }
    append(values, {focusName: `variations.${fields.length}.label`});
  }

  return (
    <>
      <SectionTitle
        title={t('products.variations')}
        detail={t(
          hasRows ? 'products.form.blankPrice' : 'products.form.variationsHint',
        )}
      />
      {hasRows && productStock > 0 && (
        <Notice
          message={t('products.form.splitStock', {
            stock: formatNumber(productStock),
          })}
        />
      )}
      <Card padding={0}>
        {hasRows && (
          <>
            <Column gap={8} style={styles.rows}>
              <VariationHeadings currency={currency} />
              {fields.map(({key, id}, index) => (
                <VariationInputs
                  key={key}
                  form={form}
                  index={index}
                  product={product}
                  savedVariation={savedVariations.find(row => row.id === id)}
                  hasBarcode={hasBarcodes}
                  onRemove={() => remove(index)}
                />
              ))}
            </Column>
            <Divider />
          </>
        )}
        <Row gap={0} justify="space-evenly" style={styles.actions}>
          <Button
            variant="link"
            icon="plus"
            label={t('products.form.addVariation')}
            isDisabled={fields.length >= MAX_VARIATION_COUNT}
            onPress={addVariation}
          />
          {hasRows && !hasBarcodes && (
            <Button
              variant="link"
              icon="barcode"
              label={t('products.form.addBarcodes')}
              onPress={() => setHasBarcodes(true)}
            />
          )}
        </Row>
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  rows: {paddingVertical: 12, paddingLeft: 12},
  actions: {flexWrap: 'wrap', paddingVertical: 2},
});
