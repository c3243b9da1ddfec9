import {
  action,
  computedStruct,
  makeObservable,
  observableRef,
  reaction,
} from 'mobx';
import {CURRENCY_BY_COUNTRY} from '../domain/money';
import * as businessApi from '../services/api/business';
import {
  openCacheStorage,
  openLocalStorage,
} from '../services/storage/businessStorage';
import {AlertStore} from './AlertStore';
import {CartStore} from './CartStore';
import {EXPORT_DIRECTORY} from './csvExports';
import {MediaStore} from './MediaStore';
import {OrderStore} from './OrderStore';
import {ProductStore} from './ProductStore';
import {SyncStore} from './SyncStore';

const BUSINESS_KEY = 'business';

/** One user's view of one business, from sign-in to sign-out. */
export class BusinessStore {
  disposers = [];

  constructor(root, client, {user, member, business}) {
    this.root = root;
    this.client = client;
    this.user = user;
    this.member = member;
    this.businessRow = business;
    makeObservable(this, {
      user: observableRef,
      member: observableRef,
      businessRow: observableRef,
      business: computedStruct,
      setProfile: action,
      setBusiness: action,
    });

    const {storage} = root.services;
    this.cacheStorage = openCacheStorage(storage, user.id, business.id);
    this.localStorage = openLocalStorage(storage, user.id, business.id);
    this.sync = new SyncStore(this);
    this.orders = new OrderStore(this);
    this.products = new ProductStore(this);
    this.cart = new CartStore(this);
    this.media = new MediaStore(this);
    this.alerts = new AlertStore(this);
  }

  /** Omits the revision, which every sale increments, so that only a changed setting renders a screen. */
  get business() {
    return {...this.businessRow, revision: undefined};
  }

  get isOwner() {
    return this.member.role === 'owner';
  }

  get defaultCurrency() {
    return CURRENCY_BY_COUNTRY[this.business.defaultCountry];
  }

  async load() {
    const [business] = await Promise.all([
      this.cacheStorage.read(BUSINESS_KEY),
      this.sync.load(),
      this.cart.load(),
    ]);
    await this.alerts.load();
    this.setBusiness(business ?? this.businessRow);
    this.orders.evictOldOrders();
  }

  start() {
    this.alerts.start();
    this.sync.start();
    this.deleteExportedFiles();
    this.disposers = [
      reaction(
        () => this.businessRow,
        // If this write fails, the next start takes the business from the change feed.
        business =>
          Promise.allSettled([this.cacheStorage.write(BUSINESS_KEY, business)]),
      ),
      // The payment QR must be on the phone before the signal drops.
      reaction(
        () => this.sync.isOnline && this.business.paymentQrUrl,
        url => url && this.media.load(url),
        {fireImmediately: true},
      ),
    ];
  }

  /** Takes effect at once, and resolves when the requests in progress have ended. */
  stop() {
    this.disposers.splice(0).forEach(dispose => dispose());
    this.alerts.stop();
    return this.sync.stop();
  }

  async clearCache() {
    this.stop();
    await Promise.all([
      this.cacheStorage.clear(),
      this.media.clear(),
      this.deleteExportedFiles(),
    ]);
  }

  /** Exports and receipts hold customer details. A file that cannot be deleted is tried next time. */
  async deleteExportedFiles() {
    const {files, share} = this.root.services;
    await Promise.allSettled([
      files.deleteDirectory(EXPORT_DIRECTORY),
      share.deleteSharedFiles(),
    ]);
  }

  setProfile({user, member, business}) {
    this.user = user;
    this.member = member;
    this.setBusiness(business);
  }

  /** Takes the row with the higher revision. After a database restore, `isRestored` overrides it. */
  setBusiness(business, {isRestored = false} = {}) {
    if (isRestored || business.revision > this.businessRow.revision) {
      this.businessRow = business;
    }
  }

  async updateBusiness(request) {
    this.setBusiness(await businessApi.updateBusiness(this.client, request));
  }

  /** Replaces the payment QR with `file`, or removes it if `file` is null. */
  async replacePaymentQr(file) {
    const request = file
      ? businessApi.uploadPaymentQr(this.client, file)
      : businessApi.deletePaymentQr(this.client);
    this.setBusiness(await request);
  }
}
