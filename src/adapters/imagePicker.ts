import {Dirs, FileSystem} from 'react-native-file-access';
import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '../shared/services';

/** Keeps any camera's photo below the server's byte and pixel limits. */
const MAX_IMAGE_SIZE = 1024;

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** A `file:` URI is the library's copy. Any other URI is the user's original. */
async function deleteReturnedCopy(uri: string): Promise<void> {
  if (uri.startsWith('file://')) {
    await FileSystem.unlink(uri);
  }
}

/**
 * On Android the library also caches a full-size copy, with its EXIF location,
 * and does not return that copy's path.
 */
async function deleteCachedCopies(): Promise<void> {
  const fileNames = await FileSystem.ls(Dirs.CacheDir);
  await Promise.all(
    fileNames
      .filter(fileName => fileName.startsWith(ANDROID_COPY_PREFIX))
      .map(fileName => FileSystem.unlink(`${Dirs.CacheDir}/${fileName}`)),
  );
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const {didCancel, assets, errorCode, errorMessage} =
      await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_IMAGE_SIZE,
        maxHeight: MAX_IMAGE_SIZE,
        // Any value below 1 makes the library re-encode HEIC as JPEG.
        quality: 0.9,
      });
    if (didCancel) {
      return null;
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(
        `launchImageLibrary returned no image: errorCode=${errorCode} errorMessage=${errorMessage}`,
      );
    }
    const response = await fetch(asset.uri);
    const content = await response.blob();
    await deleteReturnedCopy(asset.uri);
    await deleteCachedCopies();
    return {content, mediaType: asset.type ?? 'image/jpeg'};
  },
};
