export const photo = {
  title: 'Photo',
  add: 'Add photo',
  change: 'Change photo',
  changeValue: 'Change',
  preparing: 'Preparing photo',
  take: 'Take photo',
  chooseFromLibrary: 'Choose from library',
  remove: 'Remove photo',
  libraryFailed: "Couldn't open your photos. Try again.",
  libraryDenied: {
    title: 'Photo access is off',
    message: 'To choose a picture, allow Backby to see your photos in Settings.',
  },
  importFailed: {
    title: "Couldn't use that photo",
    message: 'It may be damaged, or your phone may be out of space. Try another one.',
  },
  camera: {
    flash: 'Flash',
    preview: 'The photo you took',
    retake: 'Retake',
    use: 'Use photo',
    captureFailed: "Couldn't take the photo. Try again.",
    deniedTitle: 'Camera access is off',
    deniedMessage: 'To take a photo, allow Backby to use the camera in Settings.',
    unavailableTitle: "Couldn't start the camera",
    unavailableMessage:
      'Another app may be using it. You can also go back and choose a photo from your library.',
  },
} as const;
