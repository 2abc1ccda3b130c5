import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { convertPathToUri } from './fileUris';

export const viewCapture = {
  async captureView(ref, { width, height }) {
    if (Platform.OS === 'android') {
      return captureRef(ref, { format: 'png', width, height });
    }
    // On iOS the library takes points instead of pixels, and returns a path instead of a URI.
    const scale = PixelRatio.get();
    const options = { format: 'png', width: width / scale, height: height / scale };
    return convertPathToUri(await captureRef(ref, options));
  },
};
