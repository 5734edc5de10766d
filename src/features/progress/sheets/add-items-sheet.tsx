import { type ReactElement, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { isProblem, type Problem } from '@/domain/problem';
import { addNode, addOutline, matchOutline, outlineRows } from '@/domain/progress/add-nodes';
import { readOutline } from '@/domain/progress/read-outline';
import { rangeIn, readSeries } from '@/domain/progress/read-series';
import { nodesAt, type Place } from '@/domain/progress/tree';
import { useT } from '@/i18n';
import { problemText } from '@/i18n/problem-text';
import { commit } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { themedStyles } from '@/ui/theme';

import { OutlinePreview } from './outline-preview';
import { usePlaceNames } from './use-place-names';

const MODES = ['single', 'series', 'outline'] as const;
const LATEST_SHOWN = 3;

export function AddItemsSheet({ place, onClose }: { place: Place; onClose: () => void }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const nodes = useData((data) => data.progressNodes);
  const names = usePlaceNames(place);
  const levelsAbove = names.length - 1;
  const [mode, setMode] = useState<(typeof MODES)[number]>('single');
  const [countAtFirst] = useState(nodesAt(nodes, place).length);
  const form = useForm({ defaultValues: { title: '', first: '', last: '', outline: '' } });
  const { control } = form;
  const [typed, first, last, text] = useWatch({ control, name: ['title', 'first', 'last', 'outline'] });

  const outline = useMemo(() => {
    const read = mode === 'series' ? readSeries(first, last) : readOutline(text, levelsAbove);
    return isProblem(read) ? read : matchOutline(nodes, place, read);
  }, [mode, first, last, text, levelsAbove, nodes, place]);
  const rows = isProblem(outline) ? [] : outlineRows(outline);
  const count = rows.filter(({ item }) => item.existingId === undefined).length;
  const latest = nodesAt(nodes, place).slice(countAtFirst).slice(-LATEST_SHOWN);
  const range = mode === 'single' ? rangeIn(typed) : null;

  const addTyped = (): Problem | null => {
    const title = form.getValues('title');
    return title.trim() === '' ? null : commit(addNode(place, title));
  };
  const addAndContinue = (): void => {
    const problem = addTyped();
    if (problem) form.setError('title', { message: problemText(problem) });
    else form.resetField('title');
  };
  const addMany = (): Problem | null =>
    isProblem(outline) ? outline : commit(addOutline(place, outline), t('progress.add.added', { count }));
  const manyLabel = count > 0 ? t('progress.add.confirm', { count }) : t('common.add');

  return (
    <FormSheet
      title={t('progress.addTo', { name: names.at(-1) })}
      form={form}
      saveLabel={mode === 'single' ? t('progress.done') : manyLabel}
      onSave={mode === 'single' ? addTyped : addMany}
      onClose={onClose}
    >
      <Segmented
        label={t('progress.add.how')}
        options={MODES.map((value) => ({ value, label: t(`progress.add.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'single' && (
        <FormText
          autoFocus
          control={control}
          name="title"
          label={t('progress.add.newItem')}
          hint={
            latest.length > 0
              ? t('progress.add.justAdded', { titles: latest.map(({ title }) => title).join(', ') })
              : t('progress.add.singleHint')
          }
          onSubmitEditing={addAndContinue}
          // The web build does not know submitBehavior.
          blurOnSubmit={false}
          enterKeyHint="next"
        />
      )}
      {range && (
        <Button
          small
          label={t('progress.add.asSeries')}
          onPress={() => {
            form.reset({ ...range, title: '', outline: text }, { keepDefaultValues: true });
            setMode('series');
          }}
        />
      )}
      {mode === 'series' && (
        <Row wrap>
          {(['first', 'last'] as const).map((name) => (
            <FormText
              key={name}
              grow
              control={control}
              name={name}
              label={t(`progress.add.${name}`)}
              placeholder={t(`progress.add.${name}Example`)}
            />
          ))}
        </Row>
      )}
      {mode === 'outline' && (
        <FormText
          multiline
          autoCorrect={false}
          control={control}
          name="outline"
          label={t('progress.add.outlineLabel')}
          hint={t('progress.add.outlineHint')}
          placeholder={t('progress.add.outlineExample')}
          style={styles.outline}
        />
      )}
      {mode !== 'single' && rows.length > 0 && <OutlinePreview rows={rows} brief={mode === 'series'} />}
    </FormSheet>
  );
}

const useStyles = themedStyles(() => ({ outline: { minHeight: 160, maxHeight: 240 } }));
