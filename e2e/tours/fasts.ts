import { LAHORE, LONDON, inLahore } from '../../tests/support/places';
import { iftar, sehri } from '../../tests/support/storedAlarms';
import { everyHabit, marked, missed, storedFasts } from '../../tests/support/storedFasts';
import { fivePrayers, storedRecords } from '../../tests/support/storedRecords';

const user = (marks, options, settings = {}, places = [LAHORE]) => ({
  ...storedRecords({
    places,
    alarms: [sehri({ onlyInRamadan: true }), iftar({ onlyInRamadan: true })],
    bells: fivePrayers('azan'),
    settings: { clock24: false, ...settings },
  }),
  ...storedFasts(marks, options),
});
const at = (clock, shows, stored = user(), taps = []) => ({
  now: inLahore(clock),
  stored,
  taps,
  shows,
});

const AWAY = marked('2027-02-15', 5, { off: 'ramadan', quietsBells: true });
const RECORD = {
  ...missed('2027-02-15', 5),
  '2027-03-30': { plan: 'madeUp' },
  '2027-04-06': { plan: 'makeUp' },
};
const keeper = user(RECORD, { ...everyHabit(), earlier: 12, settled: 2 });
const PAGE = ['tab-calendar', 'calendar-fasts'];

export const FASTS_TOUR = {
  fasts: at('2027-04-03 10:00', 'fasts-owed', keeper, PAGE),
  'fasts-empty': at('2027-04-03 10:00', 'fasts-owed', user(), PAGE),
  'fasts-no-alarm': at('2027-04-03 10:00', 'wake-for-fasts', storedRecords(), [
    ...PAGE,
    'habit-arafah',
  ]),
  'alarm-for-plans': at('2027-02-13 10:00', 'alarm-follows-plans', user(), [
    'open-alarms',
    'add-alarm',
    'anchor-isha',
    'alarm-only-in-ramadan',
  ]),
  'mark-days': at('2027-04-03 10:00', 'save-marks', keeper, [...PAGE, 'mark-days']),
  'mark-days-refused': at('2027-02-13 10:00', 'run-problem', user(), [
    ...PAGE,
    'mark-days',
    'marking-makeUp',
  ]),
  'calendar-fasts': at('2027-02-23 10:00', 'fast-mark-missed', keeper, ['tab-calendar']),
  'not-fasting-sheet': at('2027-02-13 10:00', 'other-days', user(), ['not-fasting']),
  'not-fasting': at('2027-02-16 10:00', 'not-fasting-line', user(AWAY)),
  'planned-eve': at('2027-04-05 21:00', 'coming-fast', keeper),
  'planned-fast': at('2027-04-06 12:00', 'fast-card', keeper),
  'make-up-question': at('2027-04-06 19:30', 'make-up-question', keeper),
  'moved-out': at(
    '2027-02-13 10:00',
    'moved-out',
    user(missed('2027-02-08'), {}, { hijriAdjust: -1 }),
  ),
  'owed-in-shaban': at('2027-01-20 10:00', 'owed-reminder', user({}, { earlier: 4 })),
  'prayer-now': at('2027-10-12 05:45', 'now-card'),
  'odd-night': at('2027-03-05 22:00', 'occasion'),
  arafah: at('2027-05-16 10:00', 'occasion'),
  'eid-al-adha': at('2027-05-17 08:00', 'eid-card'),
  'clock-change': at('2027-03-28 12:00', 'clock-change', user({}, {}, { method: 'MWL' }, [LONDON])),
};
