import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Header, IconButton, Logo} from '../../components';
import {formatMoney} from '../../domain/money';
import {useBusinessStore} from '../../hooks/stores';
import {createThemedStyles} from '../../theme';
import {formatPeriodDates} from './periodLabels';

/** While `isScrolled`, the subtitle repeats the period and its revenue. */
export const DashboardHeader = observer(function DashboardHeader({
  dashboard,
  isScrolled,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {business} = useBusinessStore();
  const totals = dashboard.report?.analytics.totals[0];
  const subtitle =
    isScrolled &&
    totals &&
    `${formatPeriodDates(dashboard)} · ${formatMoney(totals.revenue, totals.currency)}`;
  return (
    <View style={[styles.frame, isScrolled && styles.scrolledFrame]}>
      <Header
        title={business.name}
        subtitle={subtitle}
        left={
          <View style={styles.logo}>
            <Logo size={32} />
          </View>
        }
        right={
          <IconButton
            icon="bell-outline"
            label={t('dashboard.notifications')}
            onPress={() => navigation.navigate('Notifications')}
          />
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  frame: {borderBottomWidth: 1, borderBottomColor: colors.background},
  scrolledFrame: {borderBottomColor: colors.divider},
  logo: {marginLeft: 8},
}));
