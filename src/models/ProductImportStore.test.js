import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {ProductImportStore} from './ProductImportStore';

const PREVIEW_ROUTE = 'POST /imports/products/preview';
const IMPORT_ROUTE = 'POST /imports/products';
const FILE = {
  uri: 'file:///import.csv',
  name: 'a.csv',
  type: 'text/csv',
  size: 100,
};

async function createImportStore() {
  const {server, store} = await startSignedInPhone();
  server.routes[PREVIEW_ROUTE] = () => ({counts: {stockChangeCount: 0}});
  return {server, importStore: new ProductImportStore(store)};
}

test('a file over 10 MB is refused without a request', async () => {
  const {server, importStore} = await createImportStore();

  await importStore.selectFile({...FILE, size: 10 * 1024 * 1024 + 1});

  expect(importStore.failure.error.code).toBe('import_file_too_large');
  expect(server.listRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('the import id lasts until the options change', async () => {
  const {server, importStore} = await createImportStore();
  server.failRequests(IMPORT_ROUTE, {count: 3});
  await importStore.selectFile(FILE);

  await importStore.applyImport();
  await importStore.applyImport();
  await importStore.changeOptions({updateStock: false});
  await importStore.applyImport();

  const ids = server.listRequests(IMPORT_ROUTE).map(({body}) => body.id);
  expect(ids[1]).toBe(ids[0]);
  expect(ids[2]).not.toBe(ids[0]);
});
