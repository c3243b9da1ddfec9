import {useTranslation} from 'react-i18next';
import {Badge} from '../../components';

const APPEARANCES = {
  connected: {tone: 'green', icon: 'check'},
  tracking: {tone: 'green', icon: 'check'},
  waiting: {tone: 'blue'},
  newKey: {tone: 'blue'},
  paused: {tone: 'amber'},
  needsAttention: {tone: 'red'},
};

/** `state` is a key under `channels.states`. One without an appearance is grey. */
export function StateBadge({state}) {
  const {t} = useTranslation();
  return (
    <Badge label={t(`channels.states.${state}`)} {...APPEARANCES[state]} />
  );
}
