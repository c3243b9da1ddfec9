import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Column, Notice, Pulse, Text} from '../../components';
import {formatNumber} from '../../domain/money';
import {useAction} from '../../hooks/useAction';
import {describeError} from '../../i18n';
import {createThemedStyles} from '../../theme';

/** The next step of the import in `store`: its progress, its failure or its button. */
export const ImportFooter = observer(function ImportFooter({
  store,
  onChooseFile,
}) {
  const {t, i18n} = useTranslation();
  const {file, preview, progress, failure} = store;
  const previewing = useAction(() => store.loadPreview());
  const importing = useAction(() => store.applyImport());
  const chooseButton = (
    <Button
      icon="file-outline"
      label={t(
        file ? 'products.import.chooseAnother' : 'products.import.choose',
      )}
      onPress={onChooseFile}
    />
  );

  if (progress) {
    return <ImportProgress {...progress} />;
  }
  if (failure) {
    const fileErrorKey = `products.import.fileErrors.${failure.error.code}`;
    if (i18n.exists(fileErrorKey)) {
      return (
        <>
          <FailureNotice message={t(fileErrorKey)} />
          {chooseButton}
        </>
      );
    }
    const isImport = failure.step === 'importing';
    return (
      <>
        {isImport && !failure.error.isRefusal ? (
          <FailureNotice
            title={t('products.import.unconfirmedTitle')}
            message={t('products.import.unconfirmedMessage')}
          />
        ) : (
          <FailureNotice message={describeError(failure.error)} />
        )}
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={isImport ? importing.run : previewing.run}
        />
      </>
    );
  }
  if (!preview || preview.errorCount > 0 || store.changedProductCount === 0) {
    return chooseButton;
  }
  return (
    <Button
      label={t('products.import.submit', {
        count: store.changedProductCount,
        products: formatNumber(store.changedProductCount),
      })}
      onPress={importing.run}
    />
  );
});

function FailureNotice(props) {
  return <Notice tone="red" icon="alert-circle-outline" {...props} />;
}

/** The upload has a measured fraction. The server's work has none, so the full bar pulses. */
function ImportProgress({step, uploadedFraction}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const percent = Math.floor(uploadedFraction * 100);
  const isUploading = percent < 100;
  const label = t(
    `products.import.progress.${isUploading ? 'uploading' : step}`,
    {percent},
  );
  const Fill = isUploading ? View : Pulse;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      gap={8}
      style={styles.progress}>
      <Text weight="semibold">{label}</Text>
      <View style={styles.track}>
        <Fill style={[styles.fill, {width: `${percent}%`}]} />
      </View>
      {step === 'importing' && (
        <Text variant="small" color="textMuted">
          {t('products.import.allOrNothing')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  progress: {justifyContent: 'center', minHeight: 52},
  track: {borderRadius: 4, backgroundColor: colors.skeleton},
  fill: {height: 8, borderRadius: 4, backgroundColor: colors.accent},
}));
