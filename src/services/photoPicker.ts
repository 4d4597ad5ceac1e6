export type PhotoPickerResult =
  { status: 'picked'; cacheUri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(): Promise<PhotoPickerResult>;
}
