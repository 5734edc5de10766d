import { readNumber } from '@/domain/numbers';
import type { TargetFields } from '@/domain/targets/changes';
import type { TargetSchool } from '@/domain/targets/schema';

type TextField =
  | 'customName'
  | 'department'
  | 'fee'
  | 'applicantNumber'
  | 'guidelineUrl'
  | 'admissionHomeUrl'
  | 'eligibility'
  | 'selection';

export type TargetValues = Record<TextField, string> & Pick<TargetSchool, 'themeColor' | 'track' | 'stream'>;

export function valuesOf(target: Partial<TargetSchool> & Pick<TargetSchool, 'themeColor'>): TargetValues {
  return {
    customName: target.customName ?? '',
    department: target.department ?? '',
    fee: String(target.fee ?? ''),
    applicantNumber: target.applicantNumber ?? '',
    guidelineUrl: target.guidelineUrl ?? '',
    admissionHomeUrl: target.admissionHomeUrl ?? '',
    eligibility: target.eligibility ?? '',
    selection: target.selection ?? '',
    themeColor: target.themeColor,
    track: target.track ?? null,
    stream: target.stream ?? null,
  };
}

export function fieldsOf(values: TargetValues): TargetFields {
  return {
    ...values,
    customName: values.customName.trim() || null,
    guidelineUrl: values.guidelineUrl.trim() || null,
    admissionHomeUrl: values.admissionHomeUrl.trim() || null,
    fee: readNumber(values.fee),
  };
}
