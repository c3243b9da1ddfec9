import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, CardSegment, Divider, Text} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {isPhotoEntry} from '../../services/sync/entryRequests';
import {CARD_GAP} from '../../theme';
import {EntrySummary} from './EntrySummary';

const TEXT_INSET = 66;

/** Photos have their own queue, which only the order's creation blocks from outside. */
function isBlockedBy(entry, otherEntry) {
  return (
    otherEntry.failure &&
    otherEntry.sequenceNumber < entry.sequenceNumber &&
    (otherEntry.type === 'createOrder' ||
      isPhotoEntry(otherEntry) === isPhotoEntry(entry))
  );
}

export const PendingRow = observer(function PendingRow({
  entry,
  isFirst,
  isLast,
}) {
  const {t} = useTranslation();
  const {entriesByOrderId} = useBusinessStore().sync.outbox;
  const isNarrow = useIsNarrow();
  const isBlocked = entriesByOrderId
    .get(entry.orderId)
    ?.some(otherEntry => isBlockedBy(entry, otherEntry));
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={isLast && styles.last}>
      {!isFirst && <Divider inset={TEXT_INSET} />}
      <EntrySummary
        entry={entry}
        badge={
          !isNarrow && (
            <Badge
              icon="cloud-upload-outline"
              label={t('common.pendingSync')}
            />
          )
        }
        style={styles.summary}
      />
      {isBlocked && (
        <Text variant="small" color="amber" style={styles.blocked}>
          {t('sync.blocked')}
        </Text>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  last: {marginBottom: CARD_GAP},
  summary: {paddingHorizontal: 14, paddingVertical: 12},
  blocked: {
    marginTop: -6,
    paddingLeft: TEXT_INSET,
    paddingRight: 14,
    paddingBottom: 12,
  },
});
