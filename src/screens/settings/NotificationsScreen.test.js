import {screen} from '@testing-library/react-native';
import {FakeServer} from '../../../dev/FakeServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

test('a phone without background alerts says so', async () => {
  const {phone, user} = await renderSignedInApp(new FakeServer(), 'Menu');
  phone.services.push.canAlertInBackground = false;

  await user.press(screen.getByRole('button', {name: /Notifications/}));

  expect(
    await screen.findByText(/On iPhone, alerts sound only/),
  ).toBeOnTheScreen();
});

test('a sound that could not be saved does not stay selected', async () => {
  const {phone, user} = await renderSignedInApp(new FakeServer(), 'Menu');
  phone.server.failRequests('PATCH /member');
  await user.press(screen.getByRole('button', {name: /Notifications/}));

  await user.press(screen.getByRole('radio', {name: /Gamelan/}));

  expect(await screen.findByText(/Check your Wi-Fi/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /Ka-ching/})).toBeChecked();
});
