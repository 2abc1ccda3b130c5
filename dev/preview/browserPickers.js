function chooseFiles({ accept, multiple }) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function readDataUri(file) {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(reader.result));
    reader.readAsDataURL(file);
  });
}

export const browserImagePicker = {
  async pickImages({ maxCount }) {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return Promise.all(
      files
        .slice(0, maxCount)
        .map(async file => ({ uri: await readDataUri(file), mimeType: file.type })),
    );
  },
};

export const browserDocumentPicker = {
  async pickFiles() {
    const files = await chooseFiles({ accept: '', multiple: true });
    return files.map(file => ({
      name: file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
    }));
  },
};
