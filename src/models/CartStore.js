const CART_KEY = 'cart';

export class CartStore {
  constructor(businessStore) {
    this.storage = businessStore.localStorage;
  }

  async load() {
    this.cart = await this.storage.read(CART_KEY);
  }
}
