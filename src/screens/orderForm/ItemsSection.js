import {Fragment, useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Divider,
  FieldError,
  Notice,
  SectionTitle,
} from '../../components';
import {getStockHoldingItems, getStockVariationId} from '../../domain/orders';
import {AddItemSheets} from './AddItemSheets';
import {LineRow} from './LineRow';

function countByVariation(items) {
  const counts = new Map();
  for (const item of items) {
    const variationId = getStockVariationId(item);
    counts.set(variationId, (counts.get(variationId) ?? 0) + item.qty);
  }
  return counts;
}

export function ItemsSection({form: {control}, currency, order, lines}) {
  const {t} = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const items = useWatch({control, name: 'items'});
  const error = useFormState({control, name: 'items'}).errors.items;
  const orderedCounts = countByVariation(items);
  const heldCounts = countByVariation(getStockHoldingItems(order));

  return (
    <>
      <SectionTitle
        title={t('orderForm.items.title')}
        detail={t('orderForm.items.pricedIn', {currency})}
      />
      {lines.fields.some(line => line.isPriceRequested) && (
        <Notice
          icon="swap-horizontal"
          message={t('orderForm.items.repriced', {currency})}
        />
      )}
      <Card padding={0}>
        {lines.fields.map((line, index) => (
          <Fragment key={line.id}>
            <LineRow
              control={control}
              index={index}
              line={line}
              currency={currency}
              orderedCount={orderedCounts.get(getStockVariationId(line))}
              heldCount={heldCounts.get(getStockVariationId(line)) ?? 0}
              onRemove={lines.removeLine}
            />
            <Divider />
          </Fragment>
        ))}
        <Button
          variant="link"
          icon="plus"
          label={t('orderForm.items.add')}
          onPress={() => setIsAdding(true)}
          style={lines.fields.length === 0 && styles.onlyButton}
        />
      </Card>
      <FieldError message={error?.root?.message ?? error?.message} />
      {isAdding && (
        <AddItemSheets
          currency={currency}
          onAdd={lines.addLine}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  onlyButton: {minHeight: 64},
});
