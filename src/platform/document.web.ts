import type * as native from './document';

export const describeDocument: typeof native.describeDocument = ({ language, scheme, background }) => {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = background;
};
