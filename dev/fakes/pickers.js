export function createFakeImagePicker() {
  let nextImages = [];
  return {
    pickImages: async ({ maxCount }) => nextImages.slice(0, maxCount),

    /** @param {{uri: string, mimeType: string}[]} images Their URIs are data URIs. */
    setNextImages(images) {
      nextImages = images;
    },
  };
}

export function createFakeDocumentPicker() {
  let nextFiles = [];
  return {
    pickFiles: async () =>
      nextFiles.map(({ name, text, sizeBytes = text.length }) => ({
        name,
        sizeBytes,
        readText: async () => text,
      })),

    /** @param {{name: string, text: string, sizeBytes?: number}[]} files */
    setNextFiles(files) {
      nextFiles = files;
    },
  };
}
