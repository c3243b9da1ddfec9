import {randomUUID} from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export const generateEmail = () => `${randomUUID()}@example.com`;

/** One user's calls to the real API, for setting up data and checking what the server holds. */
export class Account {
  constructor(apiUrl, email, password = PASSWORD) {
    this.apiUrl = apiUrl;
    this.email = email;
    this.password = password;
  }

  static async signUp(apiUrl, name) {
    const account = new Account(apiUrl, generateEmail());
    const {email, password} = account;
    account.token = (
      await account.post('/auth/signup', {name, email, password})
    ).token;
    return account;
  }

  static async signIn(apiUrl, {email, password}) {
    const account = new Account(apiUrl, email, password);
    account.token = (
      await account.post('/auth/signin', {email, password})
    ).token;
    return account;
  }

  static async createOwner(apiUrl, business = {}) {
    const owner = await Account.signUp(apiUrl, 'Aina Rahman');
    await owner.post('/businesses', {
      id: randomUUID(),
      name: 'Kedai Demo',
      defaultCountry: 'MY',
      ...business,
    });
    return owner;
  }

  async createStaff() {
    const staff = await Account.signUp(this.apiUrl, 'Hafiz Ismail');
    const {code} = await this.post('/invites', {id: randomUUID()});
    await staff.post('/invites/accept', {code});
    return staff;
  }

  /** Resolves with the raw response. */
  send(method, path, body, headers = {}) {
    return fetch(this.apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${this.token}`,
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
  }

  async request(method, path, body, headers) {
    const response = await this.send(method, path, body, headers);
    if (!response.ok) {
      throw new Error(
        `${method} ${path} answered with status ${response.status}: ${await response.text()}`,
      );
    }
    return response.status === 204 ? null : response.json();
  }

  get(path) {
    return this.request('GET', path);
  }

  post(path, body, headers) {
    return this.request('POST', path, body, headers);
  }

  createProduct({variations = [], ...overrides} = {}) {
    return this.post('/products', {
      id: randomUUID(),
      name: 'Tote Bag',
      basePrice: 2500,
      variations: variations.map(variation => ({
        id: randomUUID(),
        ...variation,
      })),
      ...overrides,
    });
  }

  /** `items` may be partial; each defaults to one RM25.00 custom line. */
  createOrder({items = [{}], ...overrides} = {}) {
    return this.post('/orders', {
      id: randomUUID(),
      source: 'manual',
      country: 'MY',
      items: items.map(item => ({
        id: randomUUID(),
        nameSnapshot: 'Gift Wrap',
        unitPrice: 2500,
        qty: 1,
        ...item,
      })),
      ...overrides,
    });
  }

  createSale(overrides) {
    return this.createOrder({
      source: 'instore',
      paymentMethod: 'cash',
      ...overrides,
    });
  }

  /** Moves the order through `statuses` and resolves with it. */
  async moveOrder(order, ...statuses) {
    let movedOrder = order;
    for (const to of statuses) {
      const needsShipment = to === 'in_transit' && !movedOrder.shipment;
      const result = await this.post(`/orders/${order.id}/status`, {
        id: randomUUID(),
        from: movedOrder.status,
        to,
        updatedAt: new Date().toISOString(),
        shipment: needsShipment
          ? {courier: 'jnt', trackingNumber: '630000000001'}
          : undefined,
      });
      movedOrder = result.order;
    }
    return movedOrder;
  }

  async listOrders() {
    return (await this.get('/orders?limit=500')).items;
  }
}
