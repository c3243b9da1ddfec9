import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Figure, Row} from '../../../components';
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
        value={formatNumber(orderCount)}
        style={styles.figure}
      />
      <Figure
        label={t('channels.shopee.salesToday')}
        value={sales
          .map(row => formatMoney(row.revenue, row.currency))
          .join('\n')}
        style={styles.figure}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  figures: {
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  figure: {flexGrow: 1, minWidth: '44%'},
});
