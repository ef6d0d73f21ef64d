// All that the plan is made from. A change of anything else starts no sync.
import { bellAlarm, withoutMosque } from '../core/alarms/alarms';
import type { Alarm } from '../core/alarms/alarms';
import { isWholeAzan } from '../core/alarms/sounds';
import type { Sound } from '../core/alarms/sounds';
import type { CalendarDay, Instant } from '../core/basics/calendarDay';
import { PRAYERS } from '../core/times/prayers';
import { isBundled, playableAzan } from '../device/audio/bundledSounds';
import { notifications } from '../device/notifications/notifications';
import { language } from '../i18n/language';
import { isInDoubt, storageHealth } from '../storage/health';
import { alarmOptions } from '../storage/records/alarmOptions';
import { alarms } from '../storage/records/alarms';
import { bells } from '../storage/records/bells';
import { fastDays } from '../storage/records/fasts';
import { settings } from '../storage/records/settings';
import { ALMANAC_RECORDS, activeAlmanac, isTableInDoubt, onAlmanacChange } from '../times/almanac';
import type { PlaceAlmanac } from '../times/almanac';
import { labelOf } from './labelOf';

export type AlarmInputs = {
  /** Undefined while there is no place. */
  almanac?: PlaceAlmanac;
  /** Those that are on, the bells among them. */
  alarms: Alarm[];
  ringsOnce: boolean;
  quietUntil?: Instant;
  khatmReadOn?: CalendarDay;
  clock24: boolean;
  /** Defaults may be standing in for what the user chose. */
  areInDoubt: boolean;
};

const RECORDS = [...ALMANAC_RECORDS, alarms, bells];

/** The user has changed an alarm since the damage was found, and means what the page shows. */
let isDoubtOverruled = false;

export function overruleDoubt(): void {
  isDoubtOverruled = true;
}

export function playableSound({ sound, anchor }: Pick<Alarm, 'sound' | 'anchor'>): Sound {
  if (!isWholeAzan(sound) && sound !== 'short') return sound;
  // A Fajr azan has a line that the others lack, so neither recording can stand in for the other.
  const whole = withoutMosque(anchor) === 'fajr' ? 'fajr' : 'full';
  const playsWhole = sound !== 'short' && notifications.playsLongSounds && isBundled(whole);
  return playsWhole ? whole : playableAzan('short');
}

export function alarmInputs(): AlarmInputs {
  const { clock24, azanSound } = settings.get();
  const modes = bells.get();
  const sounds = { notify: 'silent', vibrate: 'vibrate', azan: azanSound } as const;
  const ringingBells = PRAYERS.flatMap((prayer) => {
    const mode = modes[prayer];
    return mode === 'off' ? [] : bellAlarm(prayer, sounds[mode]);
  });
  const { ringsOnce, quietUntil, khatmReadOn } = alarmOptions.get();
  const chosen = [...alarms.get().filter(({ enabled }) => enabled), ...ringingBells];
  return {
    almanac: activeAlmanac(),
    alarms: chosen.map((alarm) => ({
      ...alarm,
      label: labelOf(alarm),
      sound: playableSound(alarm),
    })),
    ringsOnce,
    quietUntil,
    khatmReadOn,
    clock24,
    areInDoubt: !isDoubtOverruled && (RECORDS.some(isInDoubt) || isTableInDoubt()),
  };
}

export function onAlarmInputsChange(listener: () => void): () => void {
  // The marks can be thousands, so they are left out of the text and heard of directly.
  const asText = (): string => {
    const { almanac, ...others } = alarmInputs();
    return JSON.stringify([others, { ...almanac, fasts: almanac?.fasts.habits }]);
  };
  let known = asText();
  const compare = (): void => {
    const current = asText();
    if (current !== known) listener();
    known = current;
  };
  const stops = [
    ...[alarms, bells].map((record) => record.subscribe(overruleDoubt)),
    onAlmanacChange(compare),
    ...[alarms, bells, alarmOptions, storageHealth].map((store) => store.subscribe(compare)),
    fastDays.subscribe(listener),
    language.subscribe(listener),
  ];
  return () => stops.forEach((stop) => stop());
}
