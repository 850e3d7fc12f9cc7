import {FileSystem} from 'react-native-file-access';
import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '../shared/services';

/** Keeps any camera's photo below the server's byte and pixel limits. */
const MAX_IMAGE_SIZE = 1024;

/** A `file:` URI is the library's copy. Any other URI is the user's original. */
async function deleteTemporaryCopy(uri: string): Promise<void> {
  if (uri.startsWith('file://')) {
    await FileSystem.unlink(uri);
  }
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
    await deleteTemporaryCopy(asset.uri);
    return {content, mediaType: asset.type ?? 'image/jpeg'};
  },
};
