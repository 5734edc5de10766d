import { type Change, inSequence, saveRows } from '../data/change';
import { allRows, bucketRows } from '../data/table';
import { addOutline, type OutlineItem } from '../progress/add-nodes';
import type { Language } from '../settings/schema';
import { changeSettings, settingsOf } from '../settings/settings';
import { addSubject, editSubject, subjectNamed } from '../subjects/subjects';
import { labelKey } from '../text';
import type { SubjectTemplate, Wording } from './subject-template';
import { SHARED_REASONS, type TemplateName, TEMPLATES } from './templates';

function saysTheSame(wording: Wording, text: string): boolean {
  return Object.values(wording).some((words) => labelKey(words) === labelKey(text));
}

function addMissingReasons(
  subjectId: string | null,
  reasons: readonly Wording[],
  language: Language,
): Change {
  return (data, { newId }) => {
    const rivals = allRows(data.mistakeReasons).filter(
      (reason) => subjectId === null || reason.subjectId === null || reason.subjectId === subjectId,
    );
    const missing = reasons.filter((reason) => !rivals.some(({ label }) => saysTheSame(reason, label)));
    return saveRows(
      data,
      'mistakeReasons',
      missing.map((reason) => ({ id: newId(), subjectId, label: reason[language] })),
    );
  };
}

function addMissingNodes(subjectId: string, { topics }: SubjectTemplate, language: Language): Change {
  return (data, context) => {
    // Searched across the subject, since the student may have moved an item.
    const idByTitle = new Map(
      bucketRows(data.progressNodes, subjectId).map(({ id, title }) => [labelKey(title), id]),
    );
    const item = (title: Wording, children: OutlineItem[] = []): OutlineItem => ({
      title: title[language],
      children,
      existingId: idByTitle.get(labelKey(title.ko)) ?? idByTitle.get(labelKey(title.en)),
      collapsed: children.length > 0,
    });
    const outline = topics.map(({ title, types }) =>
      item(
        title,
        types.map((type) => item(type)),
      ),
    );
    return addOutline({ subjectId, parentId: null }, outline)(data, context);
  };
}

function applySubjectTemplate(template: SubjectTemplate, language: Language): Change {
  return (data, context) => {
    const names = [template.name[language], ...Object.values(template.name), ...template.aliases];
    const existing = names.map((name) => subjectNamed(data, name)).find(Boolean);
    const id = existing?.id ?? context.newId();
    const opening = existing ? [] : [addSubject(id, template.name[language])];
    if (existing?.archived) opening.push(editSubject(id, { archived: false }));
    return inSequence(
      ...opening,
      addMissingNodes(id, template, language),
      addMissingReasons(id, template.reasons, language),
    )(data, context);
  };
}

/** Adds the subjects, syllabus and reasons that are not there yet in either language, and a stream if none is set. */
export function applyTemplate(name: TemplateName, language: Language): Change {
  return inSequence(
    ...TEMPLATES[name].map((template) => applySubjectTemplate(template, language)),
    addMissingReasons(null, SHARED_REASONS, language),
    (data, context) => (settingsOf(data).stream ? data : changeSettings({ stream: name })(data, context)),
  );
}
