import type { Language } from '../settings/schema';

export type Wording = Readonly<Record<Language, string>>;

interface TemplateTopic {
  readonly title: Wording;
  readonly types: readonly Wording[];
}

export interface SubjectTemplate {
  readonly name: Wording;
  /** Other names under which a student may already have made this subject. */
  readonly aliases: readonly string[];
  readonly topics: readonly TemplateTopic[];
  readonly reasons: readonly Wording[];
}
