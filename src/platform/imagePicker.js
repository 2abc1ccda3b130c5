import { NativeModules, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const MAX_SIZE_PX = 2048;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_SIZE_PX,
  maxHeight: MAX_SIZE_PX,
  quality: 0.8,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

async function takePhoto() {
  // Without access, the library shows a black viewfinder on iOS and reports no error.
  if (Platform.OS === 'ios' && !(await NativeModules.SystemSettings.requestCameraAccess())) {
    return { errorCode: 'permission' };
  }
  return launchCamera(PICKER_OPTIONS);
}

export const imagePicker = {
  async pickImages({ source, maxCount }) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = source === 'camera'
      ? await takePhoto()
      : await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount });
    if (errorCode) {
      const error = new Error(`Picking images from ${source} failed: ${errorMessage ?? errorCode}`);
      throw Object.assign(error, { code: errorCode === 'permission' ? 'denied' : 'unavailable' });
    }
    // Older Android pickers ignore selectionLimit, and iOS reports the unregistered type image/jpg.
    return assets.slice(0, maxCount).map(({ uri, type }) => ({
      uri,
      mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
    }));
  },
};
