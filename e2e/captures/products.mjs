import {
  failRequests,
  holdRequests,
  restartFirstLoad,
} from '../support/captureSteps.mjs';
import {LARGE_AMOUNT, LONG_PRODUCT_NAME} from '../support/longValues.mjs';
import {
  buildCsvFile,
  getProductRow,
  sellProduct,
  TWO_STORE_LINES,
} from '../support/productSteps.mjs';

const HEADER = 'Name,Variation,SKU,Price,Stock,Supplier';
const VALID_LINES = [
  HEADER,
  'Tote Bag,,TOT-01,26.00,14,Anyam',
  'Batik Scarf,Indigo,SCF-IND,45.00,8,Seri',
  'Batik Scarf,Maroon,SCF-MAR,45.00,2.5,Seri',
];

const openList = (phone, t) => phone.openTab(t('common.tabs.Products'));

async function openDetail(phone, t, name) {
  await openList(phone, t);
  await phone.page.getByRole('searchbox').fill(name);
  await getProductRow(phone, name).click();
}

async function openEditForm(phone, t, name) {
  await openDetail(phone, t, name);
  await phone.tap(t('common.edit'));
}

async function openNewForm(phone, t) {
  await openList(phone, t);
  await phone.tap(t('products.list.add'));
}

async function openHistory(phone, t) {
  await openDetail(phone, t, 'Tote Bag');
  await getProductRow(phone, 'Red').click();
}

async function openImport(phone, t, lines) {
  await openList(phone, t);
  await phone.tap(t('products.import.title'));
  if (lines) {
    await phone.pickFile(t('products.import.choose'), buildCsvFile(lines));
  }
}

async function startImport(phone, t) {
  await openImport(phone, t, VALID_LINES);
  await phone.tap(t('products.import.submit', {count: 2, products: 2}));
}

const waitForText = (phone, text) => phone.getText(text).waitFor();

function defineScenes(account, showByName) {
  return Object.entries(showByName).map(([name, show]) => ({
    name: `products-${name}`,
    account,
    show: (phone, context) => show(phone, context.t, context.account),
  }));
}

