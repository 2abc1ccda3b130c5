import { readFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, pick } from '@react-native-documents/picker';

import { convertUriToPath } from './fileUris';

export const documentPicker = {
  async pickFiles() {
    try {
      // Neither system has a dependable type for GPX, so a type filter would hide valid files.
      const files = await pick({ allowMultiSelection: true });
      return files.map(({ name, size, uri }) => ({
        // An Android document provider may report neither.
        name: name ?? uri.split('/').at(-1),
        sizeBytes: size ?? 0,
        readText: () => readFile(convertUriToPath(uri)),
      }));
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
