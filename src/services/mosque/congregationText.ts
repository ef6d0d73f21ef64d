import type { Congregation } from '../core/times/congregations';
import { gatheringOf, startOf } from '../core/times/slots';
import type { Gathering, Slot } from '../core/times/slots';
import { formatDay, formatTime } from '../i18n/format';
import { strings } from '../i18n/language';

/** "Isha congregation", "Jumu’ah" or "Tarawih" */
export function gatheringName(gathering: Gathering): string {
  const t = strings();
  return gathering === 'jumuah' || gathering === 'tarawih' || gathering === 'eid'
    ? t.congregation.names[gathering]
    : t.tableImport.congregation(t.names[gathering]);
}

/** A later sitting has its number. */
export function sittingName(name: string, slot: Slot): string {
  const sitting = Number(slot.at(-1));
  return sitting > 1 ? `${name} ${sitting}` : name;
}

export function slotName(slot: Slot): string {
  return sittingName(gatheringName(gatheringOf(slot)), slot);
}

/** The Eid prayer has no azan, so "the start" would not say what its minutes count from. */
export function minutesAfterText(minutes: number, slot: Slot): string {
  const { after, afterSunrise } = strings().congregation;
  return (startOf(slot) === 'sunrise' ? afterSunrise : after)(minutes);
}

export function misfitText(
  { gathering, at, date, misfit = 'early' }: Congregation,
  zone: string,
  clock24: boolean,
): string {
  const time = formatTime(at, zone, clock24);
  return strings().congregation[misfit](gatheringName(gathering), time, formatDay(date));
}

/** The small lines under a start, given the congregations that follow it. */
export function congregationLines(
  own: Congregation[],
  awaited: Congregation | undefined,
  zone: string,
  clock24: boolean,
): string[] {
  const t = strings();
  return [...new Set(own.map(({ gathering }) => gathering))].map((name) => {
    const times = own
      .filter(({ gathering }) => gathering === name)
      .map(({ at, misfit }) => (misfit ? t.congregation.inDoubt : formatTime(at, zone, clock24)));
    const line =
      name === 'tarawih' || name === 'eid'
        ? t.today.prayerAt(gatheringName(name), t.list(times))
        : t.congregation.line(t.list(times));
    return name === awaited?.gathering ? t.prayerTimes.nextOf(line) : line;
  });
}
