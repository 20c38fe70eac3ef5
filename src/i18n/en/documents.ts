export const documents = {
  saveFile: 'Download {{fileFormat}}',
  shareFile: 'Share {{fileFormat}}',
  savePicture: 'Download picture',
  sharePicture: 'Share picture',
  savedToDownloads: 'Saved in Downloads: {{name}}',
  savedToFiles: 'Saved in the Files app: {{name}}',
  saveFailed:
    'Could not save the file. Allow storage in settings and free some space, or share it instead.',
};
