import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {
  AmountRow,
  Card,
  CardTitle,
  Column,
  OrderTotals,
} from '../../components';
import {formatNumber} from '../../domain/money';
import {getItemName} from '../../domain/orders';
import {useBusinessStore} from '../../hooks/stores';
import {formatTime} from '../../i18n/dates';
import {useTheme} from '../../theme';

export const SaleSummary = observer(function SaleSummary({order}) {
  const {business} = useBusinessStore();
  return (
    <Card gap={10}>
      <CardTitle
        title={business.name}
        detail={formatTime(order.createdAt, 'd MMM yyyy, h:mm aaa')}
      />
      <DashedLine />
      <Column gap={6}>
        {order.items.map(item => (
          <AmountRow
            key={item.id}
            variant="small"
            label={`${formatNumber(item.qty)} × ${getItemName(item)}`}
            amount={item.unitPrice * item.qty}
            currency={order.currency}
          />
        ))}
      </Column>
      <DashedLine />
      <OrderTotals
        totals={order}
        currency={order.currency}
        lineVariant="small"
        totalVariant="headline"
      />
    </Card>
  );
});

// iOS does not draw a dashed border on a single side.
function DashedLine() {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden style={styles.line}>
      <Line
        x2="100%"
        stroke={colors.border}
        strokeWidth={2}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  line: {width: '100%', height: 1},
});
