import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  FormField,
  Header,
  OfflineNotice,
  Row,
  Screen,
  SwitchRow,
} from '../../components';
import {getCurrencySymbol} from '../../domain/money';
import {buildProductValues, productSchema} from '../../domain/productForm';
import {useBusinessStore} from '../../hooks/stores';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {BarcodeField} from './BarcodeField';
import {DeleteProductButton} from './DeleteProductButton';
import {MissingProductScreen} from './MissingProductScreen';
import {PictureField} from './PictureField';
import {StockFields} from './StockFields';
import {useProductSaver} from './useProductSaver';
import {VariationFields} from './VariationFields';

/** Params: `productId` to edit a product, or optionally `barcode` for a new one. */
export const ProductFormScreen = observer(function ProductFormScreen({
  navigation,
  route,
}) {
  const {productId, barcode} = route.params ?? {};
  const product = useBusinessStore().products.get(productId);
  if (productId && (!product || product.isDeleted)) {
    return <MissingProductScreen />;
  }
  return (
    <ProductForm
      key={productId}
      product={product}
      barcode={barcode}
      onClose={navigation.goBack}
    />
  );
});

const ProductForm = observer(function ProductForm({product, barcode, onClose}) {
  const {t} = useTranslation();
  const {defaultCurrency} = useBusinessStore();
  const currency = product?.currency ?? defaultCurrency;
  // The variations that existed when the form opened. Only the others take an opening stock.
  const [initialVariationIds] = useState(
    () => product?.variations.map(({id}) => id) ?? [],
  );
  const savedVariations = (product?.variations ?? []).filter(({id}) =>
    initialVariationIds.includes(id),
  );
  // Undefined keeps the saved picture, null removes it, and a file replaces it.
  const [picture, setPicture] = useState();
  const form = useValidatedForm(
    productSchema,
    buildProductValues(product ?? {barcode}),
    {'label.duplicate': t('products.form.duplicateLabel')},
  );
  const {control, formState} = form;
  const markSaved = useDiscardGuard(formState.isDirty || picture !== undefined);
  const saveProduct = useProductSaver(product);
  const saving = useFormSubmission(form, async values => {
    Keyboard.dismiss();
    if (await saveProduct({...values, currency}, picture)) {
      markSaved();
      onClose();
    }
  });

  return (
    <Screen
      header={
        <Header
          title={t(product ? 'products.form.edit' : 'products.form.new')}
          right={
            product && (
              <DeleteProductButton product={product} onDeleted={markSaved} />
            )
          }
        />
      }
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={t(product ? 'common.saveChanges' : 'products.form.save')}
            isLoading={saving.isRunning}
            onPress={saving.run}
          />
        </>
      }>
      {!saving.error && <OfflineNotice message={t('products.offline')} />}
      <Card padding={12} gap={8}>
        <PictureField product={product} value={picture} onChange={setPicture} />
        <FormField
          control={control}
          name="name"
          label={t('products.form.name')}
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('basePrice')}
        />
        <Row style={styles.fields}>
          <FormField
            control={control}
            name="basePrice"
            label={t('products.form.basePrice')}
            prefix={getCurrencySymbol(currency)}
            inputMode="decimal"
            style={styles.field}
          />
          <FormField
            control={control}
            name="sku"
            label={t('products.sku')}
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.field}
          />
        </Row>
        <BarcodeField
          form={form}
          name="barcode"
          label={t('products.barcode')}
        />
      </Card>
      <VariationFields
        form={form}
        product={product}
        savedVariations={savedVariations}
        currency={currency}
      />
      <StockFields
        form={form}
        product={product}
        savedVariations={savedVariations}
      />
      <Card padding={0}>
        <Controller
          control={control}
          name="active"
          render={({field}) => (
            <SwitchRow
              title={t('products.form.showInSell')}
              subtitle={t('products.form.showInSellHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </Screen>
  );
});

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  field: {flex: 1},
});
