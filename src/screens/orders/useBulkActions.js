import {useTranslation} from 'react-i18next';
import {findCommonStatus, planMoves} from '../../domain/bulkMoves';
import {getNextStatus, OPEN_STATUSES} from '../../domain/orderStatus';
import {useServices} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {useQueueMoves} from './useQueueMoves';

/** The status changes that apply to a whole selection. Call it in an `observer`. */
export function useBulkActions(selection) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {haptics} = useServices();
  const queueMoves = useQueueMoves();
  const openOrders = selection.orders.filter(({status}) =>
    OPEN_STATUSES.includes(status),
  );

  async function moveSelection(getTarget) {
    const plan = planMoves(selection.orders, getTarget);
    const count = plan.moves.length;
    if (count > 0) {
      const status = findCommonStatus(plan.moves.map(({to}) => to));
      await queueMoves(
        plan.moves,
        status
          ? t('orders.bulk.movedTo', {
              count,
              status: t(`common.statuses.${status}`),
            })
          : t('orders.bulk.moved', {count}),
      );
    }
    haptics.trigger(
      plan.problems.length > 0 ? 'notificationError' : 'impactMedium',
    );
    selection.complete(plan);
  }

  const advancing = useAction(() => moveSelection(getNextStatus));
  const cancelling = useAction(async () => {
    const isConfirmed = await confirm({
      icon: 'close-circle-outline',
      title: t('orders.bulk.cancelTitle', {count: openOrders.length}),
      message: t('orders.bulk.cancelMessage'),
      confirmLabel: t('orders.bulk.cancelConfirm'),
      cancelLabel: t('orders.bulk.keep'),
    });
    if (isConfirmed) {
      await moveSelection(() => 'cancelled');
    }
  });

  return {
    openCount: openOrders.length,
    nextStatus: findCommonStatus(
      openOrders.map(({status}) => getNextStatus(status)),
    ),
    advancing,
    cancelling,
  };
}
