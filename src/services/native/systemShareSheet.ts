import Share from 'react-native-share';

import type { ShareSheet } from '../services';

export const systemShareSheet: ShareSheet = {
  async shareFile({ uri, fileName, mimeType }) {
    // The `filename` option is for base64 data; a file takes its name from `url`.
    await Share.open({
      url: uri,
      type: mimeType,
      subject: fileName,
      failOnCancel: false,
    });
  },

  async shareText({ subject, message }) {
    await Share.open({ subject, message, failOnCancel: false });
  },
};
