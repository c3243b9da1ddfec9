const LOCAL_OFFSET_MS = 8 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the UTC+8 date that is `dayOffset` days from today, as `yyyy-MM-dd`. */
export function getLocalDate(dayOffset = 0) {
  const time = Date.now() + LOCAL_OFFSET_MS + dayOffset * DAY_MS;
  return new Date(time).toISOString().slice(0, 10);
}

/** Returns the Dashboard's main amount, which follows the label "Revenue". */
export function getRevenue(phone) {
  return phone.getText('Revenue').locator('xpath=following-sibling::*[1]');
}

/** Returns the metric card or the summary row that has the text `label`. */
export function getFigureGroup(phone, label) {
  return phone.page
    .getByRole('group')
    .filter({has: phone.page.getByText(label, {exact: true})});
}

/** Picks `localDate`, which is in the shown month or the one before it, in an open calendar sheet. */
export async function pickDate(phone, localDate) {
  const name = new Date(localDate).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  if (localDate.slice(0, 7) !== getLocalDate().slice(0, 7)) {
    await phone.tap('Previous month');
  }
  await phone.page.getByRole('button', {name: new RegExp(` ${name}$`)}).click();
}
