import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {shareOrdersExport} from './csvExports';

const RANGE = {from: '2027-01-01', to: '2027-01-31'};

test('the export is deleted after it is shared', async () => {
  const {store, services} = await startSignedInPhone();

  await shareOrdersExport(store, RANGE);

  expect(services.calls.shareFile).toEqual([
    {
      uri: 'file:///exports/jualan-orders-2027-01-01-to-2027-01-31.csv',
      name: 'jualan-orders-2027-01-01-to-2027-01-31.csv',
      type: 'text/csv',
    },
  ]);
  expect(services.files.paths.size).toBe(0);
});

test('the export is deleted if sharing fails', async () => {
  const {store, services} = await startSignedInPhone();
  services.share.shareFile = () =>
    Promise.reject(new Error('No share target.'));

  await expect(shareOrdersExport(store, RANGE)).rejects.toThrow(
    'No share target.',
  );

  expect(services.files.paths.size).toBe(0);
});
