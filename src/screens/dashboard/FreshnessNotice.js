import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {formatDateTime} from '../../i18n/dates';

/** States when stale figures were fetched, and how many of this phone's sales they omit. */
export const FreshnessNotice = observer(function FreshnessNotice({dashboard}) {
  const {t} = useTranslation();
  const {sync} = useBusinessStore();
  const {report, isStale, today, unsyncedSaleCount: count} = dashboard;
  const isDated = isStale && report !== undefined;
  if (!isDated && count === 0) {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon={isDated ? 'history' : 'cloud-upload-outline'}
      title={
        isDated &&
        t('dashboard.lastUpdated', {
          time: formatDateTime(report.fetchedAt, today),
        })
      }
      message={
        count > 0
          ? t('dashboard.unsyncedSales', {count})
          : t(
              sync.isOnline
                ? 'dashboard.pullToRetry'
                : 'dashboard.updatesOnline',
            )
      }
    />
  );
});
