import {setTimeout as sleep} from 'node:timers/promises';
import {FaultyNetwork} from './FaultyNetwork';

const REDELIVERY_PROBABILITY = 0.3;
const MAX_INTERVAL_MS = 400;

/** A website that posts each order until it is acknowledged, and repeats old ones. */
export class WebhookSender {
  deliveredOrders = [];

  constructor({apiUrl, key, skus, random, journal, ...networkOptions}) {
    this.url = `${apiUrl}/webhooks/website`;
    this.headers = {'Content-Type': 'application/json', 'X-Business-Key': key};
    this.skus = skus;
    this.journal = journal;
    this.random = random.createChild('arguments');
    this.network = new FaultyNetwork({
      random: random.createChild('network'),
      journal,
      ...networkOptions,
    });
  }

  async runOperation() {
    const {random, journal} = this;
    await sleep(random.drawInteger(0, MAX_INTERVAL_MS));
    const oldOrder = random.drawItem(this.deliveredOrders);
    if (random.drawBoolean(REDELIVERY_PROBABILITY) && oldOrder) {
      journal.incrementCount('operation.redeliverWebhook');
      await this.deliverOrder(oldOrder);
      return;
    }
    journal.incrementCount('operation.deliverWebhook');
    const customerName = journal.generateLabel('Website');
    const item = {
      sku: random.drawItem(this.skus),
      name: 'Website item',
      unitPrice: random.drawInteger(100, 9000),
      qty: random.drawInteger(1, 3),
    };
    const order = {
      externalRef: customerName,
      customerName,
      country: 'MY',
      items: [item],
    };
    await this.deliverOrder(order);
    this.deliveredOrders.push(order);
    journal.ordersByName.set(customerName, {
      state: 'confirmed',
      total: item.unitPrice * item.qty,
    });
  }

  async deliverOrder(order) {
    const {url, headers} = this;
    const request = {method: 'POST', url, headers, body: JSON.stringify(order)};
    let response;
    do {
      response = await this.network.sendRequest(request).catch(() => null);
      if (response?.status >= 400 && response.status < 500) {
        throw new Error(`The webhook was refused: ${response.data}`);
      }
    } while (!response?.data.includes(order.externalRef));
  }
}
