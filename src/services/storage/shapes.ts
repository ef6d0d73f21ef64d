// How a record is read: whatever is still sound is kept.
// Forms have Yup, which is too slow for thousands of items at an opening.
import {
  check,
  getDefault,
  getDefaults,
  integer,
  is,
  maxLength,
  maxValue,
  minValue,
  nonEmpty,
  number,
  pipe,
  regex,
  string,
} from 'valibot';
import type { GenericSchema, InferOutput, ObjectEntries, ObjectSchema } from 'valibot';
import { isCalendarDay } from '../core/basics/calendarDay';

export type Reading<T> = { value: T; damaged: boolean };
export type Shape<T> = { initial(): T; read(data: unknown): Reading<T> };
type Fields = ObjectSchema<ObjectEntries, undefined>;

export const text = pipe(string(), nonEmpty());

export function textUpTo(length: number): GenericSchema<string> {
  return pipe(text, maxLength(length));
}

/** `YYYY-MM-DD` */
export const calendarDay = pipe(string(), check(isCalendarDay));

/** `HH:mm` */
export const CLOCK_TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
export const clockTime = pipe(string(), regex(CLOCK_TIME));

export function between(min: number, max: number): GenericSchema<number> {
  return pipe(number(), minValue(min), maxValue(max));
}

export function wholeBetween(min: number, max: number): GenericSchema<number> {
  return pipe(between(min, max), integer());
}

export function isObject(data: unknown): data is Record<string, unknown> {
  return typeof data === 'object' && data !== null && !Array.isArray(data);
}

/**
 * A field that is absent is new, and one that is unknown is from a later release: neither is
 * damage. A bad field takes its default. Without one, there is nothing to return.
 */
function readFields<T>({ entries }: Fields, data: unknown): Reading<T> | undefined {
  if (!isObject(data)) return undefined;
  const value = { ...data };
  let damaged = false;
  for (const name in entries) {
    const field = entries[name] as GenericSchema;
    if (value[name] !== undefined) {
      if (is(field, value[name])) continue;
      damaged = true;
    }
    if (field.type !== 'optional') return undefined;
    value[name] = getDefault(field);
    if (value[name] === undefined) delete value[name];
  }
  return { value: value as T, damaged };
}

/** One object, each of whose fields is optional, with a default or without. */
export function fieldsOf<S extends Fields>(schema: S): Shape<InferOutput<S>> {
  const initial = (): InferOutput<S> => getDefaults(schema) as InferOutput<S>;
  return {
    initial,
    read: (data) => readFields(schema, data) ?? { value: initial(), damaged: true },
  };
}

/** A list of objects. One that is beyond repair costs only itself. */
export function listOf<S extends Fields>(schema: S): Shape<InferOutput<S>[]> {
  return {
    initial: () => [],
    read(data) {
      if (!Array.isArray(data)) return { value: [], damaged: true };
      const items = data.map((item) => readFields<InferOutput<S>>(schema, item));
      return {
        value: items.flatMap((item) => (item ? [item.value] : [])),
        damaged: items.some((item) => item?.damaged ?? true),
      };
    },
  };
}

/** Values by their keys. A bad entry costs only itself. */
export function entriesOf<T>(
  isSound: (key: string, value: unknown) => boolean,
): Shape<Record<string, T>> {
  return {
    initial: () => ({}),
    read(data) {
      if (!isObject(data)) return { value: {}, damaged: true };
      const bad = Object.keys(data).filter((key) => !isSound(key, data[key]));
      const value = (bad.length > 0 ? { ...data } : data) as Record<string, T>;
      for (const key of bad) delete value[key];
      return { value, damaged: bad.length > 0 };
    },
  };
}
