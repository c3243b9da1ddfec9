export function getCustomerLabel(order, t) {
  return (
    order.customerName ??
    t(
      order.source === 'instore'
        ? 'common.walkInCustomer'
        : 'common.unnamedCustomer',
    )
  );
}
