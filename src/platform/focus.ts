import { TextInput, type HostInstance } from 'react-native';

/** A phone cannot tell which view a focused field is in, so any field counts. */
export function isTypingIn(_container: HostInstance | null): boolean {
  return Boolean(TextInput.State.currentlyFocusedInput());
}

/** Gives the way to put the keyboard focus back once a view's children are remounted. Only the web has one. */
export function rememberFocus(_container: HostInstance | null): () => void {
  return () => {};
}
