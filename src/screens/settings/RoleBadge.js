import {useTranslation} from 'react-i18next';
import {Badge} from '../../components';

export function RoleBadge({role}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`settings.roles.${role}`)}
      tone={role === 'owner' ? 'blue' : 'grey'}
    />
  );
}
