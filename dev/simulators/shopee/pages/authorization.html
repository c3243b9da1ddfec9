<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Authorise Jualan · Shopee simulator</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>Shopee simulator</header>
    <main>
      <form class="card" method="post">
        <h1>Authorise Jualan</h1>
        <p>Jualan asks to read this information from <b>$shop_name</b>:</p>
        <ul>
          <li>Orders, payments and returns</li>
          <li>Tracking numbers and delivery updates</li>
          <li>Products, prices and stock</li>
        </ul>
        <label for="shop">Shop</label>
        <select id="shop" name="shop">
          <option value="new">New shop with 30 days of orders</option>
          <option value="empty">New shop with no orders</option>
          $shop_options
        </select>
        <div class="actions">
          <button class="primary" name="decision" value="confirm">
            Confirm authorisation
          </button>
          <button name="decision" value="cancel">Cancel</button>
        </div>
      </form>
      <p class="note">
        This is not Shopee, and it uses no real account. After connecting, place
        orders on the <a href="./" target="_blank">control page</a>.
      </p>
    </main>
  </body>
</html>
