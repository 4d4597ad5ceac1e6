import type { ShareService } from '@/services/shareService';

import { createFailureInjector, type FailureControls } from './failureInjector';
import type { ExportedFile, FakeDocumentStore } from './fakeDocumentStore';

export interface FakeShareService extends ShareService, FailureControls<keyof ShareService> {
  sharedTexts: string[];
  sharedFiles: ExportedFile[];
}

export function createFakeShareService(documentStore: FakeDocumentStore): FakeShareService {
  const failures = createFailureInjector<keyof ShareService>();
  const sharedTexts: string[] = [];
  const sharedFiles: ExportedFile[] = [];

  return {
    ...failures.controls,
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      failures.throwIfInjected('shareText', text);
      sharedTexts.push(text);
    },
    async shareFile(file, mimeType) {
      failures.throwIfInjected('shareFile');
      sharedFiles.push(documentStore.exportFile(file, mimeType));
    },
  };
}
