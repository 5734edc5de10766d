export const updates = {
  ready: 'A new version is ready',
  update: 'Update',
  later: 'Later',
};
