import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, FormField, Row, SectionTitle, StockLabel} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {AdjustStockButton} from './AdjustStockButton';

/** The low-stock threshold and, for a product without options, its opening or current stock. */
export const StockFields = observer(function StockFields({
  form: {control},
  product,
  savedVariations,
}) {
  const {t} = useTranslation();
  const {products} = useBusinessStore();
  const hasVariations = useWatch({control, name: 'variations'}).length > 0;
  const defaultVariation = savedVariations.find(({id}) => id === product.id);

  return (
    <>
      <SectionTitle title={t('products.stock.title')} />
      <Card padding={12} gap={12}>
        {!hasVariations && defaultVariation && (
          <Row justify="space-between" style={styles.currentStock}>
            <StockLabel
              stock={products.getStock(defaultVariation)}
              lowStockThreshold={product.lowStockThreshold}
            />
            <AdjustStockButton
              product={product}
              variation={defaultVariation}
              variant="tonal"
              isCompact
            />
          </Row>
        )}
        {!hasVariations && !defaultVariation && (
          <FormField
            control={control}
            name="stock"
            label={t('products.form.openingStock')}
            hint={t('products.form.openingStockHint')}
            inputMode="numeric"
          />
        )}
        <FormField
          control={control}
          name="lowStockThreshold"
          label={t('products.lowStockThreshold')}
          hint={t('products.form.lowStockThresholdHint')}
          inputMode="numeric"
        />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  currentStock: {flexWrap: 'wrap', paddingLeft: 4},
});
