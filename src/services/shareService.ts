import type { WritableFile } from './documentStore';

/** The system share sheet. Neither platform reliably reports whether the user completed a share. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: WritableFile, mimeType: string): Promise<void>;
}
