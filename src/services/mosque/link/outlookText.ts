// All that a link's preview says, so that nothing changes unseen.
import type { CalendarDay } from '../../core/basics/calendarDay';
import { ruleFor, typedSlots } from '../../core/mosque/congregationFields';
import { datesOf } from '../../core/mosque/mosqueTable';
import type { Almanac } from '../../core/times/almanac';
import { imsakOf } from '../../core/times/methods';
import type { MethodChoice } from '../../core/times/methods';
import { PRAYERS } from '../../core/times/prayers';
import type { Prayer } from '../../core/times/prayers';
import type { Rule, Slot } from '../../core/times/slots';
import { minutesOf } from '../../core/times/tableDay';
import { formatDayAndYear, formatSigned, formatZoneName, isolate } from '../../i18n/format';
import { strings } from '../../i18n/language';
import { present } from '../../i18n/present';
import { placeTitle } from '../../places/placeTitle';
import type { Place } from '../../storage/records/places';
import { minutesAfterText, sittingName, slotName } from '../congregationText';
import { tableProblemText } from '../tableProblemText';
import { clockText, methodFacts, spanOf } from '../tableText';
import type { Outlook } from './outlook';
import { movesUser, schoolForNewUser } from './receiveLink';
import type { Arrival } from './receiveLink';

function besideBefore(now: string, before: string | undefined): string {
  return before === undefined || before === now ? now : strings().mosqueLink.wasBefore(now, before);
}

function methodText(choice: MethodChoice): string {
  const t = strings();
  const imsak = imsakOf(choice);
  return t.facts(present(...methodFacts(choice), imsak > 0 && t.tableMatch.imsak(imsak)));
}

/** A line for each typed time that is new, changed or gone. */
function typedChanges(
  after: Almanac,
  before: Almanac | undefined,
  today: CalendarDay,
  clock24: boolean,
): string[] {
  const t = strings();
  const text = (rule: Rule, slot: Slot): string =>
    typeof rule === 'number' ? minutesAfterText(rule, slot) : clockText(minutesOf(rule), clock24);
  return typedSlots(today, after.calendar).flatMap((typed) => {
    const { slot, eid } = typed;
    const [now, was] = [ruleFor(typed, after.congregations), ruleFor(typed, before?.congregations)];
    if (now === was) return [];
    const times = besideBefore(
      now === undefined ? t.mosqueLink.none : text(now, slot),
      was === undefined ? undefined : text(was, slot),
    );
    return t.facts([eid ? sittingName(t.eventTitles[eid.id], slot) : slotName(slot), times]);
  });
}

export function outlookText(
  arrival: Arrival,
  { today, after, present: now, changed, cautions, shorter }: Outlook,
  clock24: boolean,
): Record<'facts' | 'warnings' | 'changes', string[]> {
  const t = strings();
  const words = t.mosqueLink;
  const { mosque, place, isNewPlace, replaces } = arrival;
  const before = isNewPlace ? undefined : now;
  const dates = datesOf(mosque.days);
  const school = schoolForNewUser(arrival);
  const offsets = PRAYERS.filter((prayer) => after.site.offsets[prayer] !== place.offsets[prayer]);
  const dropped = offsets.filter((prayer) => after.site.offsets[prayer] === 0);
  const restored = offsets.filter((prayer) => !dropped.includes(prayer));
  const offsetLines = (sentence: string, prayers: Prayer[], { offsets: of }: Place): string[] => {
    const each = prayers.map((prayer) => t.offsetOf(t.names[prayer], formatSigned(of[prayer])));
    return each.length > 0 ? [sentence, t.list(each)] : [];
  };
  return {
    facts: present(
      t.facts([isolate(mosque.town), formatZoneName(mosque.timezone)]),
      t.share.method(besideBefore(methodText(after.site), before && methodText(place))),
      school && t.tableMatch.schools[school],
      spanOf(dates),
    ),
    warnings: present(
      replaces && words.replaces(isolate(replaces)),
      dates.length > 0 && dates.every((date) => date < today) && t.tableImport.isOver,
      ...shorter.map(({ kind, minutes, date }) => words[kind](minutes, formatDayAndYear(date))),
      ...cautions.map((caution) => tableProblemText(caution, clock24)),
    ),
    changes: present(
      (movesUser(arrival) ? words.addsPlace : words.forPlace)(placeTitle(place)),
      changed && (changed.length > 0 ? words.changes(changed.length) : words.noChanges),
      changed && offsets.length === 0 && words.ownStay,
      ...offsetLines(t.tableImport.dropsOffsets, dropped, place),
      ...offsetLines(t.mosque.offsetsReturn, restored, after.site),
      ...typedChanges(after, before, today, clock24),
      now && t.tableMatch.legend,
    ),
  };
}
