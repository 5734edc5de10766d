export function CsvExports(): null {
  return null;
}
