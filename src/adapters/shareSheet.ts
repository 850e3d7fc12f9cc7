import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import {readDataUrl} from '../shared/blob';
import type {SharedFile, ShareSheet} from '../shared/services';

const SHARED_DIRECTORY = `${Dirs.CacheDir}/shared`;

async function deleteSharedFiles(): Promise<void> {
  if (await FileSystem.exists(SHARED_DIRECTORY)) {
    await FileSystem.unlink(SHARED_DIRECTORY);
  }
}

/** Replaces the previously shared file, and returns the new file's path. */
async function writeSharedFile({name, content}: SharedFile): Promise<string> {
  const path = `${SHARED_DIRECTORY}/${name}`;
  const base64 = (await readDataUrl(content)).replace(/^[^,]*,/, '');
  await deleteSharedFiles();
  await FileSystem.mkdir(SHARED_DIRECTORY);
  await FileSystem.writeFile(path, base64, 'base64');
  return path;
}

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  // The file must remain: on Android, `open` resolves before the chosen app reads it.
  async shareFile(file) {
    await Share.open({
      url: `file://${await writeSharedFile(file)}`,
      type: file.mediaType,
      failOnCancel: false,
    });
  },

  deleteSharedFiles,
};
