import type { ExportedFile } from '@dev/fakes/fakeDocumentStore';

/** Resolves to null when the user cancels. `accept` is the attribute of a file input. */
export function openFileChooser(accept = ''): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.item(0) ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

export function downloadFile({ name, mimeType, bytes }: ExportedFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}
