import {screen} from '@testing-library/react-native';
import {startSignedInPhone} from '../../../dev/testing/createTestPhone';
import {buildSaleRequest} from '../../../dev/testing/factories';
import {renderApp} from '../../../dev/testing/renderApp';

test('a restart after a rendering error keeps the outbox', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await startSignedInPhone();
  phone.setOnline(false);
  await phone.store.orders.createOrder(buildSaleRequest());
  const {haptics} = phone.services;
  const getHaptics = jest.fn(() => {
    throw new Error('Rendering failed.');
  });
  Object.defineProperty(phone.services, 'haptics', {get: getHaptics});
  const user = await renderApp(phone);
  getHaptics.mockReturnValue(haptics);

  await user.press(screen.getByRole('button', {name: 'Restart Jualan'}));

  expect(await screen.findByText('1 pending')).toBeOnTheScreen();
});
