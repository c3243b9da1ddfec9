import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Gradient, Icon, Text, Touchable} from '../../components';
import {radii} from '../../theme';

const SHORTCUTS = [
  {
    routeName: 'Customers',
    icon: 'account-multiple',
    colors: ['#0E9459', '#22BF7E'],
  },
  {
    routeName: 'DailySummary',
    icon: 'cash-register',
    colors: ['#0062D6', '#2F93FF'],
  },
  {routeName: 'Channels', icon: 'link-variant', colors: ['#E5531A', '#FB8A4A']},
  {
    routeName: 'Staff',
    icon: 'badge-account-horizontal',
    colors: ['#5B3FC4', '#8B70F0'],
  },
  {routeName: 'PaymentQr', icon: 'qrcode', colors: ['#CC1F5E', '#EE5A9B']},
  {routeName: 'SyncQueue', icon: 'cloud-sync', colors: ['#0B8496', '#22B5C9']},
];

export function ShortcutGrid() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card padding={6} style={styles.grid}>
      {SHORTCUTS.map(({routeName, icon, colors}) => (
        <Touchable
          key={routeName}
          aria-label={t(`settings.menu.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={styles.cell}>
          <View style={styles.tile}>
            <Gradient colors={colors} direction="upRight" />
            <Icon name={icon} size={24} color="onGradient" />
          </View>
          <Text variant="small" weight="semibold" align="center">
            {t(`settings.menu.${routeName}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {
    alignItems: 'center',
    gap: 8,
    width: '33.33%',
    minHeight: 98,
    paddingHorizontal: 2,
    paddingVertical: 12,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
