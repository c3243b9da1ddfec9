import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AddPhotoSheet,
  Card,
  CardTitle,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {createThemedStyles, MAX_FONT_SCALE, radii, useTheme} from '../../theme';
import {ProofImage} from './ProofImage';

const PHOTO_SIZE = 76;
const UPLOAD_APPEARANCES = {
  uploaded: {tone: 'green', icon: 'check-circle'},
  pending: {
    tone: 'amber',
    icon: 'clock-outline',
    overlayIcon: 'cloud-upload-outline',
  },
  failed: {tone: 'red', icon: 'alert-circle', overlayIcon: 'refresh'},
};

/** A tile widens with the text size, so that its label fits below it. */
function useTileWidth() {
  const {fontScale} = useWindowDimensions();
  return PHOTO_SIZE * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}

export function ProofsCard({order}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const width = useTileWidth();
  const navigation = useNavigation();
  const {orders} = useBusinessStore();
  const [isAdding, setIsAdding] = useState(false);
  const count = order.proofs.length;

  return (
    <Card gap={10}>
      <CardTitle
        title={t('orderDetail.proofs.title')}
        detail={count > 0 && t('orderDetail.proofs.count', {count})}
      />
      <View style={styles.gallery}>
        {order.proofs.map((proof, index) => (
          <ProofTile
            key={proof.id}
            proof={proof}
            number={index + 1}
            onPress={() =>
              navigation.navigate('ProofViewer', {
                orderId: order.id,
                proofId: proof.id,
              })
            }
          />
        ))}
        <Touchable
          aria-label={t('orderDetail.proofs.add')}
          onPress={() => setIsAdding(true)}
          style={[styles.tile, {width}]}>
          <View style={[styles.photo, styles.addPhoto]}>
            <Icon name="camera-plus-outline" size={26} color="link" />
          </View>
          <Text variant="caption" weight="semibold" color="link" align="center">
            {t('orderDetail.proofs.add')}
          </Text>
        </Touchable>
        {count === 0 && (
          <Text variant="small" color="textMuted" style={styles.hint}>
            {t('orderDetail.proofs.hint')}
          </Text>
        )}
      </View>
      {isAdding && (
        <AddPhotoSheet
          onPick={file => orders.addProof(order.id, file)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}

function ProofTile({proof, number, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const width = useTileWidth();
  const {tones} = useTheme();
  const uploadState = proof.uploadState ?? 'uploaded';
  const {tone, icon, overlayIcon} = UPLOAD_APPEARANCES[uploadState];
  const state = t(`orderDetail.proofs.states.${uploadState}`);
  return (
    <Touchable
      aria-label={t('orderDetail.proofs.photoLabel', {number, state})}
      onPress={onPress}
      style={[styles.tile, {width}]}>
      <View style={styles.photo}>
        <ProofImage
          proof={proof}
          placeholder={
            overlayIcon ? (
              <View />
            ) : (
              <Icon name="image-outline" color="textMuted" />
            )
          }
          style={[StyleSheet.absoluteFill, overlayIcon && styles.faded]}
        />
        {overlayIcon && (
          <View style={[styles.overlay, {backgroundColor: tones[tone].text}]}>
            <Icon name={overlayIcon} size={20} color="surface" />
          </View>
        )}
      </View>
      <Row gap={3} justify="center">
        <Icon name={icon} size={13} color={tone} />
        <Text
          variant="caption"
          weight="semibold"
          color={tone}
          numberOfLines={1}
          style={styles.state}>
          {state}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  gallery: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 12},
  tile: {gap: 6},
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
    overflow: 'hidden',
  },
  addPhoto: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.tonalBackground,
  },
  faded: {opacity: 0.6},
  overlay: {padding: 6, borderRadius: 16},
  state: {flexShrink: 1},
  hint: {flex: 1, alignSelf: 'center', marginBottom: 22, marginLeft: 8},
}));
