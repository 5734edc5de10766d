import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '..');

/** Runs Expo's command line without telemetry, whatever the shell and system. */
export function runExpo(args: string[], env: Record<string, string> = {}): void {
  execFileSync(
    process.execPath,
    [`--env-file=${join(__dirname, 'expo.env')}`, require.resolve('expo/bin/cli'), ...args],
    { cwd: PROJECT_ROOT, env: { ...process.env, ...env }, stdio: 'inherit' },
  );
}
