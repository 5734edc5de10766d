/** Joins the parts of a caption that have something to say. */
export function joined(parts: readonly (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
