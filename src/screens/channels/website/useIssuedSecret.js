import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBusinessStore} from '../../../hooks/stores';
import {useAction} from '../../../hooks/useAction';
import {useConfirm} from '../../../hooks/useConfirm';
import * as websiteApi from '../../../services/api/website';

const ISSUERS = {
  custom: async client => (await websiteApi.replaceWebsiteKey(client)).key,
  woocommerce: async client =>
    (await websiteApi.replaceWooCommerceSecret(client)).secret,
};

/** Issues the key or secret of `connection`. `value` is held in memory only, until `hideValue`. */
export function useIssuedSecret(resource, {platform, connectedAt}) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const confirm = useConfirm();
  const [value, setValue] = useState(null);
  const textKey = `channels.secrets.${platform}`;

  async function issueSecret() {
    const canIssue =
      !connectedAt ||
      (await confirm({
        icon: 'key-change',
        title: t(`${textKey}.replaceTitle`),
        message: t(`${textKey}.replaceMessage`),
        confirmLabel: t(`${textKey}.replaceConfirm`),
      }));
    if (canIssue) {
      setValue(await ISSUERS[platform](client));
      await resource.load();
    }
  }

  return {
    value,
    textKey,
    isIssued: Boolean(connectedAt),
    issuing: useAction(issueSecret),
    hideValue: () => setValue(null),
  };
}
