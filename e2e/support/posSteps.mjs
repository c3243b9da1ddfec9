const QR_MODULE_COUNT = 29;

/** Finds the buttons whose name starts with `firstPart` and a comma, such as a product tile. */
export function getButtonStartingWith(phone, firstPart) {
  const escapedPart = firstPart.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return phone.page.getByRole('button', {name: new RegExp(`^${escapedPart},`)});
}

export async function addToCart(phone, ...productNames) {
  for (const name of productNames) {
    await getButtonStartingWith(phone, name).click();
  }
}

export function openCart(phone, label = 'View cart') {
  return getButtonStartingWith(phone, label).click();
}

/** Goes from Sell to Payment. `total` is formatted, such as `RM25.00`. */
export async function openPayment(phone, total) {
  await openCart(phone);
  await phone.tap(`Pay ${total}`);
  await phone.page.getByRole('heading', {name: 'Payment'}).waitFor();
}

export async function typeOnKeypad(phone, digits) {
  for (const digit of digits) {
    await phone.tap(digit);
  }
}

/** Sells the cart for exact cash and returns to Sell. */
export async function sellForExactCash(phone, total) {
  await openPayment(phone, total);
  await phone.tap(`Pay ${total}`);
  await phone.tap('New sale');
}

/** Draws a pattern that resembles a QR code and encodes nothing. Resolves with a file to pick. */
export async function createQrPicture(phone) {
  const dataUrl = await phone.page.evaluate(moduleCount => {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = (moduleCount + 4) * 16;
    const context = canvas.getContext('2d');
    context.scale(16, 16);
    const fillSquare = (color, x, y, size) => {
      context.fillStyle = color;
      context.fillRect(x + 2, y + 2, size, size);
    };
    fillSquare('white', -2, -2, moduleCount + 4);
    for (let index = 0; index < moduleCount ** 2; index += 1) {
      const color = Math.sin(index ** 2) > 0 ? 'black' : 'white';
      fillSquare(
        color,
        index % moduleCount,
        Math.floor(index / moduleCount),
        1,
      );
    }
    const far = moduleCount - 7;
    for (const [x, y] of [
      [0, 0],
      [far, 0],
      [0, far],
    ]) {
      ['white', 'black', 'white', 'black'].forEach((color, ring) =>
        fillSquare(color, x - 1 + ring, y - 1 + ring, 9 - 2 * ring),
      );
    }
    return canvas.toDataURL();
  }, QR_MODULE_COUNT);
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return {name: 'qr.png', mimeType: 'image/png', buffer};
}
