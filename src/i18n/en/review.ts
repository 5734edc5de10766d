export const review = { title: 'Paper review' };
