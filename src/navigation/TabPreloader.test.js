import {act, screen} from '@testing-library/react-native';
import {FakeServer} from '../../dev/FakeServer';
import {runIdleCallbacks} from '../../dev/testing/idleCallbacks';
import {renderSignedInApp} from '../../dev/testing/renderApp';

const queryHiddenText = text =>
  screen.queryByText(text, {includeHiddenElements: true});

test('an idle app mounts Sell first, behind the open tab', async () => {
  await renderSignedInApp(new FakeServer());

  await act(async () => runIdleCallbacks());

  expect(queryHiddenText('Sell a custom item')).not.toBeNull();
  expect(queryHiddenText('Sign out')).toBeNull();
  expect(screen.getByRole('tab', {name: 'Dashboard'})).toBeSelected();
});

test('preloading keeps the filter of the open tab', async () => {
  const server = new FakeServer();
  server.addProduct({stock: 0});
  const {user} = await renderSignedInApp(server, 'Products');
  await user.press(screen.getByRole('radio', {name: /^Sold out/}));

  for (let index = 0; index < 4; index += 1) {
    await act(async () => runIdleCallbacks());
  }

  expect(queryHiddenText('Sign out')).not.toBeNull();
  expect(screen.getByRole('radio', {name: /^Sold out/})).toBeChecked();
});
