export const backup = {
  never: 'Never',
  keepOpen: 'Keep Backby open until it finishes.',
  percentage: '{{percentage}}%',
  recordCount_one: '{{count, number}} record',
  recordCount_other: '{{count, number}} records',
  photoCount_one: '{{count, number}} photo',
  photoCount_other: '{{count, number}} photos',
  recordsAndPhotos: '{{records}} and {{photos}}',
  destination: { directory: 'Save to a folder', share: 'Share' },
  exportEmptyMessage: 'Once you add something you lent or borrowed, you can save a copy here.',
  exportFailedMessage:
    'Check that your phone has free space, or choose another place. Your records have not changed.',
  zip: {
    title: 'Back up',
    fileType: 'One ZIP file, with people and settings',
    description:
      'Keep it somewhere other than this phone, then restore it on a new one. Anyone who has the file can read it.',
    empty: 'Nothing to back up yet',
    progress: 'Creating backup',
    saved: 'Backup saved',
    failed: "Couldn't back up",
  },
  csv: {
    title: 'Export spreadsheet',
    fileType: 'One CSV file, with a row for each',
    description:
      "Opens in Excel, Numbers and Google Sheets. It has no photos and can't be restored, so use Back up for a new phone.",
    empty: 'Nothing to export yet',
    progress: 'Creating spreadsheet',
    saved: 'Spreadsheet saved',
    failed: "Couldn't export",
  },
  incompleteBackup: {
    title: 'Backup made',
    message_one:
      "It has every record, but {{count, number}} photo couldn't be read and was left out.",
    message_other:
      "It has every record, but {{count, number}} photos couldn't be read and were left out.",
  },
  restore: {
    action: 'Restore',
    validating: 'Opening backup',
    applying: 'Restoring',
    createdAt: 'Backup from {{dateTime}}',
    count: '{{value, number}}',
    countLabel: { newCount: 'New', updatedCount: 'Updated', unchangedCount: 'Unchanged' },
    countName: '{{label}}: {{value, number}}',
    merge: {
      title: 'Restore this backup?',
      message: 'Nothing on this phone is deleted. When a record is in both, the newer one is kept.',
    },
    full: {
      title: 'Restore this backup?',
      message: 'Your people, photos, reminders and settings come back with your records.',
    },
    upToDate: {
      title: 'Already up to date',
      message: 'Every record in this backup is already on this phone.',
    },
    saved: { title: 'Backup restored', message: 'You can find the records on Home.' },
    unsaved: {
      title: 'Restored, but not saved yet',
      message:
        'Your phone may be full. Free some space and tap Retry, or the restored records will be gone when Backby closes.',
    },
    missingPhotos_one:
      '{{count, number}} record comes without its photo, which is missing from the backup.',
    missingPhotos_other:
      '{{count, number}} records come without their photos, which are missing from the backup.',
    damagedPhotos_one:
      '{{count, number}} record comes without its photo, which is damaged in the backup.',
    damagedPhotos_other:
      '{{count, number}} records come without their photos, which are damaged in the backup.',
    unchanged: '{{cause}} Nothing was changed.',
  },
  restoreError: {
    notBackup: {
      title: "This isn't a Backby backup",
      message: 'Choose the ZIP file whose name starts with “backby-backup”.',
    },
    damaged: {
      title: 'This backup is damaged',
      message:
        "Part of the file is missing or can't be read. Download or copy it again, or try another backup.",
    },
    unsupportedZip: {
      title: "Can't open this ZIP file",
      message:
        'It has a password or an unusual compression. Choose the original backup, or zip it again without them.',
    },
    multipleBackups: {
      title: 'This file has several backups',
      message: 'Unpack it, then zip only the backup you want to restore.',
    },
    newerVersion: {
      title: 'Update Backby first',
      message: 'This backup was made by a newer version of Backby.',
    },
    invalidRecord: {
      title: "Part of this backup isn't valid",
      message:
        'A record or setting has a missing or wrong value. If the file was edited, choose the original.',
    },
    duplicateId: {
      title: 'This backup has duplicates',
      message:
        'It lists the same record or person twice. If the file was edited, choose the original.',
    },
    tooManyItems: {
      title: 'Too many records',
      message:
        'This backup has more than the {{maxItemCount, number}} records that Backby can hold.',
    },
    tooManyItemsAfterMerge: {
      title: 'Too many records',
      message:
        'With this backup you would have more than {{maxItemCount, number}} records. Delete some old ones and try again.',
    },
    jsonTooLarge: {
      title: 'This backup is too large',
      message: 'Its records take more than {{maxJsonMegabytes}} MB.',
    },
    photoTooLarge: {
      title: 'This backup is too large',
      message: 'One of its photos is over {{maxPhotoMegabytes}} MB.',
    },
    fileSystem: {
      title: "Couldn't restore",
      message: 'Check that your phone has free space and that the file has finished downloading.',
    },
  },
  csvColumn: {
    direction: 'Direction',
    category: 'Category',
    title: 'Title',
    person: 'Person',
    status: 'Status',
    quantity: 'Quantity',
    outstandingQuantity: 'Quantity outstanding',
    amount: 'Amount',
    outstandingAmount: 'Amount outstanding',
    currency: 'Currency',
    borrowedOn: 'Lent or borrowed on',
    dueOn: 'Due on',
    returnedOn: 'Returned on',
    note: 'Note',
  },
} as const;
