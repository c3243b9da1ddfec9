import {screen} from '@testing-library/react-native';
import {FakeServer} from '../../../dev/FakeServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

const IMAGE_ROUTE = 'PUT /products/:id/image';

const getButton = name => screen.getByRole('button', {name});

async function fillNewProduct() {
  const server = new FakeServer();
  server.routes['POST /products'] = ({body: {id, name}}) =>
    server.addProduct({id, name});
  server.routes[IMAGE_ROUTE] = ({id}) => server.products.get(id);
  const {phone, user} = await renderSignedInApp(server, 'Products');
  await user.press(getButton('Add product'));
  await user.paste(screen.getByLabelText('Name'), 'Enamel Mug');
  await user.paste(screen.getByLabelText('Base price'), '22');
  return {server, phone, user};
}

test('a failed picture upload keeps the product and can be retried', async () => {
  const {server, user} = await fillNewProduct();
  server.failRequests(IMAGE_ROUTE);
  await user.press(getButton('Library'));
  await user.press(getButton('Save product'));
  await screen.findByText('The product is saved, but its picture isn’t.');

  await user.press(getButton('Retry'));

  expect(await screen.findByText('Product saved')).toBeOnTheScreen();
  expect(server.listRequests(IMAGE_ROUTE)).toHaveLength(2);
  expect(server.listRequests('POST /products')).toHaveLength(1);
});

test('saving without a connection says so and keeps the typed values', async () => {
  const {server, user} = await fillNewProduct();
  server.isReachable = false;

  await user.press(getButton('Save product'));

  expect(await screen.findByText('Can’t connect')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Enamel Mug');
});
