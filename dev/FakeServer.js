import {applyPendingChanges} from '../src/domain/pendingChanges';
import {buildAnalytics} from './testing/analyticsFactories';
import {buildProduct, buildProfile} from './testing/factories';

const readBody = data =>
  typeof data === 'string'
    ? JSON.parse(data)
    : Object.fromEntries(data?.entries() ?? []);

export const buildRefusal = (status, code) => ({
  status,
  data: {code, message: `Refused: ${code}`},
});

/**
 * An in-memory server behind axios. It keeps records by id, has no business rules of its own,
 * and can delay, fail or refuse requests.
 */
export class FakeServer {
  orders = new Map();
  products = new Map();
  appliedChangeIds = new Set();
  revision = 0;
  delayMs = 0;
  isReachable = true;
  /** Each request received, as `{route: 'POST /orders', params, body, headers}`. */
  requests = [];
  faults = [];

  constructor(profile = buildProfile()) {
    this.profile = profile;
    const createChangeHandler =
      type =>
      ({id, body}) =>
        this.applyChange(type, id, body);
    /** Handlers by route, with `:id` for each UUID. A test may add or replace one. */
    this.routes = {
      'GET /health': () => ({status: 'ok'}),
      'POST /auth/signin': () => ({token: 'test-token', ...this.profile}),
      'POST /auth/signup': () => ({token: 'test-token', ...this.profile}),
      'POST /auth/signout': () => ({}),
      'GET /auth/profile': () => this.profile,
      'GET /changes': ({params}) => this.listChanges(params.cursor),
      'GET /analytics': ({params}) => buildAnalytics(params),
      'GET /products': () => ({
        items: [...this.products.values()].filter(row => !row.isDeleted),
      }),
      'GET /orders': ({params: {status}}) => ({
        items: [...this.orders.values()].filter(
          order => !status || status.includes(order.status),
        ),
        nextCursor: null,
      }),
      'GET /orders/:id': ({id}) => this.orders.get(id),
      'POST /orders': ({body}) =>
        this.applyChange('createOrder', body.id, body),
      'POST /orders/:id/status': ({id, body}) => {
        const order = this.applyChange('changeStatus', id, body);
        return {applied: order.status === body.to, order};
      },
      'POST /orders/:id/edits': createChangeHandler('editOrder'),
      'POST /orders/:id/payments': createChangeHandler('markPaid'),
      'POST /orders/:id/proofs': ({id, body}) => this.addProof(id, body),
      'DELETE /orders/:id/proofs/:id': ({id, childId}) =>
        this.applyChange('deleteProof', id, {
          id: `delete-${childId}`,
          proofId: childId,
        }),
    };
  }

  addProduct(overrides) {
    return this.saveRow(this.products, buildProduct(overrides));
  }

  saveOrder(order) {
    return this.saveRow(this.orders, {
      ...order,
      number: order.number ?? String(this.orders.size + 1),
    });
  }

  /**
   * Makes the next `count` requests that match `route` get `response` (`{status, data}`), or a
   * network error without it. With `isProcessed` they take effect first, as with a lost response.
   */
  failRequests(
    route,
    {response, count = 1, isProcessed = false, matches = () => true} = {},
  ) {
    this.faults.push({route, response, count, isProcessed, matches});
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  /** The axios adapter. */
  handleRequest = async ({method, url, params = {}, data, headers}) => {
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    if (!this.isReachable) {
      throw new Error('Network Error');
    }
    const uuidPattern = /[0-9a-f-]{36}/g;
    const [id, childId] = url.match(uuidPattern) ?? [];
    const route = `${method.toUpperCase()} ${url.replace(uuidPattern, ':id')}`;
    const request = {route, id, childId, params, body: readBody(data), headers};
    this.requests.push(request);

    const fault = this.faults.find(
      row => row.route === route && row.count > 0 && row.matches(request),
    );
    if (!fault) {
      return this.buildResponse(request);
    }
    fault.count -= 1;
    if (fault.isProcessed) {
      await this.buildResponse(request);
    }
    if (!fault.response) {
      throw new Error('Network Error');
    }
    return fault.response;
  };

  async buildResponse(request) {
    const data = await this.routes[request.route]?.(request);
    return data
      ? {status: 200, data: JSON.stringify(data)}
      : buildRefusal(404, 'not_found');
  }

  saveRow(rowsById, row) {
    const savedRow = {...row, revision: ++this.revision};
    rowsById.set(row.id, savedRow);
    return savedRow;
  }

  /** Stores the order that the app itself predicts for the change. */
  applyChange(type, orderId, payload) {
    if (!this.appliedChangeIds.has(payload.id)) {
      this.appliedChangeIds.add(payload.id);
      const createdAt = payload.createdAt ?? new Date().toISOString();
      const entries = [{id: payload.id, type, payload, createdAt}];
      const {syncState, ...order} = applyPendingChanges(
        this.orders.get(orderId),
        entries,
        this.profile.user,
      );
      this.saveOrder(order);
    }
    return this.orders.get(orderId);
  }

  addProof(orderId, {id, takenAt}) {
    const {user} = this.profile;
    const order = this.orders.get(orderId);
    const urls = {
      photoUrl: `/media/${id}.jpg`,
      thumbnailUrl: `/media/${id}-thumbnail.jpg`,
    };
    const proof = {
      id,
      orderId,
      takenAt,
      byUserId: user.id,
      byName: user.name,
      ...urls,
    };
    const otherProofs = order.proofs.filter(row => row.id !== id);
    return {
      ...proof,
      order: this.saveOrder({...order, proofs: [...otherProofs, proof]}),
    };
  }

  listChanges(cursor) {
    const listChangedRows = rowsById =>
      [...rowsById.values()].filter(
        row => row.revision > Number(cursor ?? Infinity),
      );
    return {
      business: {...this.profile.business, revision: this.revision},
      orders: listChangedRows(this.orders),
      products: listChangedRows(this.products),
      nextCursor: String(this.revision),
      hasMore: false,
      serverTime: new Date().toISOString(),
    };
  }
}
