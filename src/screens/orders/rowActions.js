import {getNextStatus, isMoveAllowed} from '../../domain/orderStatus';

export const NO_ACTIONS = {
  advanceAction: null,
  voidActions: [],
  allActions: [],
};

/** Returns the moves that `status` allows for a swipe, and all actions for a screen reader. */
export function buildRowActions(status, t) {
  const nextStatus = getNextStatus(status);
  const values = {status: nextStatus && t(`common.statuses.${nextStatus}`)};
  const advanceAction = nextStatus && {
    name: 'advance',
    icon: 'arrow-right-circle-outline',
    label: t('orders.moves.advance', values),
    shortLabel: t('orders.swipe.advance', values),
  };
  const voidActions = [
    {name: 'returned', icon: 'keyboard-return'},
    {name: 'cancelled', icon: 'close-circle-outline'},
  ]
    .filter(({name}) => isMoveAllowed(status, name))
    .map(({name, icon}) => ({
      name,
      icon,
      label: t(`orders.moves.${name}.confirm`),
      shortLabel: t(`orders.swipe.${name}`),
    }));
  const selectAction = {name: 'select', label: t('orders.selection.select')};
  const allActions = [advanceAction, ...voidActions, selectAction]
    .filter(Boolean)
    .map(({name, label}) => ({name, label}));
  return {advanceAction, voidActions, allActions};
}
