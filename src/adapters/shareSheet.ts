import Share from 'react-native-share';
import {readDataUrl} from '../shared/blob';
import type {ShareSheet} from '../shared/services';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async shareFile({name, mediaType, content}) {
    await Share.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [await readDataUrl(content)],
      filenames: [name],
      type: mediaType,
      // The library's Android FileProvider does not cover the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
