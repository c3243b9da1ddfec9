import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Button,
  Column,
  Footnote,
  Notice,
  OptionCard,
  ProductPicture,
  ProductSearch,
  Row,
  Sheet,
  Text,
} from '../../../components';
import {hasOptions} from '../../../domain/products';
import {useBusinessStore} from '../../../hooks/stores';
import {useAction} from '../../../hooks/useAction';
import {linkListing} from '../../../services/api/shopee';
import {describeChannelError} from '../describeChannelError';

/** Asks for a product, then for its variation, and calls `onLinked(product)` once the link is saved. */
export const LinkListingSheet = observer(function LinkListingSheet({
  listing,
  onLinked,
  onClose,
}) {
  const {t} = useTranslation();
  const {client, products} = useBusinessStore();
  const [product, setProduct] = useState(null);
  const [variationId, setVariationId] = useState(null);

  function selectProduct(newProduct, variation) {
    Keyboard.dismiss();
    setProduct(newProduct);
    setVariationId(hasOptions(newProduct) ? variation?.id : newProduct.id);
  }

  async function saveLink() {
    await linkListing(client, listing.id, {productId: product.id, variationId});
    onLinked(product);
  }
  const linking = useAction(saveLink, {onError: null});

  return (
    <Sheet
      title={t('channels.listings.sheetTitle')}
      subtitle={[listing.name, listing.variationLabel]
        .filter(Boolean)
        .join(' · ')}
      isScrollable={product !== null}
      onClose={onClose}
      footer={
        product && (
          <>
            {linking.error && (
              <Notice
                tone="red"
                icon="alert-circle-outline"
                message={describeChannelError(linking.error)}
              />
            )}
            <Button
              icon="link-variant"
              label={t('channels.listings.link')}
              isDisabled={!variationId}
              isLoading={linking.isRunning}
              onPress={linking.run}
            />
          </>
        )
      }>
      {product ? (
        <>
          <Row gap={12}>
            <ProductPicture
              productId={product.id}
              name={product.name}
              size={44}
            />
            <Column isFlexible>
              <Text weight="semibold" numberOfLines={2}>
                {product.name}
              </Text>
            </Column>
            <Button
              variant="link"
              label={t('channels.listings.change')}
              onPress={() => setProduct(null)}
            />
          </Row>
          {hasOptions(product) && (
            <VariationOptions
              variations={product.variations}
              selectedId={variationId}
              onSelect={setVariationId}
            />
          )}
          <Footnote>{t('channels.listings.linkNote')}</Footnote>
        </>
      ) : (
        <ProductSearch
          products={products.list}
          getDetail={({sku}) => sku ?? t('channels.listings.noSku')}
          emptyTitle={t('channels.listings.noProductTitle')}
          emptyMessage={t('channels.listings.noProductMessage')}
          onSelect={selectProduct}
        />
      )}
    </Sheet>
  );
});

function VariationOptions({variations, selectedId, onSelect}) {
  const {t} = useTranslation();
  return (
    <Column role="radiogroup" gap={8}>
      <Text variant="small" weight="semibold">
        {t('channels.listings.chooseVariation')}
      </Text>
      {variations.map(({id, label, sku}) => (
        <OptionCard
          key={id}
          title={label}
          subtitle={sku}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Column>
  );
}
