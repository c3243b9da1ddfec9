import Share from 'react-native-share';

import {copyToCache} from './files';

export const share = {
  async shareText({title, message}) {
    await Share.open({title, subject: title, message, failOnCancel: false});
  },

  async shareFile({uri, name, type}) {
    // The library's Android FileProvider exposes the cache directory only, and
    // the recipient sees the name that the file has on disk.
    const fileName = name.replace(/[^\w.-]+/g, '-');
    const url = await copyToCache(`shared/${fileName}`, uri);
    await Share.open({url, type, failOnCancel: false});
  },
};
