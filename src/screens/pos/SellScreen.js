import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  Header,
  IconButton,
  Screen,
  SearchField,
  SyncBanner,
} from '../../components';
import {
  describeLine,
  findByCode,
  getVariationPrice,
  hasOptions,
} from '../../domain/products';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {showToast} from '../../hooks/useAction';
import {GUTTER} from '../../theme';
import {CartBar} from './CartBar';
import {CustomLineSheet} from './CustomLineSheet';
import {HeldCartsButton} from './HeldCartsButton';
import {ProductGrid} from './ProductGrid';
import {VariationSheet} from './VariationSheet';

/** Not an observer, so that a change to the cart does not render the grid again. */
export function SellScreen() {
  const {t} = useTranslation();
  const {cart, products} = useBusinessStore();
  const {haptics} = useServices();
  // Never deferred: FlashList updates its indexes during a render, and throws if React discards it.
  const [query, setQuery] = useState('');
  const [variationRequest, setVariationRequest] = useState(null);
  const [isAddingCustomLine, setIsAddingCustomLine] = useState(false);

  const addLine = useCallback(
    line => {
      haptics.trigger('impactLight');
      cart.addLine(line);
    },
    [cart, haptics],
  );

  const addProduct = useCallback(
    (product, knownVariation) => {
      const variation = hasOptions(product)
        ? knownVariation
        : product.variations[0];
      if (!variation || product.currency !== cart.currency) {
        setVariationRequest({product, initialVariation: variation});
        return;
      }
      addLine({
        ...describeLine(product, variation),
        unitPrice: getVariationPrice(product, variation),
        qty: 1,
      });
    },
    [addLine, cart],
  );

  function handleScan(code) {
    const match = findByCode(products.sellable, code);
    if (!match) {
      haptics.trigger('notificationError');
      showToast(t('pos.sell.unknownCode', {code}), {isError: true});
      return;
    }
    addProduct(match.product, match.variation);
  }

  // A Bluetooth scanner types its code into the field and presses Enter.
  function handleSearchSubmit() {
    const match = findByCode(products.sellable, query);
    if (match) {
      setQuery('');
      addProduct(match.product, match.variation);
    }
  }

  const openCustomLine = useCallback(() => setIsAddingCustomLine(true), []);

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('common.tabs.Sell')}
          left={<HeldCartsButton />}
          right={
            <IconButton
              icon="playlist-plus"
              label={t('pos.customLine.title')}
              onPress={openCustomLine}
            />
          }
        />
      }>
      <Column gap={12} style={styles.controls}>
        <SyncBanner />
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('pos.sell.search')}
          onScan={handleScan}
          onSubmitEditing={handleSearchSubmit}
        />
      </Column>
      <ProductGrid
        query={query}
        onSelect={addProduct}
        onAddCustomLine={openCustomLine}
      />
      <CartBar />
      {variationRequest && (
        <VariationSheet
          {...variationRequest}
          currency={cart.currency}
          onAdd={addLine}
          onClose={() => setVariationRequest(null)}
        />
      )}
      {isAddingCustomLine && (
        <CustomLineSheet
          currency={cart.currency}
          onAdd={addLine}
          onClose={() => setIsAddingCustomLine(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 6},
});
