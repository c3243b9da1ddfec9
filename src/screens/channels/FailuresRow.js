import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Icon, ListRow} from '../../components';
import {CardDivider} from './ChannelCard';

/** Opens `routeName`, the list of a channel's failed imports. It renders nothing if `count` is 0. */
export function FailuresRow({count, routeName}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return count > 0 ? (
    <>
      <CardDivider />
      <ListRow
        left={<Icon name="alert-circle-outline" color="danger" />}
        title={t('channels.failures.count', {count})}
        titleColor="danger"
        onPress={() => navigation.navigate(routeName)}
      />
    </>
  ) : null;
}
