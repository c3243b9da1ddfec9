import {useTranslation} from 'react-i18next';
import {Pulse, Row, Text} from '../../components';
import {createThemedStyles, THEMES} from '../../theme';

export function LiveBadge() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={5} style={styles.badge}>
      <Pulse style={styles.dot} />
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
