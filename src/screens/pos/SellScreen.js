import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {
  Column,
  CustomLineSheet,
  Header,
  IconButton,
  Screen,
  SearchField,
  SyncBanner,
  VariationSheet,
} from '../../components';
import {findByCode, planLine} from '../../domain/products';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {showToast} from '../../hooks/useAction';
import {GUTTER} from '../../theme';
import {CartBar} from './CartBar';
import {HeldCartsButton} from './HeldCartsButton';
import {ProductGrid} from './ProductGrid';

/** Not an observer, so that a change to the cart does not render the grid again. */
export function SellScreen() {
  const {t} = useTranslation();
  const {cart, products} = useBusinessStore();
  const {haptics} = useServices();
  // Never set in a transition: FlashList updates its indexes in a render, and throws if React discards it.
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
      const {variation, line} = planLine(
        product,
        knownVariation,
        cart.currency,
      );
      if (line) {
        addLine(line);
      } else {
        setVariationRequest({product, initialVariation: variation});
      }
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

  // A Bluetooth scanner types a code and presses Enter, so a match keeps the focus for the next code.
  function handleSearchSubmit(code) {
    const match = findByCode(products.sellable, code);
    if (match) {
      setQuery('');
      addProduct(match.product, match.variation);
    } else {
      Keyboard.dismiss();
    }
  }

  const openCustomLine = useCallback(() => setIsAddingCustomLine(true), []);

  return (
    <Screen
      isScrollable={false}
      header={<SellHeader onAddCustomLine={openCustomLine} />}>
      <Column gap={12} style={styles.controls}>
        <SyncBanner />
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('pos.sell.search')}
          onScan={handleScan}
          submitBehavior="submit"
          onSubmit={handleSearchSubmit}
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

const SellHeader = memo(function SellHeader({onAddCustomLine}) {
  const {t} = useTranslation();
  return (
    <Header
      title={t('common.tabs.Sell')}
      left={<HeldCartsButton />}
      right={
        <IconButton
          icon="playlist-plus"
          label={t('pos.customLine.title')}
          onPress={onAddCustomLine}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 6},
});
