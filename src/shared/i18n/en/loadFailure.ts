export const loadFailure = {
  unreadable: {
    title: "Couldn't open your records",
    message:
      'Nothing has been changed or deleted. If trying again does not help, close Backby and open it again.',
  },
  newerFormat: {
    title: 'Update Backby to continue',
    message: 'Your records were saved by a newer version. Nothing has been changed or deleted.',
  },
  retryFailed: "Still couldn't open your records.",
  shareRawData: 'Share the raw data',
} as const;
