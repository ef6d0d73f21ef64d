// Turns records into stored text and back, keeping every field and place that is still sound.
import type { AnyObjectSchema, Schema } from 'yup';
import {
  FORMAT,
  alarmsSchema,
  bellsSchema,
  offsetsSchema,
  placeSchema,
  settingsSchema,
} from './schemas';
import type { Place, RecordKey, Records } from './schemas';

type Decoded<T> = { value: T; damaged: boolean };

const STRICT = { strict: true };

export function encode(value: Records[RecordKey]): string {
  return JSON.stringify({ format: FORMAT, data: value });
}

function unwrap(text: string): unknown {
  try {
    const { format, data } = JSON.parse(text) as { format: unknown; data: unknown };
    return format === FORMAT ? data : undefined;
  } catch {
    return undefined;
  }
}

function soundFields(schema: AnyObjectSchema) {
  return <T extends object>(data: unknown, fallback: T): Decoded<T> => {
    const stored = Object(data) as Record<string, unknown>;
    const fields = Object.entries(schema.fields as Record<string, Schema>);
    const sound = fields
      .filter(([name, field]) => field.isValidSync(stored[name], STRICT))
      .map(([name]) => [name, stored[name]] as const);
    return {
      value: { ...fallback, ...Object.fromEntries(sound) },
      damaged: sound.length < fields.length,
    };
  };
}

function soundPlaces(data: unknown): Decoded<Place[]> {
  if (!Array.isArray(data)) return { value: [], damaged: true };
  const value = data.filter((place): place is Place => placeSchema.isValidSync(place, STRICT));
  return { value, damaged: value.length < data.length };
}

const READERS: { [K in RecordKey]: (data: unknown, fallback: Records[K]) => Decoded<Records[K]> } =
  {
    settings: soundFields(settingsSchema),
    places: soundPlaces,
    offsets: soundFields(offsetsSchema),
    bells: soundFields(bellsSchema),
    alarms: soundFields(alarmsSchema),
  };

export const RECORD_KEYS = Object.keys(READERS) as RecordKey[];

export function decode<K extends RecordKey>(
  key: K,
  text: string,
  fallback: Records[K],
): Decoded<Records[K]> {
  return READERS[key](unwrap(text), fallback);
}
