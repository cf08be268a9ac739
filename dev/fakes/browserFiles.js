/** Downloads the export, in place of the share sheet. */
export function createBrowserFileExporter(storage) {
  return {
    copyDatabase: (fileName) => ({ fileName, uri: URL.createObjectURL(storage.copyFile()) }),
    async shareCopy({ fileName, uri }) {
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
    deleteCopy: ({ uri }) => URL.revokeObjectURL(uri),
    deleteOldExports() {},
  };
}

function showFileDialog() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function createBrowserFileImporter(storage) {
  let pickedBytes = null;
  return {
    async pickFile() {
      const file = await showFileDialog();
      if (!file) return null;
      pickedBytes = new Uint8Array(await file.arrayBuffer());
      return { name: file.name, byteCount: file.size };
    },
    openCopy: () => storage.openBytes(pickedBytes),
    deleteCopy() {
      pickedBytes = null;
    },
  };
}
