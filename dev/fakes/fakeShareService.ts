import type { ShareService } from '@/services/shareService';

import { createEmitter } from './emitter';
import { createFailureInjector, type FailureControls } from './failureInjector';
import type { ExportedFile, FakeDocumentStore } from './fakeDocumentStore';

export type SharedContent = { text: string } | { file: ExportedFile };

export interface FakeShareService extends ShareService, FailureControls<keyof ShareService> {
  sharedTexts: string[];
  sharedFiles: ExportedFile[];
  onShare(handler: (content: SharedContent) => void): () => void;
}

export function createFakeShareService(documentStore: FakeDocumentStore): FakeShareService {
  const failures = createFailureInjector<keyof ShareService>();
  const shareEvents = createEmitter<SharedContent>();
  const sharedTexts: string[] = [];
  const sharedFiles: ExportedFile[] = [];

  return {
    ...failures.controls,
    sharedTexts,
    sharedFiles,
    onShare: shareEvents.subscribe,
    async shareText(text) {
      failures.throwIfInjected('shareText', text);
      sharedTexts.push(text);
      shareEvents.emit({ text });
    },
    async shareFile(file, mimeType) {
      failures.throwIfInjected('shareFile');
      const exportedFile = documentStore.exportFile(file, mimeType);
      sharedFiles.push(exportedFile);
      shareEvents.emit({ file: exportedFile });
    },
  };
}
