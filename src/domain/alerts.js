export const ALERT_SOUNDS = [
  'ka_ching',
  'kompang',
  'gamelan',
  'shop_bell',
  'soft_chime',
];

/** Whether the user `userId` is alerted to a new, open `order`. Counter sales are never open. */
export function isAlertable(order, userId) {
  return !order.isHistoryImport && order.createdByUserId !== userId;
}
