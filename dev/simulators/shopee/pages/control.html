<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shopee simulator</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>Shopee simulator</header>
    <main>
      <p class="card" id="empty" hidden>
        No shop yet. In Jualan, open Menu, then Channels, and connect Shopee.
        Then reload this page.
      </p>
      <section class="card" id="controls" hidden>
        <h1>Act as a buyer or as Shopee</h1>
        <label for="shop">Shop</label>
        <select id="shop"></select>
        <div class="actions" id="shop-actions"></div>
      </section>
      <p class="note" id="result" role="status"></p>
      <div id="orders"></div>
    </main>
    <template id="order">
      <section class="card">
        <b></b>
        <p class="note"></p>
        <div class="actions"></div>
      </section>
    </template>
    <script type="module">
      const SHOP_ACTIONS = [
        ['Place an order', 'orders'],
        [
          'Cash on delivery',
          'orders',
          {isCod: true, isMasked: true, lines: [{sku: 'MKL-250'}]},
        ],
        [
          'Bundle deal',
          'orders',
          {lines: [{sku: 'SBG-200', quantity: 3, bundleTotal: 4000}]},
        ],
        ['Order without a push', 'orders', {shouldPush: false}],
        ['Expire the token', 'expire-token'],
        ['Fail the next call', 'failures', {kind: 'rate_limit'}],
        ['Revoke access', 'revoke'],
      ];
      const CANCEL = ['Cancel', 'status', {status: 'CANCELLED'}];
      const RETURN = ['Return', 'return'];
      const ACTIONS_BY_STATUS = {
        UNPAID: [['Pay', 'advance'], CANCEL],
        READY_TO_SHIP: [['Arrange shipment', 'advance'], CANCEL],
        PROCESSED: [['Pick up', 'advance'], CANCEL],
        SHIPPED: [
          ['Deliver', 'advance'],
          ['Scan at a hub', 'events'],
        ],
        TO_CONFIRM_RECEIVE: [['Complete', 'advance'], RETURN],
        COMPLETED: [RETURN],
      };
      const findElement = id => document.getElementById(id);
      const getShopUrl = () => `control/shops/${findElement('shop').value}`;
      const fetchJson = async url => (await fetch(url)).json();

      async function runAction(label, path, body) {
        const response = await fetch(`${getShopUrl()}/${path}`, {
          method: 'POST',
          headers: {'Content-Type': 'application/json'},
          body: JSON.stringify(body ?? {}),
        });
        const result = response.status === 200 ? await response.json() : {};
        const outcome =
          result.isPushDelivered === false
            ? 'done; Jualan finds it at its next poll'
            : 'done';
        findElement('result').textContent =
          `${label}: ${response.ok ? outcome : `HTTP ${response.status}`}`;
        await renderOrders();
      }

      function createButtons(actions, pathPrefix = '') {
        return actions.map(([label, path, body], index) =>
          Object.assign(document.createElement('button'), {
            textContent: label,
            className: index === 0 && actions.length > 1 ? 'primary' : '',
            onclick: () => runAction(label, pathPrefix + path, body),
          }),
        );
      }

      function createOrderCard(order) {
        const card = findElement('order').content.cloneNode(true);
        const total = `${order.currency} ${(order.total / 100).toFixed(2)}`;
        const actions = [
          ...(ACTIONS_BY_STATUS[order.status] ?? []),
          ['Push again', 'push'],
        ];
        card.querySelector('b').textContent = `${order.buyerName} · ${total}`;
        card.querySelector('p').textContent =
          `${order.orderSn} · ${order.status}`;
        card
          .querySelector('.actions')
          .append(...createButtons(actions, `orders/${order.orderSn}/`));
        return card;
      }

      async function renderOrders() {
        const orders = await fetchJson(`${getShopUrl()}/orders`);
        findElement('orders').replaceChildren(...orders.map(createOrderCard));
      }

      const shops = await fetchJson('control/shops');
      findElement(shops.length ? 'controls' : 'empty').hidden = false;
      if (shops.length) {
        findElement('shop').append(
          ...shops.map(
            shop => new Option(`${shop.name} (${shop.id})`, shop.id),
          ),
        );
        findElement('shop').onchange = renderOrders;
        findElement('shop-actions').append(...createButtons(SHOP_ACTIONS));
        await renderOrders();
      }
    </script>
  </body>
</html>
