import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FakeServer} from '../../../dev/FakeServer';
import {listObserverRenders} from '../../../dev/testing/listObserverRenders';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

const getTile = name =>
  screen.getByRole('button', {name: new RegExp(`^${name},`)});

async function openSellWith(productFields) {
  const server = new FakeServer();
  server.addProduct(productFields);
  return renderSignedInApp(server, 'Sell');
}

const getPayButton = () => screen.getByRole('button', {name: 'Pay RM25.00'});

async function goToPayment(user) {
  await user.press(getTile('Tote Bag'));
  await user.press(getTile('View cart'));
  await user.press(getPayButton());
  await waitFor(() => expect(getPayButton()).toBeEnabled());
}

test('adding one of 5,000 products renders only its tile and the cart bar', async () => {
  const server = new FakeServer();
  for (let index = 0; index < 5000; index += 1) {
    server.addProduct({
      name: `Item ${String(index).padStart(4, '0')}`,
      stock: 9,
    });
  }
  const {user} = await renderSignedInApp(server, 'Sell');
  await user.press(getTile('Item 0000'));

  const names = await listObserverRenders(() =>
    user.press(getTile('Item 0001')),
  );

  expect(names.sort()).toEqual(['CartBar', 'ProductTile']);
  expect(getTile('Item 0001')).toHaveAccessibleName(/1 in cart$/);
});

test('selling more than the stock shows a warning before the sale', async () => {
  const {user} = await openSellWith({stock: 1});

  await user.press(getTile('Tote Bag'));
  await user.press(getTile('Tote Bag'));

  expect(screen.getByText('Tote Bag: only 1 left')).toBeOnTheScreen();
  expect(
    screen.getByText('You can still sell 2. Stock will show −1.'),
  ).toBeOnTheScreen();
});

test('a product in another currency needs a typed price', async () => {
  const {user} = await openSellWith({currency: 'SGD'});
  await user.press(getTile('Tote Bag'));
  expect(screen.getByLabelText('Price each in MYR')).toHaveDisplayValue('');

  await user.paste(screen.getByLabelText('Price each in MYR'), '82,50');
  await user.press(screen.getByRole('button', {name: 'Add · RM82.50'}));

  expect(
    await screen.findByRole('button', {name: 'View cart, 1 item, RM82.50'}),
  ).toBeOnTheScreen();
});

test('a discount above the subtotal disables Pay', async () => {
  const {user} = await openSellWith();
  await user.press(getTile('Tote Bag'));
  await user.press(getTile('View cart'));

  await user.paste(screen.getByLabelText('Amount off'), '26');

  expect(
    screen.getByText('The discount can’t be more than the subtotal.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Pay RM25.00'})).toBeDisabled();
});

test('a sale that cannot be stored shows an error and stays on Payment', async () => {
  const {phone, user} = await openSellWith();
  await goToPayment(user);
  phone.services.storage.isFull = true;

  await user.press(getPayButton());

  expect(await screen.findByText(/couldn’t save it/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Payment'})).toBeOnTheScreen();
  expect(phone.server.orders.size).toBe(0);
});

test('Pay shows that it is busy while a slow write lasts', async () => {
  const {phone, user} = await openSellWith();
  await goToPayment(user);
  phone.services.storage.setMany = () => new Promise(() => {});

  await user.press(getPayButton());

  await waitFor(() => expect(getPayButton()).toBeBusy());
});

test('a code from a Bluetooth scanner adds its product without blurring the field', async () => {
  const {user} = await openSellWith({barcode: '9551234567890'});
  const searchField = screen.getByRole('searchbox');

  await user.type(searchField, '9551234567890', {submitEditing: true});

  expect(getTile('Tote Bag')).toHaveAccessibleName(/1 in cart$/);
  expect(searchField).toHaveProp('submitBehavior', 'submit');
});

test('two codes scanned before any search has run both reach the cart', async () => {
  await openSellWith({barcode: '9551234567890'});
  const searchField = screen.getByRole('searchbox');

  for (let index = 0; index < 2; index += 1) {
    fireEvent.changeText(searchField, '9551234567890');
    fireEvent(searchField, 'submitEditing', {
      nativeEvent: {text: '9551234567890'},
    });
  }

  expect(getTile('Tote Bag')).toHaveAccessibleName(/2 in cart$/);
  expect(searchField).toHaveDisplayValue('');
});

test('a cart that is longer than the screen shows every line', async () => {
  const server = new FakeServer();
  const names = Array.from({length: 7}, (_, index) => `Item ${index}`);
  names.forEach(name => server.addProduct({name}));
  const {user} = await renderSignedInApp(server, 'Sell');
  for (const name of names) {
    await user.press(getTile(name));
  }

  await user.press(getTile('View cart'));

  expect(screen.getAllByRole('button', {name: /^One more/})).toHaveLength(7);
});
