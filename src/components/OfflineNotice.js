import {observer} from 'mobx-react-lite';
import {useBusinessStore} from '../hooks/stores';
import {Notice} from './Notice';

/** Shows while the phone is offline, on a screen whose writes bypass the outbox. */
export const OfflineNotice = observer(function OfflineNotice({message}) {
  const {sync} = useBusinessStore();
  return sync.isOnline ? null : (
    <Notice tone="amber" icon="cloud-off-outline" message={message} />
  );
});
