import {useTranslation} from 'react-i18next';
import {useServices} from './stores';
import {showToast, useAction} from './useAction';

/** Returns `openUrl(url)` and `copyText(text)`, which report their outcome in a toast. */
export function useExternalActions() {
  const {t} = useTranslation();
  const {links, clipboard} = useServices();
  const opening = useAction(url => links.openUrl(url), {
    onError: () => showToast(t('orderDetail.openFailed'), {isError: true}),
  });
  const copying = useAction(async text => {
    await clipboard.copyText(text);
    showToast(t('common.copied'));
  });
  return {openUrl: opening.run, copyText: copying.run};
}
