import { LIMITS } from '../limits';
import { Problem } from '../problem';
import { fitsLength, labelKey } from '../text';
import type { OutlineItem } from './add-nodes';
import { type OutlineLine, outlineLines } from './outline-lines';
import { MAX_AT_ONCE } from './schema';

interface Open extends OutlineLine {
  readonly children: OutlineItem[];
}

/**
 * How many of the open items a line falls under. Indentation decides first. At one indentation a new kind of
 * marker starts a deeper level, a known one returns to its level, and a plain line is the outermost.
 */
function levelOf(line: OutlineLine, open: readonly Open[]): number {
  const closed = open.findIndex(
    ({ indent, marker }) =>
      indent > line.indent || (indent === line.indent && (marker === line.marker || line.marker === '')),
  );
  return closed === -1 ? open.length : closed;
}

/** Reads notes, a table of contents or spreadsheet columns, to go under `levelsAbove` levels of the tree. */
export function readOutline(text: string, levelsAbove = 0): OutlineItem[] | Problem {
  const top: OutlineItem[] = [];
  let open: Open[] = [];
  let count = 0;

  for (const line of outlineLines(text)) {
    const { title, number } = line;
    const level = levelOf(line, open);
    if (line.leadsRow && labelKey(open[level]?.title ?? '') === labelKey(title)) continue;
    if (!fitsLength(title, LIMITS.title)) {
      return new Problem('outlineLineTooLong', 'outline', { line: number, limit: LIMITS.title });
    }
    if (levelsAbove + level >= LIMITS.treeDepth) {
      return new Problem('outlineLineTooDeep', 'outline', { line: number, limit: LIMITS.treeDepth });
    }
    if (++count > MAX_AT_ONCE) return new Problem('tooManyAtOnce', 'outline', { limit: MAX_AT_ONCE });

    const children: OutlineItem[] = [];
    (open[level - 1]?.children ?? top).push({ title, children });
    open = [...open.slice(0, level), { ...line, children }];
  }
  return top.length > 0 ? top : new Problem('emptyOutline', 'outline');
}
