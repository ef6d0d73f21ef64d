import type { Fast, Ramadan } from '../core/fasts/ramadan';
import { hasImsak } from '../core/times/dayTimes';
import { offsetsThroughout } from '../core/times/offsetsOn';
import { PRAYERS } from '../core/times/prayers';
import type { DayTime } from '../core/times/types';
import { formatMidnightNote } from '../i18n/calendarText';
import { withDigits } from '../i18n/digits';
import { formatDay, formatMarkedTime, formatSigned, formatZoneName, isolate } from '../i18n/format';
import { strings } from '../i18n/language';
import { present } from '../i18n/present';
import { monthNotes, sourceLine } from '../mosque/tableText';
import { outsideName } from '../places/outsideName';
import type { PlaceAlmanac } from '../times/almanac';

/** One short line a fast and no columns, because chats wrap lines and use proportional type. */
export function timetableText(
  ramadan: Ramadan,
  fasts: Fast[],
  { site, calculation }: PlaceAlmanac,
  clock24: boolean,
): string {
  const t = strings();
  const showsImsak = fasts.some(({ times }) => hasImsak(times));
  const line = ({ number, date, times }: Fast): string => {
    const shown = (time: DayTime): string => {
      const clock = formatMarkedTime(time, site.timezone, clock24);
      const note = formatMidnightNote(time.at, date, site.timezone);
      return note ? t.shareMonth.timeWithNote(clock, note) : clock;
    };
    const [day, sehri, iftar] = [formatDay(date), shown(times.sehriEnd), shown(times.maghrib)];
    return showsImsak
      ? t.share.rowWithImsak(number, day, sehri, shown(times.fajr), iftar)
      : t.share.row(number, day, sehri, iftar);
  };
  const throughout = offsetsThroughout(fasts, calculation);
  const offsets = PRAYERS.flatMap((prayer) => {
    const minutes = throughout[prayer];
    return minutes ? [t.offsetOf(t.share.offsetNames[prayer], formatSigned(minutes))] : [];
  });

  const lines = [
    t.share.heading(ramadan.year, isolate(outsideName(site))),
    t.share.zone(formatZoneName(site.timezone)),
    sourceLine(calculation, fasts),
    ...present(offsets.length > 0 && t.share.offsets(t.list(offsets))),
    '',
    showsImsak ? t.share.columnsWithImsak : t.share.columns,
    ...fasts.map(line),
    '',
    ...monthNotes(calculation, fasts),
  ];
  return withDigits(lines.join('\n'));
}
