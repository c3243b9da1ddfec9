import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardTitle, Icon, Row, Text, Touchable} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {useRemoteResource} from '../../hooks/useRemoteResource';
import {getShopeeStatus} from '../../services/api/shopee';
import {getWebsiteChannel} from '../../services/api/website';
import {createThemedStyles, MIN_TOUCH_SIZE} from '../../theme';

async function fetchHasConnectedChannel(client) {
  const [website, shopee] = await Promise.all([
    getWebsiteChannel(client),
    getShopeeStatus(client),
  ]);
  return (
    shopee.state === 'connected' ||
    website.connections.some(connection => connection.connectedAt)
  );
}

export const SetUpChecklist = observer(function SetUpChecklist() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {products} = useBusinessStore();
  const hasChannel = useRemoteResource(fetchHasConnectedChannel).data;
  const steps = [
    {name: 'business', isDone: true},
    {name: 'product', isDone: products.hasProducts, route: 'ProductForm'},
    {name: 'channel', isDone: hasChannel, route: 'Channels'},
  ];
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <Card padding={15} style={styles.card}>
      <CardTitle
        title={t('dashboard.setUp.title')}
        detail={
          <Row gap={3}>
            {steps.map(({name}, index) => (
              <View
                key={name}
                style={[
                  styles.segment,
                  index < doneCount && styles.doneSegment,
                ]}
              />
            ))}
            <Text variant="small" color="textMuted" style={styles.progress}>
              {t('dashboard.setUp.progress', {
                doneCount,
                stepCount: steps.length,
              })}
            </Text>
          </Row>
        }
      />
      <View style={styles.steps}>
        {steps.map(step => (
          <SetUpStep key={step.name} {...step} />
        ))}
      </View>
    </Card>
  );
});

function SetUpStep({name, isDone, route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const label = t(`dashboard.setUp.steps.${name}`);
  if (isDone) {
    return (
      <View
        accessible
        aria-label={t('dashboard.setUp.doneStep', {step: label})}
        style={styles.step}>
        <Icon name="check-circle" color="success" />
        <Text color="textMuted" style={styles.label}>
          {label}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      isScaled={false}
      aria-label={label}
      onPress={() => navigation.navigate(route)}
      style={styles.step}>
      <Icon name="circle-outline" color="controlBorder" />
      <Text style={styles.label}>{label}</Text>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {paddingTop: 13, paddingBottom: 3},
  segment: {
    width: 21,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.divider,
  },
  doneSegment: {backgroundColor: colors.accent},
  progress: {marginLeft: 8},
  steps: {marginTop: 4},
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: {flex: 1},
}));
