export function PasteScoresButton(): null {
  return null;
}
