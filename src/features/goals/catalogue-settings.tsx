export function CatalogueSettings(): null {
  return null;
}
