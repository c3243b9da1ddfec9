import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useBusinessStore} from '../hooks/stores';
import {useIsStableFor} from '../hooks/useIsStableFor';
import {SLOW_SYNC_MS} from '../models/SyncStore';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Shows while the phone is offline or changes are stuck, and opens the Sync queue. */
export const SyncBanner = observer(function SyncBanner({style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {isOnline, pendingEntries, failedEntries, conflictEntries} =
    useBusinessStore().sync;
  const isSlow = useIsStableFor(pendingEntries[0]?.id, SLOW_SYNC_MS);
  const needsAttention = failedEntries.length + conflictEntries.length > 0;
  if (isOnline && !isSlow && !needsAttention) {
    return null;
  }

  const onlineState = needsAttention ? 'attention' : 'sending';
  const state = isOnline ? onlineState : 'offline';
  const counts = Object.entries({
    pending: pendingEntries,
    failed: failedEntries,
    conflict: conflictEntries,
  })
    .filter(([, entries]) => entries.length > 0)
    .map(([name, entries]) =>
      t(`common.syncBanner.${name}`, {count: entries.length}),
    );
  return (
    <Touchable
      onPress={() => navigation.navigate('SyncQueue')}
      style={[styles.banner, style]}>
      <Icon name={STATE_ICONS[state]} size={20} color="bannerHighlight" />
      <Text weight="semibold" color="onBanner" style={styles.title}>
        {t(`common.syncBanner.${state}`)}
      </Text>
      <Text
        variant="small"
        weight="semibold"
        color="bannerHighlight"
        align="right"
        style={styles.counts}>
        {counts.join(' · ')}
      </Text>
      <Icon name="chevron-right" size={18} color="onBanner" />
    </Touchable>
  );
});

const STATE_ICONS = {
  offline: 'cloud-off-outline',
  sending: 'cloud-upload-outline',
  attention: 'alert-circle',
};

const useStyles = createThemedStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 4,
    borderRadius: radii.field,
    backgroundColor: colors.banner,
  },
  title: {flexGrow: 1, flexShrink: 1},
  counts: {flexShrink: 1},
}));
