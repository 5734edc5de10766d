import type { Pace } from '@/domain/backup/pace';
import type { Data } from '@/domain/data/data';
import { i18n } from '@/i18n';
import { now } from '@/platform/clock';
import { disk } from '@/storage/disk';
import { rawDump, rebuild, surveyWreck, type Wreck } from '@/storage/recovery';

import { runOn, useStartState } from './start';

export type { Wreck };

export function readWreck(): Promise<Wreck> {
  return surveyWreck(disk, { standInName: i18n.t('settings.recovery.standIn'), now: now() });
}

export async function recoverWith(wreck: Wreck, chosen: Data, pace: Pace): Promise<void> {
  await runOn(await rebuild(disk, wreck, chosen, pace));
  useStartState.setState('ready', true);
}

export function rawData(): Promise<string> {
  return rawDump(disk);
}
