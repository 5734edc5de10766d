export function ResolvePrompt(): null {
  return null;
}
