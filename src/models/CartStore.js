import {
  action,
  computed,
  makeObservable,
  observableRef,
  reaction,
  when,
} from 'mobx';
import {v4 as generateId} from 'uuid';
import {
  buildSale,
  createCart,
  findCartError,
  findPaymentError,
  mergeLine,
  sumQuantitiesBy,
} from '../domain/cart';
import {CodedError} from '../domain/errors';
import {CURRENCY_BY_COUNTRY} from '../domain/money';

// One value holds the current cart and the held ones, so no crash can lose or duplicate a cart.
const CARTS_KEY = 'carts';

const createEmptyCart = () => createCart(generateId());

/** The counter's carts. Edits apply at once and are then saved; a failed save sets `saveError`. */
export class CartStore {
  current = createEmptyCart();
  /** Carts with a `heldAt` time, newest first. */
  held = [];
  saveError = null;
  /** The promise of the sale that is being written, or null. */
  submission = null;

  constructor(businessStore) {
    this.businessStore = businessStore;
    this.storage = businessStore.localStorage;
    this.orders = businessStore.orders;
    this.products = businessStore.products;
    this.clock = businessStore.root.clock;
    makeObservable(this, {
      current: observableRef,
      held: observableRef,
      saveError: observableRef,
      submission: observableRef,
      isEmpty: computed,
      country: computed,
      quantitiesByProductId: computed,
      shortages: computed,
      setCarts: action,
      setSaveError: action,
      completeSale: action,
    });
  }

  get isEmpty() {
    return this.current.items.length === 0;
  }

  get country() {
    return this.isEmpty
      ? this.businessStore.business.defaultCountry
      : this.current.country;
  }

  get currency() {
    return CURRENCY_BY_COUNTRY[this.country];
  }

  get quantitiesByProductId() {
    return sumQuantitiesBy(this.current.items, 'productId');
  }

  /** `{item, qty, stock}` for each line whose variation the sale would take below zero. */
  get shortages() {
    const {items} = this.current;
    const quantities = sumQuantitiesBy(items, 'variationId');
    return items.flatMap(item => {
      const variation = this.products
        .get(item.productId)
        ?.variations.find(({id}) => id === item.variationId);
      const stock = variation ? this.products.getStock(variation) : null;
      const qty = quantities.get(item.variationId);
      return stock !== null && qty > stock ? [{item, qty, stock}] : [];
    });
  }

  async load() {
    this.setCarts((await this.storage.read(CARTS_KEY)) ?? {});
    // The outbox loads concurrently and the order may come from the server later, so this observes.
    reaction(
      () =>
        !this.submission &&
        [this.current, ...this.held].some(cart => this.isSubmitted(cart.id)),
      hasSubmittedCart => hasSubmittedCart && this.removeSubmittedCarts(),
      {fireImmediately: true},
    );
  }

  /** Adds an order line that has no id yet. */
  addLine(line) {
    this.updateCurrent({
      country: this.country,
      items: mergeLine(this.current.items, {...line, id: generateId()}),
    });
  }

  setQuantity(itemId, qty) {
    this.updateCurrent({
      items: this.current.items.map(item =>
        item.id === itemId ? {...item, qty} : item,
      ),
    });
  }

  /** Removing the last line also clears the discount and the customer. */
  removeLine(itemId) {
    const items = this.current.items.filter(item => item.id !== itemId);
    if (items.length === 0) {
      this.clear();
    } else {
      this.updateCurrent({items});
    }
  }

  setDiscount(discount) {
    this.updateCurrent({discount});
  }

  setCustomer(customer) {
    this.updateCurrent({customer});
  }

  clear() {
    this.updateCarts({current: createEmptyCart()});
  }

  hold() {
    this.updateCarts({
      current: createEmptyCart(),
      held: this.listHeldWithCurrent(),
    });
  }

  /** Makes a held cart current. A current cart that has lines is held in exchange. */
  resume(cartId) {
    const cart = this.held.find(({id}) => id === cartId);
    if (cart) {
      this.updateCarts({
        current: cart,
        held: this.listHeldWithCurrent().filter(({id}) => id !== cartId),
      });
    }
  }

  deleteHeld(cartId) {
    this.updateCarts({held: this.held.filter(({id}) => id !== cartId)});
  }

  /**
   * Queues the current cart as an order and empties it, in one write. On failure the cart stays.
   * `payment` is `{paymentMethod, amountTendered, isCashRounded}`. A repeat of `cartId` has no effect.
   */
  completeSale(cartId, payment) {
    if (this.isSubmitted(cartId)) {
      return Promise.resolve();
    }
    this.submission ??= this.writeSale(cartId, payment).finally(
      action(() => {
        this.submission = null;
      }),
    );
    return this.submission;
  }

  async writeSale(cartId, payment) {
    const cart = this.current;
    if (cart.id !== cartId) {
      throw new CodedError(
        'not_found',
        `Cart ${cartId} is not the current cart.`,
      );
    }
    const errorCode = findCartError(cart) ?? findPaymentError(cart, payment);
    if (errorCode) {
      throw new CodedError(
        errorCode,
        `Cart ${cart.id} cannot be sold: ${errorCode}.`,
      );
    }
    const carts = {current: createEmptyCart(), held: this.held};
    const sale = buildSale(cart, payment);
    // A reaction empties the cart in the render that shows the order, not in a second one.
    const cancelReaction = when(
      () => this.isSubmitted(cartId),
      () => this.setCarts(carts),
    );
    await this.orders
      .createOrder(sale, {[CARTS_KEY]: carts})
      .finally(cancelReaction);
    this.setSaveError(null);
  }

  isSubmitted(cartId) {
    return this.orders.get(cartId) !== undefined;
  }

  removeSubmittedCarts() {
    const {current, held} = this;
    this.updateCarts({
      current: this.isSubmitted(current.id) ? createEmptyCart() : current,
      held: held.filter(({id}) => !this.isSubmitted(id)),
    });
  }

  listHeldWithCurrent() {
    return this.isEmpty
      ? this.held
      : [{...this.current, heldAt: this.clock.getCurrentTime()}, ...this.held];
  }

  updateCurrent(fields) {
    this.updateCarts({current: {...this.current, ...fields}});
  }

  updateCarts(carts) {
    // A write queued behind the sale's would store the submitted cart again.
    if (this.submission) {
      return;
    }
    this.setCarts(carts);
    this.storage
      .write(CARTS_KEY, {current: this.current, held: this.held})
      .then(
        () => this.setSaveError(null),
        error => this.setSaveError(error),
      );
  }

  setCarts({current = this.current, held = this.held}) {
    this.current = current;
    this.held = held;
  }

  setSaveError(error) {
    this.saveError = error;
  }
}
