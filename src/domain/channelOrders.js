/** Returns the channel's own order number, without the prefix that makes `externalRef` unique. */
export function getChannelReference(order) {
  return order.externalRef?.split(':').at(-1) ?? null;
}
