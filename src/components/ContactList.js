import {useTranslation} from 'react-i18next';
import {CustomerAvatar} from './CustomerAvatar';
import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';

const DIVIDER_INSET = 66;

/** Customers to choose from. It shows no totals, because staff use it too. */
export function ContactList({customers, onSelect}) {
  const {t} = useTranslation();
  return (
    <RowGroup dividerInset={DIVIDER_INSET}>
      {customers.map(customer => (
        <ListRow
          key={customer.phone}
          aria-label={[customer.name, customer.phone]
            .filter(Boolean)
            .join(', ')}
          left={<CustomerAvatar name={customer.name} />}
          title={customer.name ?? t('common.unnamedCustomer')}
          subtitle={customer.phone}
          onPress={() => onSelect(customer)}
        />
      ))}
    </RowGroup>
  );
}
