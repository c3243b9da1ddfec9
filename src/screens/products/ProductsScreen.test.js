import {screen, waitFor} from '@testing-library/react-native';
import {FakeServer} from '../../../dev/FakeServer';
import {listObserverRenders} from '../../../dev/testing/listObserverRenders';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

const getButton = name => screen.getByRole('button', {name});

test('a sale does not sort the hidden Products tab again', async () => {
  const server = new FakeServer();
  server.addProduct({name: 'Apron', stock: 50});
  server.addProduct({name: 'Beanie', stock: 51});
  const {user} = await renderSignedInApp(server, 'Products');
  await user.press(getButton('Sort products'));
  await user.press(screen.getByRole('radio', {name: 'Lowest stock first'}));
  await user.press(screen.getByRole('tab', {name: 'Sell'}));
  for (const name of [/^Beanie,/, /^Beanie,/, /^View cart/, /^Pay RM/]) {
    await user.press(getButton(name));
  }
  await waitFor(() => expect(getButton(/^Pay RM/)).toBeEnabled());

  const names = await listObserverRenders(async () => {
    await user.press(getButton(/^Pay RM/));
    await screen.findByRole('button', {name: 'New sale'});
  });

  expect(names).not.toContain('ProductsScreen');
});
