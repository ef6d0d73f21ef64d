// Turns a record into stored text and back, through its migrations.
import type { Strings } from '../i18n/catalogue';
import type { Shape } from './shapes';

/** Reads another key as it was stored, for a migration that takes its contents over. */
export type Borrow = <T>(key: string, shape: Shape<T>) => Promise<T>;

/** Is given unchecked data, and its result is checked. It may throw: that counts as damage. */
export type Migration = (data: unknown, borrow: Borrow) => unknown;

export type Declaration<T> = {
  key: string;
  /** What the user is told that it holds, should it be damaged. */
  name(t: Strings): string;
  shape: Shape<T>;
  version: number;
  /** In order: the first leads from version 1 to 2. */
  migrations?: Migration[];
  /** For defaults that the device must be asked for. */
  onFirstUse?(initial: T): T;
  /** It would be untrue on another device, so a backup leaves it out. */
  belongsToDevice?: boolean;
  /** Its numbers are counts, so what two tabs added to them adds up. */
  counts?: boolean;
};

export type Condition = 'sound' | 'migrated' | 'damaged' | 'newer';
export type Decoded<T> = { value: T; condition: Condition };

type ReadText = (key: string) => Promise<string | null>;

/** Begins the keys of the storage's own notes, which are no record's and stay on the device. */
export const DEVICE_KEYS = 'device:';

export function wrap(format: number, data: unknown): string {
  return JSON.stringify({ format, data });
}

export function encode<T>({ version }: Declaration<T>, data: T): string {
  return wrap(version, data);
}

export function unwrap(text: string): { format: number; data: unknown } | undefined {
  try {
    const { format, data } = JSON.parse(text) as { format: number; data: unknown };
    return Number.isInteger(format) && format > 0 ? { format, data } : undefined;
  } catch {
    return undefined;
  }
}

export function initialOf<T>({ shape, onFirstUse }: Declaration<T>): T {
  return onFirstUse?.(shape.initial()) ?? shape.initial();
}

/** Rejects only if the device cannot be read. */
export async function decode<T>(
  declaration: Declaration<T>,
  text: string | null,
  readText: ReadText,
): Promise<Decoded<T>> {
  if (text === null) return { value: initialOf(declaration), condition: 'sound' };
  const { shape, version, migrations = [] } = declaration;
  const stored = unwrap(text);
  if (!stored) return { value: shape.initial(), condition: 'damaged' };
  if (stored.format > version) return { value: shape.initial(), condition: 'newer' };

  const reads: Promise<unknown>[] = [];
  let borrowedDamage = false;
  const borrow: Borrow = async (key, otherShape) => {
    const read = readText(key);
    reads.push(read);
    const other = await read;
    if (other === null) return otherShape.initial();
    const { value, damaged } = otherShape.read(unwrap(other)?.data);
    borrowedDamage ||= damaged;
    return value;
  };

  let { data } = stored;
  try {
    for (const migrate of migrations.slice(stored.format - 1)) data = await migrate(data, borrow);
  } catch {
    // A device that failed to answer is not a damaged record.
    await Promise.all(reads);
    data = undefined;
  }
  const { value, damaged } = shape.read(data);
  if (damaged || borrowedDamage) return { value, condition: 'damaged' };
  return { value, condition: stored.format < version ? 'migrated' : 'sound' };
}
