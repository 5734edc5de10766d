import * as v from 'valibot';

import { isDay } from './day';
import { toInstant } from './instant';
import { LIMITS } from './limits';
import { Problem, type ProblemCode, type ProblemParams } from './problem';
import { cleanText, fitsLength } from './text';

/** A schema message is a string, so a problem travels through the validator as JSON. */
export function refusal(code: ProblemCode, params: ProblemParams = {}): string {
  return JSON.stringify([code, params]);
}

function defaultRefusal({ input }: v.BaseIssue<unknown>): string {
  if (Number.isNaN(input)) return refusal('notANumber');
  return refusal(input === undefined || input === null ? 'required' : 'invalid');
}

/** The cleaned value, or the first problem with the path of its field. */
export function parse<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output | Problem {
  const result = v.safeParse(schema, input, { abortEarly: true, message: defaultRefusal });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const [code, params] = JSON.parse(issue.message) as [ProblemCode, ProblemParams];
  return new Problem(code, v.getDotPath(issue) ?? undefined, params);
}

export function text(limit: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(cleanText),
    v.check((value) => fitsLength(value, limit), refusal('tooLong', { limit })),
  );
}

export function between(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check((value) => value >= min && value <= max, refusal('outOfRange', { min, max })),
  );
}

export function wholeBetween(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(between(min, max), v.integer(refusal('notWhole')));
}

/** A field that may be left out or null, and is then stored as null. */
export function orNull<Input, Output>(
  schema: v.GenericSchema<Input, Output>,
): v.NullishSchema<v.GenericSchema<Input, Output>, null> {
  return v.nullish(schema, null);
}

export const id = v.pipe(v.string(), v.nonEmpty(refusal('required')));
export const title = v.pipe(text(LIMITS.title), v.nonEmpty(refusal('required')));
export const optionalTitle = v.nullish(text(LIMITS.title), '');
export const note = v.nullish(text(LIMITS.note), '');
export const flag = v.nullish(v.boolean(), false);
export const order = v.nullish(v.pipe(v.number(), v.safeInteger(refusal('notWhole'))), 0);
export const amount = v.pipe(v.number(), v.finite(refusal('notANumber')));
export const day = v.pipe(v.string(), v.check(isDay, refusal('badDate')));
export const time = v.pipe(v.string(), v.regex(/^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/, refusal('badTime')));
export const colour = v.pipe(v.string(), v.regex(/^#(?:[\da-f]{3}){1,2}$/i, refusal('badColour')));
export const link = v.pipe(text(LIMITS.note), v.regex(/^https?:\/\/[^\s/?#]+\S*$/i, refusal('badLink')));

const ISO_TIME = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-](?:0\d|1[0-4]):[0-5]\d)?$/;

/** A time in UTC or with no zone has no wall clock of its own, so it takes the device's. */
export const instant = v.pipe(
  v.string(),
  // Python and SQL tools write a space for the T, and +0900 for +09:00.
  v.transform((value) => value.replace(/^(.{10}) /, '$1T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')),
  v.check((value) => ISO_TIME.test(value) && isDay(value.slice(0, 10)), refusal('badInstant')),
  v.transform((value) => (/[+-]\d\d:\d\d$/.test(value) ? value : toInstant(Date.parse(value)))),
);

export type NumberById = Readonly<Record<string, number>>;

function isNumberById(input: unknown): boolean {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) return false;
  return Object.values(input).every(Number.isFinite);
}

// Not v.record, which drops keys such as "constructor" without a word: any string can be an id.
export const numberById = v.nullish(v.custom<NumberById>(isNumberById), () => ({}));

export function numberFor(numbers: NumberById, key: string): number | undefined {
  return Object.hasOwn(numbers, key) ? numbers[key] : undefined;
}
