export const documents = {
  title: 'Evidence',
  emptyTitle: 'Nothing attached yet',
  emptyBody: 'Add a photo or a PDF, up to 25\u00a0MB.',
  busyTitle: 'Adding your document',
  busyBody: 'It is encrypted before it is stored.',
  lockNote: 'Encrypted on this phone and left out of backups. Keep your originals.',
  defaultPhotoName: 'Photo',
  sources: { camera: 'Camera', photos: 'Photos', file: 'File' },
  expiry: {
    none: 'Added {{date, date}} · no\u00a0expiry',
    later: 'Valid until {{date, date}}',
    soon: 'Expires {{when}}',
    past: 'Expired on {{date, date}}',
  },
  expiredNotice: {
    title: 'Replace what has expired',
    body: 'Attach a newer document, then delete the old one.',
  },
  markMet: {
    title: 'Mark this requirement as met?',
    body: 'You now have evidence for “{{requirement}}”. The mark is for your own overview, and you can change it at any time.',
    confirm: 'Mark as met',
    cancel: 'Not yet',
  },
  cameraDenied: { title: 'Allow the camera in Settings', confirm: 'Open Settings' },
  viewer: {
    title: 'Document',
    loading: 'Decrypting your document',
    edit: 'Edit',
    share: 'Share',
    shareNote: 'A copy that you share is not encrypted.',
    failedTitle: 'We couldn’t open this document',
    undisplayable:
      'It may have a password, or a format this phone can’t show. You can share it with another app.',
    deletedTitle: 'This document was deleted',
    deletedBody: 'You can attach it again to its requirement.',
    goBack: 'Go back',
  },
  form: {
    newTitle: 'Document attached',
    editTitle: 'Edit document',
    name: 'Name',
    namePlaceholder: 'What is it?',
    nameRequired: 'Give this document a name.',
    expiresOn: 'Valid until',
    expiryHint:
      'The date is optional. Upcoming shows the document {{days}} days before it expires.',
    delete: 'Delete document',
    deleteTitle: 'Delete this document?',
    deleteBody: '“{{name}}” will be removed from Passweg. No backup holds a copy.',
  },
  missing: {
    title: 'Attach these again',
    body: 'Your records are here, but these files are not. Passweg keeps them out of backups and exports, so they don’t come back after a restore.',
    passportPhoto: 'Your photo',
    confirm: 'Got it',
  },
  errors: {
    cameraDenied:
      'Passweg isn’t allowed to use your camera. Allow it in Settings, or choose a picture from Photos.',
    cameraUnavailable: 'We couldn’t start the camera. Choose a picture from Photos instead.',
    tooLarge: 'This file is larger than 25\u00a0MB. Choose a smaller one.',
    empty: 'This file is empty. Choose another one.',
    unsupportedType: 'Passweg can’t show this kind of file. Choose a PDF, JPEG or PNG.',
    unreadableSource:
      'We couldn’t read this file. If it is in the cloud, download it first and try again.',
    diskFull: 'Your phone is out of space. Nothing was changed. Free some space and try again.',
    locked:
      'Your phone is keeping your files locked for now. Nothing is lost. Unlock it and try again.',
    keyMissing:
      'The key to this file is no longer on this phone. Delete the file and attach your original again.',
    altered:
      'This file has been changed or damaged since you added it. Delete it and attach your original again.',
    shareFailed: 'We couldn’t share this file. Try again.',
  },
};
