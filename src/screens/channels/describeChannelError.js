import {describeError, i18n} from '../../i18n';

/** As `describeError`, with the codes that only channels produce. */
export function describeChannelError(error) {
  const key = `channels.errors.${error.code}`;
  return i18n.exists(key) ? i18n.t(key) : describeError(error);
}
