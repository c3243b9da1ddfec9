<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Courier simulator</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>Courier simulator</header>
    <main>
      <section class="card">
        <h1>1. Add a courier account</h1>
        <p>In Jualan, open Menu, then Couriers, and enter one of these.</p>
        <div id="credentials"></div>
      </section>
      <form class="card" id="parcel">
        <h1>2. Move a parcel</h1>
        <p>
          Give an order that courier and any tracking number, and open the
          order. The parcel advances every minute until you add an event here.
        </p>
        <label for="number">Tracking number</label>
        <input id="number" list="numbers" required autocomplete="off" />
        <datalist id="numbers"></datalist>
        <div class="actions">
          <button value="picked_up">Picked up</button>
          <button value="in_transit">At a hub</button>
          <button value="out_for_delivery">Out for delivery</button>
          <button value="delivered" class="primary">Delivered</button>
          <button value="exception">Nobody home</button>
          <button value="returning">Returning</button>
          <button value="returned">Returned</button>
        </div>
        <p class="note" id="outcome" role="status"></p>
      </form>
    </main>
    <script type="module">
      const findElement = id => document.getElementById(id);
      const createElement = (tag, textContent) =>
        Object.assign(document.createElement(tag), {textContent});

      findElement('parcel').onsubmit = async event => {
        event.preventDefault();
        // Jualan stores a tracking number in upper case, without spaces.
        const number = findElement('number')
          .value.replace(/\s/g, '')
          .toUpperCase();
        const response = await fetch(
          `control/parcels/${encodeURIComponent(number)}/events`,
          {
            method: 'POST',
            headers: {'Content-Type': 'application/json'},
            body: JSON.stringify({stage: event.submitter.value}),
          },
        );
        findElement('outcome').textContent = response.ok
          ? `${event.submitter.textContent}: done; Jualan fetches it at its next poll`
          : `HTTP ${response.status}`;
      };

      const {credentials, trackingNumbers} = await (
        await fetch('control/overview')
      ).json();
      for (const [provider, values] of Object.entries(credentials)) {
        const list = createElement('ul');
        for (const [name, value] of Object.entries(values)) {
          const item = createElement('li', `${name}: `);
          item.append(createElement('code', value));
          list.append(item);
        }
        findElement('credentials').append(createElement('b', provider), list);
      }
      findElement('numbers').append(
        ...trackingNumbers.map(number => new Option(number)),
      );
    </script>
  </body>
</html>
