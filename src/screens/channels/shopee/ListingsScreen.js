import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CardSegment,
  Divider,
  EmptyState,
  Footnote,
  Header,
  Initials,
  ListRow,
  PageFooter,
  ResourceView,
  Screen,
  useRefreshControl,
} from '../../../components';
import {useBusinessStore} from '../../../hooks/stores';
import {showToast} from '../../../hooks/useAction';
import {listUnmatchedListings} from '../../../services/api/shopee';
import {CARD_GAP, GUTTER} from '../../../theme';
import {usePagedResource} from '../../../hooks/usePagedResource';
import {LinkListingSheet} from './LinkListingSheet';

export const ListingsScreen = observer(function ListingsScreen() {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const resource = usePagedResource(
    useCallback(cursor => listUnmatchedListings(client, cursor), [client]),
  );
  const refreshControl = useRefreshControl(() => resource.load());
  const [selectedListing, setSelectedListing] = useState(null);
  const listings = resource.data?.items ?? [];

  function handleLinked(product) {
    const {data} = resource;
    const items = data.items.filter(({id}) => id !== selectedListing.id);
    resource.setData({...data, items});
    resource.load();
    setSelectedListing(null);
    showToast(t('channels.listings.linked', {name: product.name}));
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('channels.listings.title')} />}>
      <FlashList
        data={listings}
        keyExtractor={listing => listing.id}
        renderItem={({item, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === listings.length - 1}>
            {index > 0 && <Divider inset={66} />}
            <ListingRow listing={item} onSelect={setSelectedListing} />
          </CardSegment>
        )}
        onEndReached={() => resource.loadMore()}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <ResourceView resource={resource}>
            {({items}) =>
              items.length > 0 ? (
                <Footnote>{t('channels.listings.note')}</Footnote>
              ) : (
                <EmptyState
                  icon="check"
                  tone="green"
                  title={t('channels.listings.emptyTitle')}
                  message={t('channels.listings.emptyMessage')}
                />
              )
            }
          </ResourceView>
        }
        ListFooterComponent={<PageFooter resource={resource} />}
      />
      {selectedListing && (
        <LinkListingSheet
          listing={selectedListing}
          onLinked={handleLinked}
          onClose={() => setSelectedListing(null)}
        />
      )}
    </Screen>
  );
});

function ListingRow({listing, onSelect}) {
  const {t} = useTranslation();
  const {name, variationLabel, sku, lineCount} = listing;
  const details = [
    variationLabel,
    sku ?? t('channels.listings.noSku'),
    lineCount > 0 && t('common.orderCount', {count: lineCount}),
  ];
  return (
    <ListRow
      left={<Initials name={name} isRound={false} />}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => onSelect(listing)}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER},
  header: {paddingTop: 4, paddingBottom: CARD_GAP},
});
