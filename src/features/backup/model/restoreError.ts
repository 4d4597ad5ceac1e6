export type RestoreErrorCode =
  | 'notBackup'
  | 'damaged'
  | 'unsupportedZip'
  | 'multipleBackups'
  | 'newerVersion'
  | 'invalidRecord'
  | 'duplicateId'
  | 'tooManyItems'
  | 'tooManyItemsAfterMerge'
  | 'jsonTooLarge'
  | 'photoTooLarge';

/** The picked file is refused. `code` selects the message that the user sees. */
export class RestoreError extends Error {
  override name = 'RestoreError';
  readonly code: RestoreErrorCode;

  constructor(code: RestoreErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
