import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useController, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {
  Column,
  FieldError,
  IconButton,
  Input,
  Row,
  Text,
  Touchable,
} from '../../components';
import {formatNumber, getCurrencySymbol} from '../../domain/money';
import {useBusinessStore} from '../../hooks/stores';
import {createThemedStyles, MIN_TOUCH_SIZE} from '../../theme';
import {BarcodeField} from './BarcodeField';
import {StockAdjustmentSheet} from './StockAdjustmentSheet';

const MIN_FOUR_COLUMN_WIDTH = 360;
const INPUT_PROPS = {
  label: {autoCapitalize: 'words'},
  sku: {autoCapitalize: 'characters', autoCorrect: false},
  price: {inputMode: 'decimal'},
  stock: {inputMode: 'numeric'},
};

/** Returns the table's columns. On a narrow screen the SKU has its own line instead. */
function useColumns() {
  const {width, fontScale} = useWindowDimensions();
  const isWide = width / fontScale >= MIN_FOUR_COLUMN_WIDTH;
  return Object.keys(INPUT_PROPS).filter(column => isWide || column !== 'sku');
}

export function VariationHeadings({currency}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row aria-hidden gap={6} style={styles.inset}>
      {useColumns().map(column => (
        <Text
          key={column}
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          align={INPUT_PROPS[column].inputMode && 'right'}
          style={styles[column]}>
          {t(`products.form.columns.${column}`)}
          {column === 'price' && `, ${getCurrencySymbol(currency)}`}
        </Text>
      ))}
    </Row>
  );
}

/** The row `index` of the form's variations. With `savedVariation`, its stock is not a field. */
export function VariationInputs({
  form,
  index,
  product,
  savedVariation,
  hasBarcode,
  onRemove,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const columns = useColumns();
  const {control} = form;
  const errors = useFormState({control}).errors.variations?.[index];
  const basePrice = useWatch({control, name: 'basePrice'});
  const getLabel = name =>
    t(`products.form.variationLabels.${name}`, {number: index + 1});
  const renderInput = (column, props) => (
    <CellInput
      key={column}
      control={control}
      name={`variations.${index}.${column}`}
      aria-label={getLabel(column)}
      column={column}
      placeholder={column === 'price' ? basePrice : undefined}
      {...props}
    />
  );

  return (
    <Column gap={6} style={hasBarcode && styles.group}>
      <Row gap={0}>
        <Row isFlexible gap={6}>
          {columns.map(column =>
            column === 'stock' && savedVariation ? (
              <SavedStockCell
                key={column}
                product={product}
                variation={savedVariation}
              />
            ) : (
              renderInput(column)
            ),
          )}
        </Row>
        <IconButton
          icon="minus-circle-outline"
          size={20}
          color="textMuted"
          label={getLabel('remove')}
          onPress={onRemove}
        />
      </Row>
      {!columns.includes('sku') && (
        <Row style={[styles.inset, !hasBarcode && styles.group]}>
          {renderInput('sku', {placeholder: t('products.sku')})}
        </Row>
      )}
      {Object.keys(INPUT_PROPS)
        .filter(column => errors?.[column])
        .map(column => (
          <FieldError
            key={column}
            message={`${t(`products.form.columns.${column}`)}: ${errors[column].message}`}
          />
        ))}
      {hasBarcode && (
        <BarcodeField
          form={form}
          name={`variations.${index}.barcode`}
          label={getLabel('barcode')}
          style={styles.inset}
        />
      )}
    </Column>
  );
}

function CellInput({control, name, column, ...props}) {
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <Column style={styles[column]}>
      <Input
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.cell,
          styles.input,
          column === 'sku' && styles.code,
          INPUT_PROPS[column].inputMode && styles.number,
          isFocused && styles.focused,
          fieldState.error && styles.invalid,
        ]}
        {...INPUT_PROPS[column]}
        {...props}
      />
    </Column>
  );
}

const SavedStockCell = observer(function SavedStockCell({product, variation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const stock = useBusinessStore().products.getStock(variation);
  const [isOpen, setIsOpen] = useState(false);
  const stockText = stock === null ? '–' : formatNumber(stock);
  return (
    <Column style={styles.stock}>
      <Touchable
        aria-label={t('products.form.adjustVariation', {
          name: variation.label,
          stock: stock === null ? t('common.stock.untracked') : stockText,
        })}
        onPress={() => setIsOpen(true)}
        style={[styles.cell, styles.stockButton]}>
        <Text
          weight="semibold"
          color="link"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {stockText}
        </Text>
      </Touchable>
      {isOpen && (
        <StockAdjustmentSheet
          product={product}
          variation={variation}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  label: {flex: 78},
  sku: {flex: 80},
  price: {flex: 64},
  stock: {flex: 48},
  inset: {marginRight: MIN_TOUCH_SIZE},
  group: {marginBottom: 8},
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 7,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  input: {flex: undefined},
  code: {fontSize: 13},
  number: {textAlign: 'right'},
  focused: {
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
  stockButton: {
    justifyContent: 'center',
    borderColor: colors.tonalBackground,
    backgroundColor: colors.tonalBackground,
  },
}));
