import {observer} from 'mobx-react-lite';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Badge,
  Card,
  Column,
  Figure,
  Footnote,
  Icon,
  ListRow,
  Notice,
  OptionCard,
  Row,
  RowGroup,
  SectionTitle,
  SwitchRow,
  Text,
} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';

const ACTION_TONES = {new: 'green', updated: 'blue', unchanged: 'grey'};

export const ImportPreview = observer(function ImportPreview({store}) {
  const {t} = useTranslation();
  const {preview, options, stockChangeCount} = store;
  const isBusy = Boolean(store.progress);
  const storePicker = preview.stores.length > 1 && (
    <>
      <SectionTitle title={t('products.import.storeTitle')} />
      <Column role="radiogroup" gap={8}>
        {preview.stores.map(name => (
          <OptionCard
            key={name}
            title={name}
            isSelected={name === options.store}
            onPress={() => !isBusy && store.changeOptions({store: name})}
          />
        ))}
      </Column>
    </>
  );

  if (preview.errors.some(({code}) => code === 'store_required')) {
    return (
      <>
        <Notice message={t('products.import.problems.store_required')} />
        {storePicker}
      </>
    );
  }
  if (preview.errorCount > 0) {
    return (
      <>
        {storePicker}
        <Notice
          tone="red"
          icon="alert-circle-outline"
          title={t('products.import.errorsTitle', {
            count: preview.errorCount,
            problems: formatNumber(preview.errorCount),
          })}
          message={t('products.import.errorsMessage')}
        />
        <PartialList
          title={t('products.import.errors')}
          items={preview.errors}
          totalCount={preview.errorCount}
          renderItem={problem => <ProblemRow problem={problem} tone="red" />}
        />
      </>
    );
  }
  return (
    <>
      {storePicker}
      {store.changedProductCount === 0 && (
        <Notice
          tone="green"
          icon="check-circle-outline"
          message={t('products.import.upToDate')}
        />
      )}
      <ImportCounts counts={preview.counts} />
      {stockChangeCount > 0 && (
        <Card padding={0}>
          <SwitchRow
            title={t('products.import.updateStock')}
            subtitle={t('products.import.updateStockHint', {
              count: stockChangeCount,
              levels: formatNumber(stockChangeCount),
            })}
            isOn={options.updateStock}
            isDisabled={isBusy}
            onChange={updateStock => store.changeOptions({updateStock})}
          />
        </Card>
      )}
      <PartialList
        title={t('products.import.warnings')}
        items={preview.warnings}
        totalCount={preview.warningCount}
        renderItem={problem => <ProblemRow problem={problem} tone="amber" />}
      />
      <PartialList
        title={t('products.import.sample')}
        items={preview.sampleRows}
        totalCount={preview.rowCount}
        renderItem={row => <SampleRow row={row} />}
      />
      {preview.ignoredColumns.length > 0 && (
        <Footnote>
          {t('products.import.ignoredColumns', {
            columns: preview.ignoredColumns.join(', '),
          })}
        </Footnote>
      )}
    </>
  );
});

export function ImportCounts({counts}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle title={t('products.import.products')} />
      <Card>
        <Row style={styles.counts}>
          {Object.keys(ACTION_TONES).map(action => (
            <Figure
              key={action}
              isFlexible
              label={t(`products.import.actions.${action}`)}
              value={formatNumber(counts.products[action])}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}

/** A card of `items`, which are the first of `totalCount`. It renders nothing without items. */
function PartialList({title, items, totalCount, renderItem}) {
  const {t} = useTranslation();
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={title}
        detail={
          totalCount > items.length &&
          t('products.import.firstOf', {
            shown: items.length,
            total: formatNumber(totalCount),
          })
        }
      />
      <RowGroup dividerInset={14}>
        {items.map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
    </>
  );
}

function ProblemRow({problem: {code, row, column, parameters}, tone}) {
  const {t} = useTranslation();
  return (
    <ListRow
      accessible
      left={<Icon name="alert-circle-outline" color={tone} />}
      title={[t('products.import.row', {row}), column]
        .filter(Boolean)
        .join(' · ')}
      subtitle={t(`products.import.problems.${code}`, {replace: parameters})}
    />
  );
}

function SampleRow({row}) {
  const {t} = useTranslation();
  const details = [
    row.sku,
    row.stock === null
      ? t('common.stock.untracked')
      : t('common.stock.inStock', {stock: formatNumber(row.stock)}),
    !row.active && t('products.hidden'),
  ];
  return (
    <ListRow
      accessible
      title={[row.name, row.variationLabel].filter(Boolean).join(' · ')}
      subtitle={details.filter(Boolean).join(' · ')}
      right={
        <Column gap={2} align="flex-end">
          <Text weight="semibold" isTabular>
            {formatMoney(row.price, row.currency)}
          </Text>
          <Badge
            tone={ACTION_TONES[row.action]}
            label={t(`products.import.actions.${row.action}`)}
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  counts: {alignItems: 'flex-end'},
});
