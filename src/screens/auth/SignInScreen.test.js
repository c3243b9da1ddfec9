import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../dev/FakeServer';
import {createTestPhone} from '../../../dev/testing/createTestPhone';
import {renderApp} from '../../../dev/testing/renderApp';

async function submitSignIn(phone, email = 'aina@example.com') {
  const user = await renderApp(phone);
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), 'correct horse battery');
  await user.press(screen.getByRole('button', {name: 'Sign in'}));
  return user;
}

test('a wrong password shows a message', async () => {
  const phone = createTestPhone();
  phone.server.failRequests('POST /auth/signin', {
    response: buildRefusal(401, 'invalid_credentials'),
  });

  await submitSignIn(phone);

  expect(
    await screen.findByText('That email and password don’t match.'),
  ).toBeOnTheScreen();
});

test('Retry signs in with the typed values once the server is reachable', async () => {
  const phone = createTestPhone();
  phone.server.failRequests('POST /auth/signin');
  const user = await submitSignIn(phone);
  await screen.findByText('Can’t connect');

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByRole('tab', {name: 'Dashboard'})).toBeOnTheScreen();
});

test('a malformed email gets a message at its field and is not sent', async () => {
  const phone = createTestPhone();

  await submitSignIn(phone, 'aina@');

  expect(
    await screen.findByText('Enter an email such as name@example.com.'),
  ).toBeOnTheScreen();
  expect(phone.server.requests).toEqual([]);
});
