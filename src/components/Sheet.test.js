import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FakeServer} from '../../dev/FakeServer';
import {buildVariation} from '../../dev/testing/factories';
import {renderSignedInApp} from '../../dev/testing/renderApp';

const findButton = name => screen.findByRole('button', {name});
const findHeading = name => screen.findByRole('heading', {name});

function openTab(tabName) {
  const server = new FakeServer();
  server.addProduct({
    barcode: '9551234567890',
    variations: [
      buildVariation({label: 'Red'}),
      buildVariation({label: 'Blue'}),
    ],
  });
  return renderSignedInApp(server, tabName);
}

async function openProductPicker() {
  const {user} = await openTab('Orders');
  await user.press(await findButton('New order'));
  await user.press(await findButton('Add item'));
  return user;
}

test('the back button closes the sheet and keeps the screen', async () => {
  await openProductPicker();

  fireEvent(await findHeading('Choose a product'), 'requestClose');

  await waitFor(() =>
    expect(screen.queryByText('Choose a product')).toBeNull(),
  );
  expect(await findHeading('New order')).toBeOnTheScreen();
});

// On iOS, `FakeModal` throws if the first modal is still being dismissed.
describe('one modal replaces another', () => {
  test('from the scanner to the variations', async () => {
    const {user} = await openTab('Sell');
    await user.press(await findButton('Scan a barcode'));

    fireEvent(await screen.findByLabelText('Code to scan'), 'submitEditing', {
      nativeEvent: {text: '9551234567890'},
    });

    expect(await screen.findByText('Choose a variation')).toBeOnTheScreen();
  });

  test('from the product picker to the variations', async () => {
    const user = await openProductPicker();

    await user.press(screen.getByText('Tote Bag'));

    expect(await screen.findByText('Choose a variation')).toBeOnTheScreen();
  });

  test('from the product picker to a custom item', async () => {
    const user = await openProductPicker();

    await user.press(await findButton('Custom item'));

    expect(await findHeading('Custom item')).toBeOnTheScreen();
  });
});
