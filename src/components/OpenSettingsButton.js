import {useTranslation} from 'react-i18next';
import {useServices} from '../hooks/stores';
import {useAction} from '../hooks/useAction';
import {Button} from './Button';

/** Opens the app's page in the phone's settings, where a denied permission can be granted. */
export function OpenSettingsButton(props) {
  const {t} = useTranslation();
  const {links} = useServices();
  const opening = useAction(() => links.openSettings());
  return (
    <Button label={t('common.openSettings')} onPress={opening.run} {...props} />
  );
}
