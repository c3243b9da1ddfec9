import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../../components';
import {SORT_ORDERS} from '../../domain/productList';

export function SortSheet(props) {
  const {t} = useTranslation();
  const options = SORT_ORDERS.map(value => ({
    value,
    label: t(`products.sort.${value}`),
  }));
  return (
    <ChoiceSheet
      title={t('products.sort.title')}
      options={options}
      {...props}
    />
  );
}
