import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Column,
  FadeInView,
  IconButton,
  IconTile,
  Text,
  Touchable,
} from '../../components';
import {createThemedStyles, radii} from '../../theme';

const BANNER_DURATION_MS = 8000;
// The banner sits below the header, so that Back and the header's actions stay in reach.
const HEADER_HEIGHT = 52;

export function AlertBanner({banner, onPress, onDismiss}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${banner.title}. ${banner.body}`,
    );
    const timer = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, onDismiss]);

  return (
    <FadeInView style={[styles.banner, {top: top + HEADER_HEIGHT}]}>
      <Touchable
        isScaled={false}
        onPress={() => onPress()}
        style={styles.content}>
        <IconTile icon="bell-ring-outline" />
        <Column isFlexible gap={2}>
          <Text weight="semibold" color="onInverse" numberOfLines={1}>
            {banner.title}
          </Text>
          <Text variant="small" color="onInverse" numberOfLines={2}>
            {banner.body}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="close"
        size={20}
        color="onInverse"
        label={t('settings.alerts.dismiss')}
        onPress={onDismiss}
      />
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  banner: {
    position: 'absolute',
    left: 10,
    right: 10,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: radii.hero,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.toast,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
}));
