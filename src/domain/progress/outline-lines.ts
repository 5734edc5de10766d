/** One item of pasted text, with the clues to its level. */
export interface OutlineLine {
  readonly number: number;
  readonly title: string;
  readonly indent: number;
  /** The kind of bullet or numbering. Empty for a plain line. */
  readonly marker: string;
  /** A spreadsheet cell with more to its right. Rows repeat such a cell to name the same parent. */
  readonly leadsRow: boolean;
}

const TAB_WIDTH = 4;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE = /[\0-\x08\x0E-\x1F\u200B\u200E\u200F\u2060\uFEFF]/g;
const HEADING = /^(#{1,6})\s+/;
const RULE_OR_FENCE = /^(?:[-–—_=*~\s]*|```\w*)$/;
// A spreadsheet puts quotes around a cell that holds a quote, a tab or a line break.
const QUOTED_CELL = /(^|\t)"((?:[^"]|"")*)"(?=\t|$)/gm;
const CHECKBOX = /^(?:\[[ xX]?\]|[☐☑☒✅])\uFE0F?\s*/;

// A dash needs no space before Hangul or a capital, but `-ing` and `-1` are text.
const DASH = /^[-*+–—－](?:\s+|(?=[A-Z가-힣]))/;
// Word pastes its bullets as `o`, `§` or a private-use character, each before a tab.
const BULLET = /^(?:([•◦▪▫‣⁃∙·ㆍ・○●◎■□◆◇▶▷►▸➢→└├\uF000-\uF0FF])[\uFE0F─]*\s*|([ㄴㅇ>])\s+|([o§])\t)/;
const NUMBERINGS = [
  /^\d+[.-]\d+[.-]\d+\.?\s/,
  /^\d+[.-]\d+\.?\s/,
  /^\d+\.(?!\d)/,
  /^\d+\)/,
  /^\(\d+\)/,
  /^[①-⑳]/,
  /^(?:[Ⅰ-Ⅻ]|[IVX]+\.\s)/,
  /^[가나다라마바사아자차카타파하][.)]/,
  /^[a-z][.)]\s/,
];

function widthOf(whitespace: string): number {
  return [...whitespace].reduce((width, character) => {
    if (character === '\t') return width + TAB_WIDTH - (width % TAB_WIDTH);
    return width + (character === '\u3000' ? 2 : 1);
  }, 0);
}

/** Bullets are dropped. Numbering stays in the title, where it points into the book. */
function splitMarker(text: string): [marker: string, rest: string] {
  if (DASH.test(text)) return ['-', text.replace(DASH, '')];
  const bullet = BULLET.exec(text);
  if (bullet) return [bullet.slice(1).join(''), text.slice(bullet[0].length)];
  if (CHECKBOX.test(text)) return ['-', text];
  const numbering = NUMBERINGS.find((pattern) => pattern.test(text));
  return numbering ? [numbering.source, text.replace(/^(\S+)\t/, '$1 ')] : ['', text];
}

function readLine(line: string, number: number): OutlineLine[] {
  const text = line.trim();
  if (RULE_OR_FENCE.test(text)) return [];
  const heading = HEADING.exec(text)?.[1];
  const [marker, rest] = heading ? ['#', text.replace(HEADING, '')] : splitMarker(text);

  // A cell that is only a number, such as a chapter or a page, belongs to its neighbour.
  const cells = rest
    .replace(CHECKBOX, '')
    .replace(/^(\d+)\t/, '$1 ')
    .replace(/\t(?=\d+(?:\t|$))/g, ' ')
    .split('\t');
  const margin = line.slice(0, line.search(/\S/));
  // Headings stand left of the margin, so that all else falls under them. In a row of cells only tabs count.
  const indent = heading
    ? heading.length - 7
    : widthOf(cells.length > 1 ? margin.replace(/[^\t]/g, '') : margin);
  return cells
    .map((cell, column) => ({
      number,
      title: cell
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^\*\*(.+)\*\*$/, '$1'),
      indent: indent + column * TAB_WIDTH,
      marker: column === 0 ? marker : '',
      leadsRow: column < cells.length - 1,
    }))
    .filter(({ title }) => title !== '');
}

function unquoteCells(text: string): string {
  return text.replace(
    QUOTED_CELL,
    (_, tab: string, cell: string) => tab + cell.replaceAll('""', '"').replace(/\s+/g, ' '),
  );
}

export function outlineLines(pasted: string): OutlineLine[] {
  const text = pasted.normalize('NFC').replace(INVISIBLE, '');
  return (/\S\t/.test(text) ? unquoteCells(text) : text)
    .split(LINE_BREAK)
    .flatMap((line, index) => readLine(line, index + 1));
}
