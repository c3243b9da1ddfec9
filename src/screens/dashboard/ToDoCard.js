import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Card,
  CardTitle,
  Divider,
  Icon,
  IconTile,
  ListRow,
  Row,
  Text,
  Touchable,
} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';
import {useBusinessStore} from '../../hooks/stores';
import {radii, STATUS_TONES, useTheme} from '../../theme';

// In a narrower window, measured at font scale 1, the four tiles take two rows.
const MIN_SINGLE_ROW_WIDTH = 375;
const STATUS_ICONS = {
  new: 'inbox-arrow-down-outline',
  pending: 'package-variant-closed',
  in_transit: 'truck-outline',
};

/** The counts come from the phone's cache; the unpaid amount is that of the period's `totals`. */
export const ToDoCard = observer(function ToDoCard({totals}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {orders, products, sync} = useBusinessStore();
  return (
    <Card padding={0}>
      <View style={styles.title}>
        <CardTitle title={t('dashboard.toDo.title')} />
      </View>
      <Row gap={6} style={styles.tiles}>
        {Object.entries(STATUS_ICONS).map(([status, icon]) => (
          <ToDoTile
            key={status}
            label={t(`common.statuses.${status}`)}
            count={sync.isLoaded ? orders.openCounts[status] : null}
            icon={icon}
            tone={STATUS_TONES[status]}
            onPress={() => navigation.navigate('Orders', {status})}
          />
        ))}
        <ToDoTile
          label={t('dashboard.toDo.lowStock')}
          count={sync.isLoaded ? products.lowStock.length : null}
          icon="alert-outline"
          tone="red"
          onPress={() => navigation.navigate('Products', {filter: 'low'})}
        />
      </Row>
      {totals.unpaidAmount > 0 && (
        <>
          <Divider />
          <ListRow
            left={<IconTile icon="cash-clock" tone="amber" />}
            title={t('dashboard.toDo.unpaid', {
              amount: formatMoney(totals.unpaidAmount, totals.currency),
            })}
            subtitle={t('dashboard.toDo.unpaidDetail')}
            onPress={() => navigation.navigate('Orders', {isUnpaid: true})}
          />
        </>
      )}
    </Card>
  );
});

/** `count` is null until the cache has its first load. */
function ToDoTile({label, count, icon, tone, onPress}) {
  const {tones} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const countText = count === null ? '–' : formatNumber(count);
  return (
    <Touchable
      aria-label={`${label}, ${countText}`}
      onPress={onPress}
      style={[
        styles.tile,
        isNarrow && styles.halfRowTile,
        {backgroundColor: tones[tone].fill},
      ]}>
      <Row gap={2} justify="space-between">
        <Text variant="title2" color={tone}>
          {countText}
        </Text>
        <Icon name={icon} size={18} color={tone} />
      </Row>
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: 15, paddingTop: 13},
  tiles: {flexWrap: 'wrap', alignItems: 'stretch', padding: 11},
  halfRowTile: {flexBasis: '46%'},
  tile: {
    flexGrow: 1,
    minWidth: 72,
    paddingHorizontal: 9,
    paddingVertical: 8,
    borderRadius: radii.field,
  },
});
