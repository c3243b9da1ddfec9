import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, Icon, MediaImage, Text} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {createThemedStyles, radii} from '../../theme';

/** The business's QR picture, uncropped and on white in both themes so that it scans. */
export const PaymentQrImage = observer(function PaymentQrImage({isCompact}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {business, sync} = useBusinessStore();
  return (
    <View style={[styles.frame, isCompact && styles.compactFrame]}>
      <MediaImage
        accessible
        role="img"
        aria-label={t('pos.qr.picture', {name: business.name})}
        url={business.paymentQrUrl}
        resizeMode="contain"
        style={styles.image}
        placeholder={
          <Column gap={8} align="center" style={styles.placeholder}>
            <Icon
              name={sync.isOnline ? 'qrcode' : 'cloud-off-outline'}
              size={40}
              color="textMuted"
            />
            <Text variant="small" color="textMuted" align="center">
              {t(sync.isOnline ? 'pos.qr.downloading' : 'pos.qr.notDownloaded')}
            </Text>
          </Column>
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    aspectRatio: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.onButton,
    overflow: 'hidden',
  },
  compactFrame: {maxWidth: 260},
  image: {flex: 1, margin: 8},
  placeholder: {
    flex: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.inputBackground,
  },
}));
