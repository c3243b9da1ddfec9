import Share from 'react-native-share';

import {deleteFromCache} from './files';
import {share} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('./files', () => ({
  copyToCache: async path => `file:///cache/${path}`,
  deleteFromCache: jest.fn(),
}));

const FILE = {
  uri: 'file:///files/1.pdf',
  name: 'Resit #10/1.pdf',
  type: 'application/pdf',
};
const TEXT = {title: 'Order', message: 'RM25.00'};

test('shareText passes the title and message', async () => {
  await share.shareText(TEXT);

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining(TEXT));
});

test('shareFile shares a cached copy under a safe name', async () => {
  await share.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///cache/shared/Resit-10-1.pdf',
      type: 'application/pdf',
    }),
  );
});

describe.each([
  ['shareText', TEXT],
  ['shareFile', FILE],
])('%s', (method, content) => {
  test('resolves when the user cancels', async () => {
    Share.open.mockImplementationOnce(async ({failOnCancel = true}) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true};
    });

    await expect(share[method](content)).resolves.toBeUndefined();
  });

  test('rejects on a native error', async () => {
    Share.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(share[method](content)).rejects.toThrow('not_available');
  });
});

test('deleteSharedFiles deletes the cached copies', async () => {
  await share.deleteSharedFiles();

  expect(deleteFromCache).toHaveBeenCalledWith('shared');
});
