import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getSyncFingerprint, isShopeeImporting} from '../../../domain/channels';
import {useBusinessStore, useServices} from '../../../hooks/stores';
import {showToast, useAction} from '../../../hooks/useAction';
import {useConfirm} from '../../../hooks/useConfirm';
import * as shopeeApi from '../../../services/api/shopee';
import {describeChannelError} from '../describeChannelError';
import {
  FAST_POLL_INTERVAL_MS,
  SLOW_POLL_INTERVAL_MS,
  usePolling,
} from '../usePolling';

/** Returns the actions on the Shopee status in `resource`, and polls it faster while one is under way. */
export function useShopeeActions(resource) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const {links} = useServices();
  const confirm = useConfirm();
  const status = resource.data;
  const isConnected = status?.state === 'connected';
  const [isAuthorizing, setIsAuthorizing] = useState(false);
  const [fingerprintAtRequest, setFingerprintAtRequest] = useState(null);
  const isSyncing =
    isConnected && getSyncFingerprint(status) === fingerprintAtRequest;
  if (isAuthorizing && isConnected) {
    setIsAuthorizing(false);
  }
  const isBusy =
    isAuthorizing || isSyncing || (isConnected && isShopeeImporting(status));
  usePolling(resource, isBusy ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS);

  function handleError(error) {
    showToast(describeChannelError(error), {isError: true});
    // A refusal means that the displayed state is out of date.
    if (error.isRefusal) {
      resource.load();
    }
  }

  async function connectShop() {
    const {url} = await shopeeApi.startAuthorization(client);
    await links.openUrl(url);
    setIsAuthorizing(true);
  }

  async function syncShop() {
    const newStatus = await shopeeApi.syncShop(client);
    resource.setData(newStatus);
    setFingerprintAtRequest(getSyncFingerprint(newStatus));
  }

  async function importProducts() {
    const isConfirmed = await confirm({
      icon: 'tray-arrow-down',
      isDestructive: false,
      title: t('channels.shopee.import.confirmTitle'),
      message: t('channels.shopee.import.confirmMessage'),
      confirmLabel: t('channels.shopee.import.confirm'),
    });
    if (isConfirmed) {
      resource.setData(await shopeeApi.startProductImport(client));
    }
  }

  async function disconnectShop() {
    const isConfirmed = await confirm({
      icon: 'link-variant-off',
      title: t('channels.disconnectTitle', {name: t('common.sources.shopee')}),
      message: t('channels.shopee.disconnectMessage'),
      confirmLabel: t('channels.disconnectConfirm'),
    });
    if (isConfirmed) {
      resource.setData(await shopeeApi.disconnectShop(client));
      setIsAuthorizing(false);
    }
  }

  const options = {onError: handleError};
  return {
    isAuthorizing,
    isSyncing,
    connection: useAction(connectShop, options),
    sync: useAction(syncShop, options),
    productImport: useAction(importProducts, options),
    disconnection: useAction(disconnectShop, options),
  };
}
