import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, IconTile, Row, Text, Touchable} from '../../components';
import {useBusinessStore, useToday} from '../../hooks/stores';
import {formatRecentTime} from '../../i18n/dates';
import {getEntryAmount, getEntryAppearance, getEntryTitle} from './entryTexts';

/** What an entry changes, for whom and when. It opens the order. `tone` overrides the entry's own. */
export const EntrySummary = observer(function EntrySummary({
  entry,
  tone,
  badge,
  style,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {createdAt, orderId, payload} = entry;
  const order = useBusinessStore().orders.get(orderId);
  const appearance = getEntryAppearance(entry);
  const amount = getEntryAmount(entry, order);
  const details = [
    order?.customerName,
    formatRecentTime(createdAt, today),
    payload.paymentMethod &&
      t(`common.paymentMethods.${payload.paymentMethod}`),
  ];

  return (
    <Touchable
      isScaled={false}
      onPress={() => navigation.navigate('OrderDetail', {orderId})}
      style={[styles.summary, style]}>
      <IconTile icon={appearance.icon} tone={tone ?? appearance.tone} />
      <Row isFlexible gap={4} justify="flex-end" style={styles.wrapping}>
        <Column gap={2} style={styles.texts}>
          <Text weight="semibold">{getEntryTitle(entry, order)}</Text>
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Column gap={3} align="flex-end">
          {amount && (
            <Text weight="semibold" isTabular>
              {amount}
            </Text>
          )}
          {badge}
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44},
  wrapping: {flexWrap: 'wrap', columnGap: 8},
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
});
