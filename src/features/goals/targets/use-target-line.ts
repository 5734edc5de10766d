import type { TargetFacts } from '@/domain/targets/list';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';

/** 경영학부 · 일반 · 인문, as far as it is known. */
export function useTargetLine(): (target: TargetFacts) => string {
  const t = useT();
  return ({ department, track, stream }) =>
    joined([department, track && t(`common.tracks.${track}`), stream && t(`common.streams.${stream}`)]);
}
