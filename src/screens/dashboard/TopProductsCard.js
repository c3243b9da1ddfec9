import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  CardTitle,
  Column,
  ProductPicture,
  Text,
  Touchable,
} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';
import {createThemedStyles} from '../../theme';

const AMOUNT_CHARACTER_WIDTH = 7.5;
const MIN_FIGURES_WIDTH = 66;

export function TopProductsCard({analytics: {topProducts, currency}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  if (topProducts.length === 0) {
    return null;
  }
  // One width for every row's figures gives the bars one scale.
  const minWidth = Math.max(
    MIN_FIGURES_WIDTH,
    ...topProducts.map(
      ({revenue}) =>
        formatMoney(revenue, currency).length * AMOUNT_CHARACTER_WIDTH,
    ),
  );
  return (
    <Card padding={15} style={styles.card}>
      <CardTitle
        title={t('dashboard.topProducts.title')}
        detail={t('dashboard.topProducts.detail')}
      />
      <View style={styles.rows}>
        {topProducts.map(({productId, name, unitCount, revenue}, index) => (
          <Touchable
            key={productId}
            isScaled={false}
            onPress={() => navigation.navigate('ProductDetail', {productId})}
            style={styles.row}>
            <Text variant="small" color="textMuted" isTabular>
              {index + 1}
            </Text>
            <ProductPicture productId={productId} name={name} size={40} />
            <Column isFlexible gap={7}>
              <Text weight="semibold" numberOfLines={2}>
                {name}
              </Text>
              <View style={styles.track}>
                <View
                  style={[
                    styles.fill,
                    {width: `${(unitCount / topProducts[0].unitCount) * 100}%`},
                  ]}
                />
              </View>
            </Column>
            <Column align="flex-end" gap={2} style={{minWidth}}>
              <Text weight="semibold" isTabular>
                {t('dashboard.topProducts.sold', {
                  unitCount: formatNumber(unitCount),
                })}
              </Text>
              <Text variant="caption" color="textMuted" isTabular>
                {formatMoney(revenue, currency)}
              </Text>
            </Column>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {paddingTop: 13, paddingBottom: 7},
  rows: {marginTop: 5},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 4,
  },
  track: {height: 4, borderRadius: 2, backgroundColor: colors.divider},
  fill: {height: 4, borderRadius: 2, backgroundColor: colors.accent},
}));
