// country-coder's borders (ISC), which are drawn to keep each settlement on its own side.
import type { Outline } from '../../../src/services/core/places/borders';
import { packageJson } from '../source';

type Feature = {
  properties: { nameEn: string; iso1A2?: string; country?: string; groups?: string[] };
  geometry: { coordinates: [number, number][][][] } | null;
};

/** Pieces whose towns GeoNames files under another code. */
const AS_GEONAMES: Record<string, string> = {
  Crimea: 'UA',
  'Northern Cyprus': 'CY',
  Cyprus: 'CY',
};

/** `known` are the codes that have a clock. A territory with its own is a country here. */
export function outlines(known: Set<string>): Outline[] {
  const { features } = packageJson<{ features: Feature[] }>(
    '@rapideditor/country-coder/src/data/borders.json',
  );
  return features.flatMap(
    ({ properties: { nameEn, iso1A2, groups = [], country: state }, geometry }) => {
      const country = [AS_GEONAMES[nameEn], iso1A2, ...groups, state].find(
        (code) => code && known.has(code),
      );
      if (!country || !geometry) return [];
      return geometry.coordinates.map((rings): Outline => {
        const [lons, lats] = [rings.flat().map(([lon]) => lon), rings.flat().map(([, lat]) => lat)];
        return {
          country,
          box: [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)],
          rings: rings.map((ring) => ring.flat().map((degrees) => Number(degrees.toFixed(4)))),
        };
      });
    },
  );
}
