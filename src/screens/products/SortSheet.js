import {useTranslation} from 'react-i18next';
import {Column, OptionCard, Sheet} from '../../components';
import {SORT_ORDERS} from '../../domain/productList';

export function SortSheet({value, onChange, onClose}) {
  const {t} = useTranslation();

  function selectSortOrder(sortOrder) {
    onChange(sortOrder);
    onClose();
  }

  return (
    <Sheet title={t('products.sort.title')} onClose={onClose}>
      <Column role="radiogroup" gap={8}>
        {SORT_ORDERS.map(sortOrder => (
          <OptionCard
            key={sortOrder}
            title={t(`products.sort.${sortOrder}`)}
            isSelected={sortOrder === value}
            onPress={() => selectSortOrder(sortOrder)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
