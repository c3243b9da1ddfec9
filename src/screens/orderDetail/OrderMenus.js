import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionList, Sheet} from '../../components';
import {getOrderLabel} from '../../domain/orders';
import {isMoveAllowed} from '../../domain/orderStatus';
import {useReceiptActions} from '../receipts/useReceiptActions';

export function ShareSheet({order, onClose}) {
  const {t} = useTranslation();
  const {shareReceiptText, shareReceiptPdf, sharePackingSlips} =
    useReceiptActions();

  // iOS presents the system share sheet on this sheet, which must stay open until it returns.
  const createAction = (name, icon, tone, share) => ({
    icon,
    tone,
    title: t(`orderDetail.share.${name}`),
    subtitle: t(`orderDetail.share.${name}Hint`),
    onPress: () => share().then(onClose),
  });

  return (
    <Sheet
      title={t('orderDetail.share.title', {label: getOrderLabel(order)})}
      onClose={onClose}>
      <ActionList
        actions={[
          createAction('text', 'whatsapp', 'green', () =>
            shareReceiptText(order),
          ),
          createAction('pdf', 'printer-outline', 'blue', () =>
            shareReceiptPdf(order),
          ),
          createAction('packingSlip', 'package-variant-closed', 'violet', () =>
            sharePackingSlips([order]),
          ),
        ]}
      />
    </Sheet>
  );
}

export function MoreSheet({order, statusActions, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheetRef = useRef(null);

  const createAction = (name, icon, tone, runAction) => ({
    icon,
    tone,
    title: t(`orderDetail.more.${name}`),
    async onPress() {
      await sheetRef.current.dismiss();
      onClose();
      runAction(order);
    },
  });

  return (
    <Sheet ref={sheetRef} title={t('orderDetail.more.title')} onClose={onClose}>
      <ActionList
        actions={[
          createAction('edit', 'pencil-outline', 'blue', () =>
            navigation.navigate('OrderForm', {orderId: order.id}),
          ),
          isMoveAllowed(order.status, 'returned') &&
            createAction(
              'return',
              'keyboard-return',
              'red',
              statusActions.returnOrder,
            ),
          isMoveAllowed(order.status, 'cancelled') &&
            createAction(
              'cancel',
              'close-circle-outline',
              'red',
              statusActions.cancelOrder,
            ),
        ]}
      />
    </Sheet>
  );
}
