import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddPhotoSheet, TrackingSheet} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';

const FIX_NAMES = {
  changeStatus: {tracking_number_required: 'addNumber'},
  editOrder: {stale_edit: 'overwrite'},
  addProof: {
    image_too_large: 'retake',
    invalid_image: 'retake',
    photo_missing: 'retake',
  },
};

/** Returns the correction that fits a failed entry's error code, or undefined. */
export function findFixName({type, failure}) {
  return FIX_NAMES[type]?.[failure.code];
}

/** The Sync queue's actions, with their dialogs and errors. Render `fixSheet`. */
export function useEntryActions() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {sync, orders} = useBusinessStore();
  const [entryToFix, setEntryToFix] = useState(null);
  const retrying = useAction(entry => sync.retryEntry(entry));
  const dismissing = useAction(entries => sync.outbox.remove(entries));

  const discarding = useAction(async entry => {
    const subject = entry.type === 'createOrder' ? 'order' : 'change';
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t(`sync.discard.${subject}.title`),
      message: t(`sync.discard.${subject}.message`),
      confirmLabel: t(`sync.discard.${subject}.confirm`),
      cancelLabel: t('sync.discard.keep'),
    });
    if (isConfirmed) {
      await sync.discardEntry(entry);
    }
  });

  const overwriting = useAction(async entry => {
    const isConfirmed = await confirm({
      icon: 'pencil-outline',
      title: t('sync.overwrite.title'),
      message: t('sync.overwrite.message'),
      confirmLabel: t('sync.overwrite.confirm'),
      isDestructive: false,
    });
    if (isConfirmed) {
      const baseEditId = orders.cache.get(entry.orderId).lastEditId;
      await sync.retryEntry(entry, {...entry.payload, baseEditId});
    }
  });

  return {
    retryEntry: retrying.run,
    discardEntry: discarding.run,
    dismissEntry: entry => dismissing.run([entry]),
    dismissConflicts: () => dismissing.run(sync.conflictEntries),
    fixEntry: entry =>
      findFixName(entry) === 'overwrite'
        ? overwriting.run(entry)
        : setEntryToFix(entry),
    fixSheet: entryToFix && (
      <FixSheet entry={entryToFix} onClose={() => setEntryToFix(null)} />
    ),
  };
}

function FixSheet({entry, onClose}) {
  const {sync, orders} = useBusinessStore();
  const [order] = useState(() => orders.get(entry.orderId));

  async function retryWithShipment(shipment) {
    await sync.retryEntry(entry, {...entry.payload, shipment});
    onClose();
  }

  async function replacePhoto(file) {
    await orders.addProof(entry.orderId, file);
    await sync.discardEntry(entry);
  }

  return findFixName(entry) === 'addNumber' ? (
    <TrackingSheet order={order} onSave={retryWithShipment} onClose={onClose} />
  ) : (
    <AddPhotoSheet onPick={replacePhoto} onClose={onClose} />
  );
}
