import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TrackingSheet} from '../../components';
import {formatMoney} from '../../domain/money';
import {getOrderLabel} from '../../domain/orders';
import {getNextStatus} from '../../domain/orderStatus';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {useQueueMoves} from './useQueueMoves';

const VOID_ICONS = {
  returned: 'keyboard-return',
  cancelled: 'close-circle-outline',
};

/** One order's status changes, with their dialogs, Undo and errors. Render `trackingSheet`. */
export function useStatusActions() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const queueMoves = useQueueMoves();
  const [orderToShip, setOrderToShip] = useState(null);

  function moveOrder(order, to, shipment) {
    return queueMoves(
      [{orderId: order.id, to, shipment}],
      t('orders.moves.moved', {
        label: getOrderLabel(order),
        status: t(`common.statuses.${to}`),
      }),
    );
  }

  const advancing = useAction(async order => {
    const to = getNextStatus(order.status);
    if (to === 'in_transit' && !order.shipment) {
      setOrderToShip(order);
    } else {
      await moveOrder(order, to);
    }
  });

  const voiding = useAction(async (order, to) => {
    const sentences = [
      t('orders.moves.voidMessage', {
        total: formatMoney(order.total, order.currency),
      }),
      order.externalRef &&
        t('orders.moves.channelUnchanged', {
          source: t(`common.sources.${order.source}`),
        }),
    ];
    const isConfirmed = await confirm({
      icon: VOID_ICONS[to],
      title: t(`orders.moves.${to}.title`, {label: getOrderLabel(order)}),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t(`orders.moves.${to}.confirm`),
      cancelLabel: t('orders.moves.keep'),
    });
    if (isConfirmed) {
      await moveOrder(order, to);
    }
  });

  async function shipOrder(shipment) {
    await moveOrder(orderToShip, 'in_transit', shipment);
    setOrderToShip(null);
  }

  return {
    advanceOrder: advancing.run,
    returnOrder: order => voiding.run(order, 'returned'),
    cancelOrder: order => voiding.run(order, 'cancelled'),
    trackingSheet: orderToShip && (
      <TrackingSheet
        order={orderToShip}
        onSave={shipOrder}
        onClose={() => setOrderToShip(null)}
      />
    ),
  };
}
