import { isKnownZone, zonesOf } from '../core/zones';

function searchable(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_/-]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** The IANA zones whose name holds every typed word, the likely ones first. */
export function searchZones(typed: string, likely: string[]): string[] {
  const words = searchable(typed).split(' ');
  const zones = new Set([...likely.filter(isKnownZone), ...zonesOf().sort(), 'Etc/UTC']);
  return [...zones].filter((zone) => words.every((word) => searchable(zone).includes(word)));
}
