/** What a player or the font loader opens: an address in a browser, an asset's number on a phone. */
export type Asset = string | number;

/**
 * A generated file, declared once for the build step that writes it and the app that loads it.
 * Its name is `<source>/<path>`.
 */
export type ContentFile<Value> = {
  name: string;
  /** Turns what the bundle holds into the value. */
  read: (bundled: Asset) => Value;
};

export function jsonFile<Value>(name: string): ContentFile<Value> {
  return { name, read: (text) => JSON.parse(String(text)) as Value };
}

export function textFile(name: string): ContentFile<string> {
  return { name, read: String };
}

/** A recording or a font. Its name ends in its extension. */
export function assetFile(name: string): ContentFile<Asset> {
  return { name, read: (asset) => asset };
}
