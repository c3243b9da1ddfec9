import {expect, test} from './support/fixtures.mjs';
import {addToCart, openCart} from './support/posSteps.mjs';

async function openSell(owner, openPhone, reducedMotion) {
  await owner.createProduct();
  const phone = await openPhone(owner, {reducedMotion});
  await phone.openTab('Sell');
  return phone;
}

async function pressAndHold(phone, buttonName) {
  const button = phone.getButton(buttonName);
  await button.hover();
  await phone.page.mouse.down();
  await expect(button).toHaveCSS('opacity', '0.75');
  return button;
}

/** Opens the Custom item sheet, and resolves with the distinct positions that its title was painted at. */
async function listSheetPositions(phone) {
  await phone.page.evaluate(() => {
    window.positions = new Set();
    requestAnimationFrame(function recordPosition() {
      const title = document.querySelector('[aria-modal] [role=heading]');
      const top = title?.getBoundingClientRect().top;
      if (top < window.innerHeight) {
        window.positions.add(top);
      }
      requestAnimationFrame(recordPosition);
    });
  });
  await phone.tap('Custom item');
  await expect(phone.getField('Item name')).toBeFocused();
  await phone.getButton('Add item').hover();
  return phone.page.evaluate(() => [...window.positions]);
}

test('a pressed button shrinks over 100 ms', async ({owner, openPhone}) => {
  const phone = await openSell(owner, openPhone, 'no-preference');

  const button = await pressAndHold(phone, 'Custom item');

  await expect(button).toHaveCSS('transform', 'matrix(0.97, 0, 0, 0.97, 0, 0)');
  await expect(button).toHaveCSS('transition-duration', '0.1s');
});

test('with Reduce Motion a pressed button only dims', async ({
  owner,
  openPhone,
}) => {
  const phone = await openSell(owner, openPhone, 'reduce');

  const button = await pressAndHold(phone, 'Custom item');

  await expect(button).toHaveCSS('transform', 'none');
});

test('a sheet focuses its field after sliding in', async ({
  owner,
  openPhone,
}) => {
  const phone = await openSell(owner, openPhone, 'no-preference');

  await phone.tap('Custom item');

  await expect(phone.getField('Item name')).toBeFocused();
  await expect(phone.getButton('Add item')).toBeInViewport({ratio: 1});
});

test('with Reduce Motion a sheet does not slide', async ({
  owner,
  openPhone,
}) => {
  const phone = await openSell(owner, openPhone, 'reduce');

  expect(await listSheetPositions(phone)).toHaveLength(1);
});

test('a drag down closes a sheet', async ({owner, openPhone}) => {
  const phone = await openSell(owner, openPhone, 'no-preference');
  await phone.tap('Custom item');
  await expect(phone.getField('Item name')).toBeFocused();
  const title = phone.page.getByRole('heading', {name: 'Custom item'});
  const {x, y} = await title.boundingBox();

  await phone.page.mouse.move(x + 10, y + 10);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 10, y + 170, {steps: 8});
  await phone.page.mouse.up();

  await expect(title).toBeHidden();
});

test('a field’s error fades in, with Reduce Motion too', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.tap('Sign in');

  await expect(phone.page.getByRole('alert').first()).toHaveCSS(
    'animation-duration',
    '0.15s',
  );
});

test('an invalid form gives the error haptic', async ({openPhone}) => {
  const phone = await openPhone();

  await phone.tap('Sign in');

  await expect
    .poll(() => phone.listDeviceCalls('haptics'))
    .toEqual(['notificationError']);
});

test('each step of a sale gives its haptic', async ({owner, openPhone}) => {
  const phone = await openSell(owner, openPhone, 'reduce');

  await addToCart(phone, 'Tote Bag');
  await openCart(phone);
  await phone.tap('Pay RM25.00');
  await phone.tap('5');
  await phone.tap('0');
  await phone.tap('Pay RM25.00');

  await expect
    .poll(() => phone.listDeviceCalls('haptics'))
    .toEqual([
      'selection',
      'impactLight',
      'impactLight',
      'impactLight',
      'notificationSuccess',
    ]);
});