export const scenes = [
  ...defineScenes('owner', {
    async list(phone, t) {
      await openList(phone, t);
      await getProductRow(phone, 'Batik Scarf').waitFor();
    },
    async 'list-low-stock-offline'(phone, t) {
      await openList(phone, t);
      await phone.page
        .getByRole('radio', {name: t('products.list.filters.low')})
        .click();
      await phone.setOffline(true);
    },
    async 'list-unknown-barcode'(phone, t) {
      await openList(phone, t);
      await phone.tap(t('common.scanner.title'));
      await phone.scanCode('9556001234567');
    },
    async 'list-sort'(phone, t) {
      await openList(phone, t);
      await phone.tap(t('products.sort.title'));
    },
    async detail(phone, t) {
      await openDetail(phone, t, 'Tote Bag');
      await waitForText(phone, t('products.sales.units'));
    },
    async 'detail-loading'(phone, t) {
      await holdRequests(phone, '**/products/*/sales');
      await openDetail(phone, t, 'Tote Bag');
      await phone.page.getByRole('progressbar').scrollIntoViewIfNeeded();
    },
    async 'detail-offline'(phone, t) {
      await openList(phone, t);
      await getProductRow(phone, 'Batik Scarf').waitFor();
      await phone.setOffline(true);
      await openDetail(phone, t, 'Tote Bag');
      await phone.getButton(t('common.retry')).scrollIntoViewIfNeeded();
    },
    async 'form-edit'(phone, t) {
      await openEditForm(phone, t, 'Tote Bag');
    },
    async 'form-delete'(phone, t) {
      await openEditForm(phone, t, 'Tote Bag');
      await phone.tap(t('common.delete'));
    },
    async 'form-variation-errors'(phone, t) {
      await openEditForm(phone, t, 'Tote Bag');
      await phone.tap(t('products.form.addBarcodes'));
      await phone
        .getField(t('products.form.variationLabels.label', {number: 2}))
        .fill('red');
      await phone
        .getField(t('products.form.variationLabels.price', {number: 2}))
        .fill('2,7,0');
      await phone.tap(t('common.saveChanges'));
    },
    async 'form-stock-loss'(phone, t) {
      await openEditForm(phone, t, 'Enamel Mug');
      await phone.tap(t('products.form.addVariation'));
      await phone
        .getField(t('products.form.variationLabels.label', {number: 1}))
        .fill('White');
      await phone
        .getField(t('products.form.variationLabels.stock', {number: 1}))
        .fill('999');
      await phone.tap(t('common.saveChanges'));
    },
    async 'stock-history'(phone, t) {
      await openHistory(phone, t);
      await waitForText(phone, t('products.history.movements'));
    },
    async 'stock-history-loading'(phone, t) {
      await holdRequests(phone, /stock-movements/);
      await openHistory(phone, t);
    },
    async 'stock-history-error'(phone, t) {
      await failRequests(phone, /stock-movements/);
      await openHistory(phone, t);
      await phone.getButton(t('common.retry')).waitFor();
    },
    async 'stock-adjust'(phone, t) {
      await openDetail(phone, t, 'Pandan Candle');
      await phone.tap(t('products.stock.adjust'));
      await phone.getField(t('products.stock.quantity.add')).fill('12');
    },
    async 'stock-untrack'(phone, t) {
      await openDetail(phone, t, 'Pandan Candle');
      await phone.tap(t('products.stock.adjust'));
      await phone.tap(t('products.stock.untrack'));
    },
  }),
  ...defineScenes('staff', {
    'list-staff': openList,
    'detail-staff': (phone, t) => openDetail(phone, t, 'Pandan Candle'),
  }),
  ...defineScenes('emptyOwner', {
    async 'list-empty'(phone, t) {
      await openList(phone, t);
      await waitForText(phone, t('products.list.empty.catalogue.title'));
    },
    async 'list-long-values'(phone, t, account) {
      await account.createProduct({
        name: LONG_PRODUCT_NAME,
        basePrice: LARGE_AMOUNT,
        variations: [
          {label: 'Small', stock: 0},
          {label: 'Large', price: LARGE_AMOUNT + 100, stock: 1200},
        ],
      });
      await account.createProduct();
      await openList(phone, t);
      await getProductRow(phone, 'Tote Bag').waitFor();
    },
    async 'detail-below-zero'(phone, t, account) {
      const product = await account.createProduct({
        name: LONG_PRODUCT_NAME,
        basePrice: LARGE_AMOUNT,
        active: false,
        stock: 1,
      });
      await sellProduct(account, product, 3);
      await openDetail(phone, t, 'Hand-woven');
      await waitForText(phone, t('products.detail.belowZeroTitle'));
    },
    async 'detail-deleted'(phone, t, account) {
      const product = await account.createProduct();
      await openDetail(phone, t, product.name);
      await account.request('DELETE', `/products/${product.id}`);
      await waitForText(phone, t('products.deleted.title'));
    },
    async 'stock-history-empty'(phone, t, account) {
      await openDetail(phone, t, (await account.createProduct()).name);
      await phone.tap(t('products.history.title'));
      await waitForText(phone, t('products.history.emptyTitle'));
    },
    'list-loading': (phone, t) =>
      restartFirstLoad(phone, t('common.tabs.Products'), () => {}),
    'list-error': (phone, t) =>
      restartFirstLoad(phone, t('common.tabs.Products'), route =>
        route.abort(),
      ),
    async 'form-errors'(phone, t) {
      await openNewForm(phone, t);
      await phone.tap(t('products.form.save'));
    },
    'form-new': openNewForm,
    async 'form-camera-denied'(phone, t) {
      await openNewForm(phone, t);
      await phone.denyCamera();
      await phone.tap(t('products.picture.camera'));
    },
    async 'form-offline'(phone, t) {
      await openNewForm(phone, t);
      await phone.setOffline(true);
      await phone.getField(t('products.form.name')).fill('Tote Bag');
      await phone.getField(t('products.form.basePrice')).fill('25.00');
      await phone.tap(t('products.form.save'));
    },
    'import-start': (phone, t) => openImport(phone, t),
    async 'import-preview'(phone, t, account) {
      await account.createProduct({sku: 'TOT-01', stock: 10});
      await openImport(phone, t, VALID_LINES);
      await waitForText(phone, t('products.import.sample'));
    },
    async 'import-errors'(phone, t) {
      await openImport(phone, t, [
        HEADER,
        'Mug,,MUG,free,5,',
        'Candle,,9.55612E+12,32,5,',
        'Scarf,,SCF,,2,',
      ]);
      await waitForText(phone, t('products.import.errors'));
    },
    async 'import-unreadable'(phone, t) {
      await openImport(phone, t, ['Customer,Phone', 'Aina,0123456789']);
      await phone.getButton(t('products.import.chooseAnother')).waitFor();
    },
    async 'import-stores'(phone, t) {
      await openImport(phone, t, TWO_STORE_LINES);
      await waitForText(phone, t('products.import.storeTitle'));
    },
    async 'import-progress'(phone, t) {
      await holdRequests(phone, /imports\/products$/);
      await startImport(phone, t);
    },
    async 'import-done'(phone, t) {
      await startImport(phone, t);
      await waitForText(phone, t('products.import.doneTitle'));
    },
  }),
];
