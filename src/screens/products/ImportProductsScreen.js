import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Footnote,
  Header,
  IconTile,
  ListRow,
  OfflineNotice,
  Screen,
} from '../../components';
import {formatNumber} from '../../domain/money';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {ProductImportStore} from '../../models/ProductImportStore';
import {downloadTemplate} from '../../services/api/imports';
import {ImportFooter} from './ImportFooter';
import {ImportCounts, ImportPreview} from './ImportPreview';

export const ImportProductsScreen = observer(function ImportProductsScreen({
  navigation,
}) {
  const {t} = useTranslation();
  const businessStore = useBusinessStore();
  const {documents} = useServices();
  const [store] = useState(() => new ProductImportStore(businessStore));
  const {file, preview, result, progress} = store;
  const picking = useAction(async () => {
    const {status, file: pickedFile} = await documents.pickCsvFile();
    if (status === 'picked') {
      await store.selectFile(pickedFile);
    }
  });
  const header = <Header title={t('products.import.title')} />;

  if (result) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('products.import.viewProducts')}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Products',
                params: {filter: 'all'},
              })
            }
          />
        }>
        <EmptyState
          icon="check"
          tone="green"
          title={t('products.import.doneTitle')}
          message={t('products.import.doneMessage', {name: file.name})}
        />
        <ImportCounts counts={result.counts} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<ImportFooter store={store} onChooseFile={picking.run} />}>
      <OfflineNotice message={t('products.import.offline')} />
      {file && (
        <Card padding={0}>
          <ListRow
            left={<IconTile icon="file-delimited-outline" tone="green" />}
            title={file.name}
            subtitle={
              preview &&
              `${t(`products.import.formats.${preview.format}`)} · ${t(
                'products.import.rowCount',
                {count: preview.rowCount, rows: formatNumber(preview.rowCount)},
              )}`
            }
            right={
              <Button
                variant="link"
                label={t('products.import.change')}
                isDisabled={Boolean(progress)}
                onPress={picking.run}
              />
            }
          />
        </Card>
      )}
      {preview ? <ImportPreview store={store} /> : <Introduction />}
    </Screen>
  );
});

function Introduction() {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const {share} = useServices();
  const template = useAction(async () =>
    share.shareFile(await downloadTemplate(client)),
  );
  return (
    <>
      <Card padding={0}>
        <EmptyState
          icon="tray-arrow-down"
          title={t('products.import.introTitle')}
          message={t('products.import.introMessage')}>
          <Button
            variant="tonal"
            icon="file-download-outline"
            label={t('products.import.template')}
            isLoading={template.isRunning}
            onPress={template.run}
          />
        </EmptyState>
      </Card>
      <Footnote>{t('products.import.limits')}</Footnote>
      <Footnote icon="sync">{t('products.import.updateNote')}</Footnote>
    </>
  );
}
