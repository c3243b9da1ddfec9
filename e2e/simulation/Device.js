import {FakeSignal} from '../../dev/standIns/FakeSignal';
import {MemoryFiles} from '../../dev/standIns/MemoryFiles';
import {createMemoryKeychain} from '../../dev/standIns/memoryKeychain';
import {MemoryStorage} from '../../dev/standIns/MemoryStorage';
import {AppProcess} from './AppProcess';
import {FaultyNetwork} from './FaultyNetwork';
import {OPERATION_WEIGHTS, OPERATIONS} from './operations';

const WRITE_FAILURE_PROBABILITY = 0.02;
// A user who is this far ahead of the server waits, so that the outbox stays bounded.
const MAX_BACKLOG_COUNT = 5;
const CHECKED_SALE_COUNT = 5;
const EXPECTED_ERROR_CODES = [
  'storage_failed',
  'unreachable',
  'server_error',
  'unauthorized',
];
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

class PhotoFiles extends MemoryFiles {
  async createUploadPart() {
    return new Blob([ONE_PIXEL_PNG], {type: 'image/png'});
  }
}

/** A phone and its user. Its storage, files and keychain outlive each `AppProcess`. */
export class Device {
  storage = new MemoryStorage();
  files = new PhotoFiles();
  keychain = createMemoryKeychain();
  networkSignal = new FakeSignal(true);
  clockSkewMs = 0;
  writeFailureProbability = WRITE_FAILURE_PROBABILITY;
  process = null;
  /** `{id, total}` of the sales confirmed since the last sign-in. */
  recentSales = [];
  /** `{undo, entry}` of the status change whose toast is showing, or null. */
  undoToast = null;

  constructor({name, account, random, journal, ...networkOptions}) {
    this.name = name;
    this.account = account;
    this.apiUrl = account.apiUrl;
    this.journal = journal;
    this.operationRandom = random.createChild('operations');
    this.random = random.createChild('arguments');
    this.storageRandom = random.createChild('storage');
    this.network = new FaultyNetwork({
      random: random.createChild('network'),
      journal,
      ...networkOptions,
    });
  }

  get store() {
    return this.process.root.session.businessStore;
  }

  setOnline(isOnline) {
    this.network.isOnline = isOnline;
    this.networkSignal.setValue(isOnline);
  }

  disableFaults() {
    this.network.disableFaults();
    this.writeFailureProbability = 0;
    this.process.stepsUntilCrash = Infinity;
    this.setOnline(true);
  }

  /** Runs `action` until it ends or the process crashes. An error that a user would retry is counted. */
  async runAction(action) {
    try {
      await this.process.waitUnlessCrashed(action());
    } catch (error) {
      if (!EXPECTED_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      this.journal.incrementCount(`errorShown.${error.code}`);
    }
  }

  /** Launches the app and signs in, as often as crashes and faults require. */
  async openApp() {
    while (!this.process || this.process.isCrashed || !this.store) {
      this.undoToast = null;
      if (!this.process || this.process.isCrashed) {
        this.journal.incrementCount('app.launch');
        this.process = new AppProcess(this);
        await this.runAction(() => this.process.root.start());
      } else {
        this.journal.incrementCount('app.signIn');
        this.recentSales = [];
        this.setOnline(true);
        const {email, password} = this.account;
        const {session} = this.process.root;
        await this.runAction(() => session.signIn({email, password}));
      }
    }
  }

  checkRecentSales() {
    this.recentSales = this.recentSales.slice(-CHECKED_SALE_COUNT);
    for (const {id, total} of this.recentSales) {
      const shownTotal = this.store.orders.get(id)?.total;
      if (shownTotal !== total) {
        this.journal.violations.push(
          `${this.name} shows total ${shownTotal} for sale ${id}; expected ${total}.`,
        );
      }
    }
  }

  async waitForBacklog() {
    const {pendingEntries, sender} = this.store.sync;
    const creations = pendingEntries.filter(({type}) => type === 'createOrder');
    if (this.network.isOnline && creations.length > MAX_BACKLOG_COUNT) {
      await this.runAction(() => sender.flush());
    }
  }

  /** Runs one random operation. One that has nothing to act on is replaced by another. */
  async runOperation() {
    await this.openApp();
    await this.waitForBacklog();
    await this.openApp();
    this.checkRecentSales();
    let name;
    let action;
    while (!action) {
      name = this.operationRandom.drawKey(OPERATION_WEIGHTS);
      action = OPERATIONS[name](this);
    }
    this.journal.incrementCount(`operation.${name}`);
    await this.runAction(action);
  }
}
