import type * as native from './click';

/** A mouse clicks whatever it was released on, however far it dragged it. */
export const cancelClick: typeof native.cancelClick = () => {
  const stop = (click: Event): void => click.stopPropagation();
  addEventListener('click', stop, true);
  setTimeout(() => removeEventListener('click', stop, true));
};
