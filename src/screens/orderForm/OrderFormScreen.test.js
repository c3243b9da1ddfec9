import {screen} from '@testing-library/react-native';
import {FakeServer} from '../../../dev/FakeServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

const getButton = name => screen.getByRole('button', {name});

async function openNewOrder(server) {
  const app = await renderSignedInApp(server, 'Orders');
  await app.user.press(getButton('New order'));
  return app;
}

test('a failed storage write keeps the form and shows the reason', async () => {
  const server = new FakeServer();
  server.addProduct({name: 'Tote Bag'});
  const {phone, user} = await openNewOrder(server);
  await user.paste(screen.getByLabelText('Name'), 'Jasmine Koh');
  await user.press(getButton('Add item'));
  await user.press(screen.getByText('Tote Bag'));
  phone.services.storage.isFull = true;

  await user.press(getButton('Save order'));

  expect(
    await screen.findByText(/This phone couldn’t save it/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jasmine Koh');
});

test('a customer who is in no cached order is suggested by the server', async () => {
  const server = new FakeServer();
  server.routes['GET /customers/suggestions'] = () => ({
    items: [
      {
        name: 'Rachel Tan',
        phoneE164: '+6581234470',
        address: 'Bishan',
        country: 'SG',
      },
    ],
  });
  const {user} = await openNewOrder(server);

  await user.paste(screen.getByLabelText('Phone'), '8123');
  await user.press(await screen.findByText('Rachel Tan'));

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Bishan');
});

test('choosing a customer without an address clears the previous customer’s', async () => {
  const server = new FakeServer();
  server.routes['GET /customers/suggestions'] = () => ({
    items: [
      {
        name: 'Nurul',
        phoneE164: '+60123456789',
        address: 'Ipoh',
        country: 'MY',
      },
      {name: 'Rachel', phoneE164: '+6581234470', address: null, country: 'SG'},
    ],
  });
  const {user} = await openNewOrder(server);

  for (const name of ['Nurul', 'Rachel']) {
    await user.press(getButton('Choose a customer'));
    await user.press(await screen.findByText(name));
  }

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
});

test('a discount above the subtotal gives the error haptic', async () => {
  const server = new FakeServer();
  server.addProduct({name: 'Tote Bag'});
  const {phone, user} = await openNewOrder(server);
  await user.press(getButton('Add item'));
  await user.press(screen.getByText('Tote Bag'));
  await user.paste(screen.getByLabelText('Discount'), '26');

  await user.press(getButton('Save order'));

  await screen.findByText('The discount can’t be more than the subtotal.');
  expect(phone.services.calls.haptics).toContain('notificationError');
});
