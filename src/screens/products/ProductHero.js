import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  Column,
  MediaImage,
  ProductPicture,
  Row,
  Text,
} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';
import {getPriceRange, hasOptions} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';
import {radii} from '../../theme';

const PICTURE_HEIGHT = 168;
const BACKDROP_SCALE = 40;

/** Returns `RM25.00`, or `RM25.00–27.00` if the variations' prices differ. */
function formatPriceRange(product) {
  const {min, max} = getPriceRange(product);
  const minText = formatMoney(min, product.currency);
  const maxDigits = formatMoney(max, product.currency).replace(/^\D+/, '');
  return min === max ? minText : `${minText}–${maxDigits}`;
}

export const ProductHero = observer(function ProductHero({product}) {
  const {t} = useTranslation();
  const stock = useBusinessStore().products.getTotalStock(product);
  const details = [
    product.sku ?? t('products.noSku'),
    hasOptions(product) &&
      stock !== null &&
      t('common.stock.inStock', {stock: formatNumber(stock)}),
  ];
  return (
    <Card padding={5}>
      <Column style={styles.frame}>
        {/* An enlarged corner extends the picture's background, so the picture needs no cropping. */}
        <MediaImage
          aria-hidden
          url={product.thumbnailUrl}
          resizeMode="stretch"
          style={styles.backdrop}
        />
        <MediaImage
          aria-hidden
          url={product.imageUrl}
          resizeMode="contain"
          style={styles.picture}
          placeholder={
            <ProductPicture
              productId={product.id}
              name={product.name}
              size={PICTURE_HEIGHT}
              style={styles.picture}
            />
          }
        />
      </Column>
      <Column gap={2} style={styles.texts}>
        <Row justify="space-between" style={styles.titleLine}>
          <Text role="heading" variant="title2" style={styles.name}>
            {product.name}
          </Text>
          <Text variant="headline" style={styles.name}>
            {formatPriceRange(product)}
          </Text>
        </Row>
        <Text variant="small" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  frame: {borderRadius: radii.field, overflow: 'hidden'},
  backdrop: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
    transform: [{scale: BACKDROP_SCALE}],
  },
  picture: {width: '100%', height: PICTURE_HEIGHT, borderRadius: 0},
  texts: {padding: 11},
  titleLine: {flexWrap: 'wrap', rowGap: 2},
  name: {flexShrink: 1},
});
