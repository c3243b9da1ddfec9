import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pulse, Row, Text} from '../../components';
import {createThemedStyles, THEMES} from '../../theme';

export function LiveBadge() {
  const {t} = useTranslation();
  const styles = useStyles();
  // The Dashboard stays mounted behind other screens, where a loop would only use battery.
  const Dot = useIsFocused() ? Pulse : View;
  return (
    <Row gap={5} style={styles.badge}>
      <Dot style={styles.dot} />
      <Text variant="caption" weight="semibold" color="onGradient">
        {t('dashboard.live')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  badge: {
    minHeight: 22,
    paddingHorizontal: 8,
    borderRadius: 11,
    backgroundColor: colors.gradientOverlay,
  },
  // The gradient behind the dot is dark in both themes.
  dot: {
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: THEMES.dark.colors.success,
  },
}));
