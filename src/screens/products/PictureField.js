import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {
  Button,
  Column,
  IconButton,
  IconTile,
  Notice,
  OpenSettingsButton,
  ProductPicture,
  Row,
  Text,
} from '../../components';
import {useServices} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {radii} from '../../theme';

const PICTURE_SIZE = 84;
const SOURCE_ICONS = {camera: 'camera-outline', library: 'image-outline'};

/** `value` is a picked file, null for no picture, or undefined for the saved one of `product`. */
export function PictureField({product, value, onChange}) {
  const {t} = useTranslation();
  const {photos} = useServices();
  const [deniedSource, setDeniedSource] = useState(null);
  const picking = useAction(async source => {
    const {status, file} = await photos.pickPhoto(source);
    setDeniedSource(status === 'denied' ? source : null);
    if (status === 'picked') {
      onChange(file);
    }
  });
  const hasSavedPicture = Boolean(product?.imageUrl);
  const isSavedPictureShown = hasSavedPicture && value === undefined;

  return (
    <>
      <Row gap={12} style={styles.field}>
        <View>
          {value && (
            <Image
              aria-hidden
              source={{uri: value.uri}}
              style={styles.picture}
            />
          )}
          {isSavedPictureShown && (
            <ProductPicture
              productId={product.id}
              name={product.name}
              size={PICTURE_SIZE}
            />
          )}
          {!value && !isSavedPictureShown && (
            <IconTile icon="image-outline" tone="grey" size={PICTURE_SIZE} />
          )}
        </View>
        <Column isFlexible gap={8}>
          <Row>
            <Text weight="semibold" style={styles.title}>
              {t('products.picture.title')}
            </Text>
            {(value || isSavedPictureShown) && (
              <IconButton
                icon="image-remove-outline"
                size={22}
                color="textMuted"
                label={t('products.picture.remove')}
                onPress={() => onChange(hasSavedPicture ? null : undefined)}
                style={styles.removeButton}
              />
            )}
          </Row>
          <Row style={styles.buttons}>
            {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
              <Button
                key={source}
                variant="tonal"
                isCompact
                icon={icon}
                label={t(`products.picture.${source}`)}
                onPress={() => picking.run(source)}
                style={styles.button}
              />
            ))}
          </Row>
        </Column>
      </Row>
      {deniedSource && (
        <Notice
          tone="amber"
          icon="camera-off-outline"
          message={t(`products.picture.denied.${deniedSource}`)}>
          <OpenSettingsButton variant="outline" isCompact />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {marginBottom: 4},
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.card,
  },
  title: {flex: 1},
  removeButton: {marginTop: -16, marginBottom: -8, marginRight: -8},
  buttons: {flexWrap: 'wrap'},
  button: {flexGrow: 1},
});
