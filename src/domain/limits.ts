/** Far above real use, and shared by forms and import. */
export const LIMITS = {
  backupBytes: 200_000_000,
  rows: 300_000,
  treeDepth: 12,
  title: 200,
  note: 10_000,
  reasonLabel: 30,
} as const;
