import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, Row, Text} from '../../../components';
import {listSalesToday} from '../../../domain/channels';
import {formatMoney, formatNumber} from '../../../domain/money';
import {useBusinessStore} from '../../../hooks/stores';

export const SalesToday = observer(function SalesToday({status}) {
  const {t} = useTranslation();
  const sales = listSalesToday(status, useBusinessStore().defaultCurrency);
  const orderCount = sales.reduce((sum, row) => sum + row.orderCount, 0);
  return (
    <Row gap={12} style={styles.figures}>
      <Figure
        label={t('channels.shopee.ordersToday')}
        values={[formatNumber(orderCount)]}
      />
      <Figure
        label={t('channels.shopee.salesToday')}
        values={sales.map(row => formatMoney(row.revenue, row.currency))}
      />
    </Row>
  );
});

function Figure({label, values}) {
  return (
    <Column accessible gap={2} style={styles.figure}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {values.map(value => (
        <Text key={value} variant="title2" isTabular>
          {value}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  figure: {flexGrow: 1, minWidth: '44%'},
});
