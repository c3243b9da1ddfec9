const SWIPE_DISTANCE = 160;

/** A row's name is its texts, joined by commas. */
export function getOrderRow(phone, {number}) {
  return phone.page.getByRole('button', {name: `, #${number}, `});
}

/** Drags the order's row 'left' or 'right' with the pointer. */
export async function swipeOrder(phone, order, direction) {
  const row = getOrderRow(phone, order);
  const distance = direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  // Hovering waits until the row is uncovered and has stopped moving.
  await row.hover();
  const {x, y, width, height} = await row.boundingBox();
  const startX = x + width / 2 - distance / 2;
  const centerY = y + height / 2;
  await phone.page.mouse.move(startX, centerY);
  await phone.page.mouse.down();
  await phone.page.mouse.move(startX + distance, centerY, {steps: 8});
  await phone.page.mouse.up();
}

export function searchOrders(phone, query) {
  return phone.page.getByRole('searchbox').filter({visible: true}).fill(query);
}

/** A status tab's name is its label and its count, as in `New, 5`. */
export function getStatusTab(phone, label) {
  return phone.page.getByRole('tab', {name: new RegExp(`^${label}, `)});
}
