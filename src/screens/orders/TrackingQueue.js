import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, TrackingSheet} from '../../components';
import {useQueueMoves} from './useQueueMoves';

/** A button whose sheet asks for the shipment of each of `orders` in turn, and moves it to In Transit. */
export function TrackingQueue({orders}) {
  const {t} = useTranslation();
  const queueMoves = useQueueMoves();
  // The ids that the open sheet has saved or skipped. Null while it is closed.
  const [handledIds, setHandledIds] = useState(null);
  const remainingOrders = handledIds
    ? orders.filter(({id}) => !handledIds.has(id))
    : [];
  const [order] = remainingOrders;

  function showNextOrder() {
    setHandledIds(
      remainingOrders.length > 1 ? new Set(handledIds).add(order.id) : null,
    );
  }

  function shipOrders(shippedOrders, shipment) {
    return queueMoves(
      shippedOrders.map(({id}) => ({orderId: id, to: 'in_transit', shipment})),
      t('orders.bulk.movedTo', {
        count: shippedOrders.length,
        status: t('common.statuses.in_transit'),
      }),
    );
  }

  return (
    <>
      <Button
        isCompact
        icon="truck-outline"
        label={t('orders.bulk.report.addTracking')}
        onPress={() => setHandledIds(new Set())}
      />
      {order && (
        <TrackingSheet
          order={order}
          remainingCount={remainingOrders.length}
          onSave={async shipment => {
            await shipOrders([order], shipment);
            showNextOrder();
          }}
          onSaveAll={async shipment => {
            await shipOrders(remainingOrders, shipment);
            setHandledIds(null);
          }}
          onSkip={showNextOrder}
          onClose={() => setHandledIds(null)}
        />
      )}
    </>
  );
}
