export const updates = {
  ready: 'A new version is ready. Your records stay as they are.',
  update: 'Update',
  later: 'Later',
};
