import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';

export function useCopyText() {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  return useAction(async text => {
    await clipboard.copyText(text);
    showToast(t('common.copied'));
  }).run;
}
