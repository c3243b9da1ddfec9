import {useCallback, useMemo} from 'react';
import {listContacts, mergeContacts, searchContacts} from '../domain/customers';
import {formatPhone} from '../domain/phoneNumbers';
import {suggestCustomers} from '../services/api/customers';
import {useBusinessStore} from './stores';
import {useDebouncedQuery} from './useDebouncedQuery';
import {useRemoteResource} from './useRemoteResource';

/**
 * Returns at most `limit` `{name, phone, address, country}` that match `query`, for an `observer`
 * component: at once from the cached orders, then also from the server.
 */
export function useCustomerSuggestions(query, limit) {
  const orders = useBusinessStore().orders.list;
  const cachedContacts = useMemo(() => listContacts(orders), [orders]);
  const debouncedQuery = useDebouncedQuery(query);
  const {data, error} = useRemoteResource(
    useCallback(
      client => suggestCustomers(client, {q: debouncedQuery}),
      [debouncedQuery],
    ),
  );

  const contacts = mergeContacts([...cachedContacts, ...(data?.items ?? [])]);
  const customers = searchContacts(contacts, query)
    .slice(0, limit)
    .map(({phoneE164, ...contact}) => ({
      ...contact,
      phone: formatPhone(phoneE164),
    }));
  const isLoading = !error && (!data || debouncedQuery !== query.trim());
  return {customers, isLoading, error};
}
