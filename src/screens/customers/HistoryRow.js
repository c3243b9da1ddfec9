import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  Row,
  SourceTile,
  StatusBadge,
  Text,
  Touchable,
} from '../../components';
import {formatMoney} from '../../domain/money';
import {getOrderLabel} from '../../domain/orders';
import {getLocalDate} from '../../domain/time';
import {useToday} from '../../hooks/stores';
import {formatShortDate} from '../../i18n/dates';

export function HistoryRow({order, onPress}) {
  const {t} = useTranslation();
  const today = useToday();
  const date = getLocalDate(order.createdAt);
  const day = date === today ? t('common.today') : formatShortDate(date, today);
  const source = t(`common.sources.${order.source}`);
  const total = formatMoney(order.total, order.currency);
  const status = t(`common.statuses.${order.status}`);
  return (
    <Touchable
      aria-label={[getOrderLabel(order), day, source, total, status].join(', ')}
      isScaled={false}
      onPress={() => onPress()}>
      <Row gap={12} style={styles.row}>
        <SourceTile source={order.source} />
        <Column isFlexible gap={3}>
          <Text weight="semibold" numberOfLines={1}>
            {getOrderLabel(order)}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {day} · {source}
          </Text>
        </Column>
        <Column gap={2} align="flex-end">
          <Text weight="semibold" isTabular>
            {total}
          </Text>
          <StatusBadge status={order.status} />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 64, paddingHorizontal: 12, paddingVertical: 10},
});
