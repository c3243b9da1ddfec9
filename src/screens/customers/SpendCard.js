import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Figure, Footnote, Row} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';
import {createThemedStyles} from '../../theme';

/** One row of figures per currency. */
export function SpendCard({customer}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {totals, orderCount} = customer;
  const countedOrderCount = totals.reduce(
    (sum, total) => sum + total.orderCount,
    0,
  );
  return (
    <>
      {totals.length > 0 && (
        <Card padding={14} gap={14}>
          {totals.map((total, index) => (
            <Fragment key={total.currency}>
              {index > 0 && <Divider />}
              <Row gap={12} style={styles.figures}>
                <Figure
                  label={t('customers.detail.orders')}
                  value={formatNumber(total.orderCount)}
                  style={styles.count}
                />
                <Row isFlexible style={styles.amounts}>
                  <Figure
                    label={t('customers.detail.spend')}
                    value={formatMoney(total.spend, total.currency)}
                    style={styles.amount}
                  />
                  <Figure
                    label={t('customers.detail.average')}
                    value={formatMoney(total.averageOrderValue, total.currency)}
                    style={styles.amount}
                  />
                </Row>
              </Row>
            </Fragment>
          ))}
        </Card>
      )}
      {countedOrderCount < orderCount && (
        <Footnote>{t('customers.detail.excluded')}</Footnote>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  figures: {alignItems: 'flex-start'},
  amounts: {flexWrap: 'wrap'},
  count: {minWidth: 48},
  amount: {
    flexGrow: 1,
    paddingLeft: 12,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
}));
