import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, ListRow} from '../../components';
import {CustomerAvatar} from './CustomerAvatar';

const DIVIDER_INSET = 66;

/** Customers to choose from. It shows no totals, because staff use it too. */
export function ContactList({customers, onSelect}) {
  const {t} = useTranslation();
  return (
    <Card padding={0}>
      {customers.map((customer, index) => (
        <Fragment key={customer.phone}>
          {index > 0 && <Divider inset={DIVIDER_INSET} />}
          <ListRow
            aria-label={[customer.name, customer.phone]
              .filter(Boolean)
              .join(', ')}
            left={<CustomerAvatar name={customer.name} />}
            title={customer.name ?? t('common.unnamedCustomer')}
            subtitle={customer.phone}
            onPress={() => onSelect(customer)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
