import {observer} from 'mobx-react-lite';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useCustomerSuggestions} from '../hooks/useCustomerSuggestions';
import {CARD_GAP} from '../theme';
import {ContactList} from './ContactList';
import {Footnote} from './Notice';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {ListSkeleton} from './Skeleton';
import {EmptyState} from './States';

const MAX_ROW_COUNT = 20;

/** Calls `onSelect` with `{name, phone, address, country}`; `name` and `address` may be null. The caller closes it. */
export const CustomerPickerSheet = observer(function CustomerPickerSheet({
  onSelect,
  onClose,
}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const searchRef = useRef(null);
  const {customers, isLoading, error} = useCustomerSuggestions(
    query,
    MAX_ROW_COUNT,
  );
  const emptyKey = query.trim() ? 'customers.noMatch' : 'customers.empty';

  return (
    <Sheet
      title={t('customers.picker.title')}
      isScrollable={false}
      onOpened={() => searchRef.current?.focus()}
      onClose={onClose}>
      <SearchField
        ref={searchRef}
        value={query}
        onChangeText={setQuery}
        placeholder={t('customers.search')}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}>
        {customers.length > 0 ? (
          <ContactList customers={customers} onSelect={onSelect} />
        ) : isLoading ? (
          <ListSkeleton rowCount={3} />
        ) : (
          <EmptyState
            icon="account-search-outline"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        )}
        {error && (
          <Footnote icon="cloud-off-outline">
            {t('customers.picker.savedOnly')}
          </Footnote>
        )}
      </ScrollView>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  results: {gap: CARD_GAP, paddingBottom: CARD_GAP},
});
