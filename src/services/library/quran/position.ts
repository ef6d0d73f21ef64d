// The positions where the user has been reading. The first is the one that reading moves.
import { exists, idOf, partOf, surahOf } from '../../core/quran/quranOutline';
import type { AyahRef, Outline } from '../../core/quran/quranOutline';
import { reading } from '../../storage/records/reading';
import type { Position } from '../../storage/records/reading';
import { settleManner } from './chosenPrint';

const MAX_POSITIONS = 5;
/** Opening the Quran this close to a kept position goes on from it. */
const NEARBY_PAGES = 1;
/** This many ayat may be in view below the one at the top. */
const LAST_SCREEN = 4;

export const FIRST_AYAH: AyahRef = { surah: 1, ayah: 1 };

export function soundPositions(outline: Outline, positions: Position[]): Position[] {
  return positions.filter((position) => exists(outline, position));
}

/** One that is kept within a surah, and not at the start of a juz, was read up to there. */
function beganAt(outline: Outline, position: AyahRef & { beganAt?: number }): number {
  const id = idOf(outline, position);
  return position.beganAt ?? (outline.juzStarts.includes(id) ? id : id - position.ayah + 1);
}

/** The ayat that it has come. A single surah that was read to its end has little to go back to. */
function worth(outline: Outline, position: Position): number {
  const read = Math.abs(idOf(outline, position) - beganAt(outline, position));
  const left = surahOf(outline, position.surah).ayahCount - position.ayah;
  return read < position.ayah && left < LAST_SCREEN ? Math.min(read, 0.5) : read;
}

/** The two latest stay. Of the rest, what was only opened goes, and then the shortest reading. */
function worthKeeping(outline: Outline, positions: Position[]): Position[] {
  const longest = positions
    .slice(2)
    .filter((position) => worth(outline, position) > 0)
    .sort((a, b) => worth(outline, b) - worth(outline, a))
    .slice(0, MAX_POSITIONS - 2);
  return positions.filter((position, index) => index < 2 || longest.includes(position));
}

function keep(
  outline: Outline,
  ref: AyahRef,
  moves: (position: Position, index: number) => boolean,
): void {
  const updatedAt = new Date().toISOString();
  settleManner();
  reading.update((stored) => {
    const positions = soundPositions(outline, stored);
    const moved = positions.find(moves);
    const position: Position = {
      surah: ref.surah,
      ayah: ref.ayah,
      updatedAt,
      beganAt: beganAt(outline, moved ?? ref),
    };
    return worthKeeping(outline, [position, ...positions.filter((other) => other !== moved)]);
  });
}

/** Reading starts here. The position that is left stays among the recent ones. */
export function startReading(outline: Outline, ref: AyahRef): void {
  const pageOf = (at: AyahRef): number => partOf(outline.pageStarts, idOf(outline, at));
  keep(outline, ref, (position) => Math.abs(pageOf(position) - pageOf(ref)) <= NEARBY_PAGES);
}

export function readOn(outline: Outline, ref: AyahRef): void {
  keep(outline, ref, (_position, index) => index === 0);
}

export function returnTo(chosen: Position): void {
  const isChosen = ({ surah, ayah }: Position): boolean =>
    surah === chosen.surah && ayah === chosen.ayah;
  reading.update((all) => [chosen, ...all.filter((position) => !isChosen(position))]);
}
