export type BackupProblem = 'tooManyRows';
