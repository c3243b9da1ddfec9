// FakeServer's responses, and the app's requests, against the real server's OpenAPI document.
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../server/openapi.json';
import {UNDO_DURATION_MS} from '../src/models/SyncStore';
import {FakeServer} from './FakeServer';
import {PICKED_PHOTO, startSignedInPhone} from './testing/createTestPhone';
import {buildItem, buildOrder, buildOrderRequest} from './testing/factories';

const ajv = addFormats(new Ajv({strict: false})).addSchema(openApi, 'api');
const exchanges = [];

function findOperation(route) {
  const [method, path] = route.split(' ');
  const pathName = Object.keys(openApi.paths).find(
    name => name.replace(/{\w+}/g, ':id') === path,
  );
  return openApi.paths[pathName][method.toLowerCase()];
}

function listSchemaErrors(description, value) {
  const reference = description?.content?.['application/json']?.schema.$ref;
  return !reference || ajv.validate({$ref: `api${reference}`}, value)
    ? []
    : ajv.errors;
}

function recordExchanges(server) {
  for (const [route, handleRoute] of Object.entries(server.routes)) {
    server.routes[route] = request => {
      exchanges.push({
        route,
        request: request.body,
        response: handleRoute(request),
      });
      return exchanges.at(-1).response;
    };
  }
}

beforeAll(async () => {
  jest.useFakeTimers();
  const server = new FakeServer();
  server.addProduct();
  server.saveOrder(buildOrder());
  recordExchanges(server);
  const phone = await startSignedInPhone(server);
  const {orders} = phone.store;
  const request = buildOrderRequest({shipment: {courier: 'pickup'}});

  await orders.createOrder(request);
  await orders.editOrder(request.id, {
    baseEditId: null,
    pricing: {country: 'SG', items: [buildItem()]},
  });
  await orders.markPaid(request.id, 'cash');
  await orders.addProof(request.id, PICKED_PHOTO);
  await orders.deleteProof(request.id, orders.get(request.id).proofs[0].id);
  await orders.changeStatuses([{orderId: request.id, to: 'pending'}]);
  await jest.advanceTimersByTimeAsync(2 * UNDO_DURATION_MS);
  await orders.fetchOrder(request.id);
  await phone.root.session.refreshProfile();
});

describe.each([
  'POST /auth/signin',
  'GET /auth/profile',
  'GET /changes',
  'GET /products',
  'GET /orders',
  'GET /orders/:id',
  'POST /orders',
  'POST /orders/:id/status',
  'POST /orders/:id/edits',
  'POST /orders/:id/payments',
  'POST /orders/:id/proofs',
  'DELETE /orders/:id/proofs/:id',
])('%s', route => {
  test('matches its request and response schemas', () => {
    const {requestBody, responses} = findOperation(route);
    const routeExchanges = exchanges.filter(
      exchange => exchange.route === route,
    );

    const errors = routeExchanges.flatMap(({request, response}) => [
      ...listSchemaErrors(requestBody, request),
      ...listSchemaErrors(responses[200], response),
    ]);

    expect(routeExchanges).not.toEqual([]);
    expect(errors).toEqual([]);
  });
});
