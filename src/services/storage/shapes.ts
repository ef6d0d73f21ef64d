// How a record is read: whatever is still sound is kept.
import { boolean, number, string } from 'yup';
import type {
  AnyObjectSchema,
  BooleanSchema,
  InferType,
  NumberSchema,
  Schema,
  StringSchema,
} from 'yup';

export type Reading<T> = { value: T; damaged: boolean };
export type Shape<T> = { initial(): T; read(data: unknown): Reading<T> };

const STRICT = { strict: true };

export const flag = (): BooleanSchema<boolean> => boolean().required();

export function between(min: number, max: number): NumberSchema<number> {
  return number().min(min).max(max).required();
}

export function oneOf<T extends string>(values: readonly T[]): StringSchema<T> {
  return string().oneOf(values).required();
}

/**
 * A field that is absent is new, and one that is unknown is from a later release: neither is
 * damage. A bad field takes its default. Without one, there is nothing to return.
 */
function readFields<T>(schema: AnyObjectSchema, data: unknown): Reading<T> | undefined {
  if (typeof data !== 'object' || data === null || Array.isArray(data)) return undefined;
  const value: Record<string, unknown> = { ...data };
  let damaged = false;
  for (const [name, field] of Object.entries(schema.fields as Record<string, Schema>)) {
    if (name in value) {
      if (field.isValidSync(value[name], STRICT)) continue;
      damaged = true;
    }
    value[name] = field.getDefault();
    if (value[name] !== undefined) continue;
    if (!field.spec.optional) return undefined;
    delete value[name];
  }
  return { value: value as T, damaged };
}

/** One object, each of whose fields is optional or has a default. */
export function fieldsOf<S extends AnyObjectSchema>(schema: S): Shape<InferType<S>> {
  const initial = (): InferType<S> => schema.getDefault();
  return {
    initial,
    read: (data) => readFields(schema, data) ?? { value: initial(), damaged: true },
  };
}

/** A list of objects. One that is beyond repair costs only itself. */
export function listOf<S extends AnyObjectSchema>(schema: S): Shape<InferType<S>[]> {
  return {
    initial: () => [],
    read(data) {
      if (!Array.isArray(data)) return { value: [], damaged: true };
      const items = data.map((item) => readFields<InferType<S>>(schema, item));
      return {
        value: items.flatMap((item) => (item ? [item.value] : [])),
        damaged: items.some((item) => item?.damaged ?? true),
      };
    },
  };
}
