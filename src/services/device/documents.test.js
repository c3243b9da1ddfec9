import {keepLocalCopy, pick} from '@react-native-documents/picker';

import {documents} from './documents';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const createPickerError = code => Object.assign(new Error(code), {code});

beforeEach(() => {
  pick.mockResolvedValue([{uri: 'content://1', name: 'Stok.csv', size: 120}]);
});

test('a picked file is a local copy under its original name', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/1/import.csv'},
  ]);

  expect(await documents.pickCsvFile()).toEqual({
    status: 'picked',
    file: {
      uri: 'file:///cache/1/import.csv',
      name: 'Stok.csv',
      type: 'text/csv',
      size: 120,
    },
  });
});

test('dismissing the picker resolves as cancelled', async () => {
  pick.mockRejectedValue(createPickerError('OPERATION_CANCELED'));

  expect(await documents.pickCsvFile()).toEqual({status: 'cancelled'});
});

test('any other picker error rejects', async () => {
  pick.mockRejectedValue(createPickerError('UNABLE_TO_OPEN_FILE_TYPE'));

  await expect(documents.pickCsvFile()).rejects.toThrow('UNABLE_TO_OPEN');
});

test('a failed copy rejects', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(documents.pickCsvFile()).rejects.toThrow('ENOSPC');
});
