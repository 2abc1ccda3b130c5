export function createFakeShareSheet() {
  const sharedItems = [];
  return {
    async shareText(message) {
      sharedItems.push({ message });
    },
    async shareFile(file) {
      sharedItems.push(file);
    },
    async removeSharedFiles() {
      sharedItems.length = 0;
    },

    sharedItems,
  };
}

export function createFakeViewCapture() {
  return { captureView: async (_ref, { width, height }) => `data:,${width}x${height}` };
}
