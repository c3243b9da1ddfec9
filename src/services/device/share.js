import Share from 'react-native-share';

import {copyToCache, deleteFromCache} from './files';

const SHARED_DIRECTORY = 'shared';

export const share = {
  async shareText({title, message}) {
    await Share.open({title, subject: title, message, failOnCancel: false});
  },

  async shareFile({uri, name, type}) {
    // The library's Android FileProvider exposes the cache directory only, and
    // the recipient sees the name that the file has on disk.
    const fileName = name.replace(/[^\w.-]+/g, '-');
    const url = await copyToCache(`${SHARED_DIRECTORY}/${fileName}`, uri);
    await Share.open({url, type, failOnCancel: false});
  },

  /** The receiving app may read a copy after `shareFile` resolves, so copies are deleted later. */
  deleteSharedFiles: () => deleteFromCache(SHARED_DIRECTORY),
};
