import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';

export const FAULT_WEIGHTS = {
  none: 84,
  lostRequest: 3,
  lostResponse: 4,
  duplicateRequest: 2,
  lateRequest: 1,
  slowResponse: 2,
  errorBeforeCommit: 1.5,
  errorAfterCommit: 1.5,
  captivePortal: 1,
};
const MAX_DELAY_MS = 300;
const SERVER_ERROR = {status: 500, data: 'Internal Server Error'};
const CURSOR_EXPIRED = {
  status: 410,
  data: JSON.stringify({code: 'cursor_expired', message: 'Injected.'}),
};

/** One client's connection to the real server, with a random fault per request. */
export class FaultyNetwork {
  isOnline = true;
  isCursorExpired = false;
  sentOrderIds = new Set();
  backgroundRequests = new Set();

  constructor({random, journal, faultWeights, isIdempotencyDisabled}) {
    this.random = random;
    this.journal = journal;
    this.faultWeights = faultWeights;
    this.isIdempotencyDisabled = isIdempotencyDisabled;
  }

  disableFaults() {
    this.faultWeights = {none: 1};
  }

  /** Resolves once no duplicate or late request is in transit. */
  async waitUntilIdle() {
    await Promise.all(this.backgroundRequests);
  }

  /** `request` is `{method, url, headers, body}`. Resolves with `{status, data}`. */
  async sendRequest(request) {
    if (!this.isOnline) {
      throw new Error('The device is offline.');
    }
    if (this.isCursorExpired && request.url.includes('/changes?cursor=')) {
      this.isCursorExpired = false;
      return CURSOR_EXPIRED;
    }
    const fault = this.random.drawKey(this.faultWeights);
    const delayMs = this.random.drawInteger(0, MAX_DELAY_MS);
    this.journal.incrementCount(`request.${fault}`);
    switch (fault) {
      case 'lostRequest':
        throw new Error('The request was lost.');
      case 'lostResponse':
        await this.forwardRequest(request);
        throw new Error('The response was lost.');
      case 'duplicateRequest':
        this.forwardInBackground(request, 0);
        return this.forwardRequest(request);
      case 'lateRequest':
        this.forwardInBackground(request, delayMs);
        throw new Error('The request timed out and is still in transit.');
      case 'slowResponse':
        return sleep(delayMs, await this.forwardRequest(request));
      case 'errorBeforeCommit':
        return SERVER_ERROR;
      case 'errorAfterCommit':
        await this.forwardRequest(request);
        return SERVER_ERROR;
      case 'captivePortal':
        return {status: 200, data: '<html>Sign in to Wi-Fi</html>'};
      default:
        return this.forwardRequest(request);
    }
  }

  forwardInBackground(request, delayMs) {
    const result = Promise.allSettled([
      sleep(delayMs).then(() => this.forwardRequest(request)),
    ]).then(() => this.backgroundRequests.delete(result));
    this.backgroundRequests.add(result);
  }

  forwardRequest(request) {
    const isOrderCreation =
      request.method === 'POST' && request.url.endsWith('/orders');
    return this.isIdempotencyDisabled && isOrderCreation
      ? this.forwardWithFreshIds(request)
      : this.fetchResponse(request);
  }

  /** Gives a resent order new ids, which is how a server without idempotency would treat it. */
  async forwardWithFreshIds(request) {
    const order = JSON.parse(request.body);
    if (!this.sentOrderIds.has(order.id)) {
      this.sentOrderIds.add(order.id);
      return this.fetchResponse(request);
    }
    const id = randomUUID();
    const items = order.items.map(item => ({...item, id: randomUUID()}));
    const body = JSON.stringify({...order, id, items});
    const {status, data} = await this.fetchResponse({...request, body});
    return {status, data: data.replaceAll(id, order.id)};
  }

  async fetchResponse({url, ...options}) {
    const {method, body} = options;
    const response = await fetch(url, options);
    if (response.ok && body) {
      this.journal.acceptedIds.add(
        typeof body === 'string' ? JSON.parse(body).id : body.get('id'),
      );
    }
    // 503 is the documented answer to a lock or pool timeout, which a busy machine can cause.
    if (response.status === 500) {
      this.journal.violations.push(`${method} ${url} answered with 500.`);
    }
    return {status: response.status, data: await response.text()};
  }
}
