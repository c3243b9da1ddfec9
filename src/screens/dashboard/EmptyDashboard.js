import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Column,
  GradientCard,
  HeadlineAmount,
  Row,
  Text,
} from '../../components';
import {formatMoney} from '../../domain/money';
import {LiveBadge} from './LiveBadge';
import {SetUpChecklist} from './SetUpChecklist';
import {ShopDrawing} from './ShopDrawing';

/** The Dashboard of a business that has no order in any period. */
export const EmptyDashboard = observer(function EmptyDashboard({dashboard}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <GradientCard>
        <Row style={styles.revenue}>
          <Column isFlexible>
            <Text variant="small" color="onGradientMuted">
              {t(`dashboard.currentRevenue.${dashboard.period}`)}
            </Text>
            <HeadlineAmount
              variant="title1"
              text={formatMoney(0, dashboard.currency)}
            />
          </Column>
          {dashboard.isLive && <LiveBadge />}
        </Row>
      </GradientCard>
      <Card gap={14}>
        <Column gap={4} align="center">
          <ShopDrawing />
          <Text role="heading" variant="title2" align="center">
            {t('dashboard.empty.title')}
          </Text>
          <Text
            variant="small"
            color="textMuted"
            align="center"
            style={styles.message}>
            {t('dashboard.empty.message')}
          </Text>
        </Column>
        <Button
          icon="storefront-outline"
          label={t('dashboard.empty.action')}
          onPress={() => navigation.navigate('Sell')}
        />
      </Card>
      <SetUpChecklist />
    </>
  );
});

const styles = StyleSheet.create({
  revenue: {paddingVertical: 5},
  message: {maxWidth: 270},
});
