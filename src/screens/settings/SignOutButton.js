import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useRootStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';

export function SignOutButton() {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const confirm = useConfirm();
  const signOut = useAction(async () => {
    const count = session.unsentEntryCount;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        icon: 'cloud-upload-outline',
        title: t('settings.signOut.title', {count}),
        message: t('settings.signOut.message'),
        confirmLabel: t('settings.signOut.confirm'),
        cancelLabel: t('settings.signOut.cancel'),
      }));
    if (isConfirmed) {
      await session.signOut();
    }
  });

  return (
    <Button
      variant="destructiveOutline"
      icon="logout"
      label={t('common.signOut')}
      onPress={signOut.run}
    />
  );
}
