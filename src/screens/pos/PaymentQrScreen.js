import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  Footnote,
  Header,
  Notice,
  OfflineNotice,
  OpenSettingsButton,
  Screen,
} from '../../components';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {PaymentQrImage} from './PaymentQrImage';

export const PaymentQrScreen = observer(function PaymentQrScreen() {
  const {t} = useTranslation();
  const businessStore = useBusinessStore();
  const {photos} = useServices();
  const confirm = useConfirm();
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const hasQr = Boolean(businessStore.business.paymentQrUrl);
  const {isOnline} = businessStore.sync;

  const upload = useAction(
    async () => {
      const {status, file} = await photos.pickPhoto('library', {
        isLossless: true,
      });
      setIsLibraryDenied(status === 'denied');
      if (status === 'picked') {
        await businessStore.replacePaymentQr(file);
        showToast(t('pos.paymentQr.saved'));
      }
    },
    {onError: null},
  );
  const removal = useAction(async () => {
    const isConfirmed = await confirm({
      icon: 'qrcode-remove',
      title: t('pos.paymentQr.removeTitle'),
      message: t('pos.paymentQr.removeMessage'),
      confirmLabel: t('pos.paymentQr.removeConfirm'),
    });
    if (isConfirmed) {
      await businessStore.replacePaymentQr(null);
    }
  });

  return (
    <Screen
      header={<Header title={t('pos.paymentQr.title')} />}
      isFooterPlain
      footer={
        <Button
          icon="image-outline"
          label={t(hasQr ? 'pos.paymentQr.replace' : 'pos.paymentQr.choose')}
          isDisabled={!isOnline}
          isLoading={upload.isRunning}
          onPress={upload.run}
        />
      }>
      <OfflineNotice message={t('pos.paymentQr.offline')} />
      {isLibraryDenied && (
        <Notice
          tone="amber"
          icon="image-off-outline"
          message={t('pos.paymentQr.libraryDenied')}>
          <OpenSettingsButton isCompact variant="outline" />
        </Notice>
      )}
      <ErrorNotice error={upload.error} />
      <Card>
        {hasQr ? (
          <PaymentQrImage />
        ) : (
          <EmptyState
            icon="qrcode"
            tone="pink"
            title={t('pos.paymentQr.emptyTitle')}
            message={t('pos.paymentQr.emptyMessage')}
          />
        )}
      </Card>
      {hasQr && (
        <Footnote icon="cellphone-check">{t('pos.paymentQr.testIt')}</Footnote>
      )}
      <Footnote icon="lock-outline">{t('pos.paymentQr.ownerOnly')}</Footnote>
      {hasQr && (
        <Button
          variant="destructiveLink"
          label={t('pos.paymentQr.remove')}
          isDisabled={!isOnline}
          isLoading={removal.isRunning}
          onPress={removal.run}
        />
      )}
    </Screen>
  );
});
