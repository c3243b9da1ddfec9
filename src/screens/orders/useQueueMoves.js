import {useTranslation} from 'react-i18next';
import {useBusinessStore} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';
import {UNDO_DURATION_MS} from '../../models/SyncStore';

/** Returns `queueMoves(moves, message)`, which queues status changes behind an Undo toast. */
export function useQueueMoves() {
  const {t} = useTranslation();
  const {orders} = useBusinessStore();
  const undoing = useAction(async undo => {
    if (!(await undo())) {
      showToast(t('orders.moves.undoExpired'), {isError: true});
    }
  });

  return async function queueMoves(moves, message) {
    const undo = await orders.changeStatuses(moves);
    showToast(message, {
      durationMs: UNDO_DURATION_MS,
      action: {label: t('common.undo'), onPress: () => undoing.run(undo)},
    });
  };
}
