import { createFakeDocumentStore, type FakeDocumentStore } from '@dev/fakes/fakeDocumentStore';

import { downloadFile, openFileChooser } from './browserFiles';

/** Saves by download and picks through the browser's file chooser. */
export function createPreviewDocumentStore(): FakeDocumentStore {
  const documentStore = createFakeDocumentStore();

  return {
    ...documentStore,
    async saveToDirectory(file, mimeType) {
      const result = await documentStore.saveToDirectory(file, mimeType);
      if (result === 'saved') {
        downloadFile(documentStore.exportFile(file, mimeType));
      }
      return result;
    },
    async pickFile() {
      const file = await openFileChooser();
      if (file === null) {
        return null;
      }
      const bytes = new Uint8Array(await file.arrayBuffer());
      documentStore.setPickedFile({ name: file.name, bytes });
      return documentStore.pickFile();
    },
  };
}
