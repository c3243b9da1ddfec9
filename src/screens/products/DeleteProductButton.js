import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, IconButton, ProductPicture} from '../../components';
import {hasOptions} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {createThemedStyles} from '../../theme';

export function DeleteProductButton({product, onDeleted}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {products} = useBusinessStore();
  const confirm = useConfirm();
  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      artwork: <DeletionArtwork product={product} />,
      title: t('products.delete.title', {name: product.name}),
      message: hasOptions(product)
        ? t('products.delete.variationsMessage', {
            count: product.variations.length,
          })
        : t('products.delete.message'),
      confirmLabel: t('products.delete.confirm'),
      cancelLabel: t('products.delete.cancel'),
    });
    if (isConfirmed) {
      await products.deleteProduct(product.id);
      onDeleted();
      navigation.popToTop();
      showToast(t('products.delete.done'));
    }
  });

  return (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={t('common.delete')}
      isDisabled={deletion.isRunning}
      onPress={deletion.run}
    />
  );
}

function DeletionArtwork({product}) {
  const styles = useStyles();
  return (
    <View>
      <ProductPicture productId={product.id} name={product.name} size={76} />
      <View style={styles.mark}>
        <Icon name="trash-can-outline" size={18} color="onDanger" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  mark: {
    position: 'absolute',
    right: -10,
    bottom: -8,
    padding: 6,
    borderRadius: 18,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
