import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/** Asks before the user leaves unsaved changes. Returns a function to call once they are saved. */
export function useDiscardGuard(hasUnsavedChanges) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        icon: 'pencil-off-outline',
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discardChanges.confirm'),
        cancelLabel: t('common.discardChanges.cancel'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isSavedRef.current = true;
  };
}
