import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Icon, ListRow} from '../../../components';
import {useTheme} from '../../../theme';

function describeImport(productImport, t) {
  if (!productImport) {
    return t('channels.shopee.import.hint');
  }
  const {status, createdCount, matchedCount, skippedCount} = productImport;
  const counts = {createdCount, matchedCount};
  return [
    t(`channels.shopee.import.${status}`, counts),
    skippedCount > 0 &&
      t('channels.shopee.import.skipped', {count: skippedCount}),
    productImport.errorCode && t(`channels.errors.${productImport.errorCode}`),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Starts the product import with `action`, and shows its progress or its last outcome. */
export function ProductImportRow({productImport, action}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isRunning = productImport?.status === 'running';
  return (
    <ListRow
      aria-live="polite"
      left={
        <Icon
          name="tray-arrow-down"
          color={productImport?.status === 'failed' ? 'danger' : 'text'}
        />
      }
      title={t(
        isRunning
          ? 'channels.shopee.import.runningTitle'
          : 'channels.shopee.import.title',
      )}
      subtitle={describeImport(productImport, t)}
      right={
        isRunning ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : null
      }
      onPress={isRunning ? undefined : action.run}
    />
  );
}
