// All that the plan is made from. A change of anything else starts no sync.
import { bellAlarm } from '../core/alarms/alarms';
import type { Alarm } from '../core/alarms/alarms';
import type { Sound } from '../core/alarms/sounds';
import { PRAYERS } from '../core/times/prayers';
import { playableAzan } from '../device/audio/bundledSounds';
import { notifications } from '../device/notifications/notifications';
import { language } from '../i18n/language';
import { isInDoubt, storageHealth } from '../storage/health';
import { alarmOptions } from '../storage/records/alarmOptions';
import { alarms } from '../storage/records/alarms';
import { bells } from '../storage/records/bells';
import { settings } from '../storage/records/settings';
import { ALMANAC_RECORDS, activeAlmanac, isTableInDoubt, onAlmanacChange } from '../times/almanac';
import type { PlaceAlmanac } from '../times/almanac';

export type AlarmInputs = {
  /** Undefined while there is no place. */
  almanac?: PlaceAlmanac;
  /** Those that are on, the bells among them. */
  alarms: Alarm[];
  ringsAgain: boolean;
  clock24: boolean;
  /** Defaults may be standing in for what the user chose. */
  areInDoubt: boolean;
};

const RECORDS = [...ALMANAC_RECORDS, alarms, bells];

/** The user has changed an alarm since the damage was found, and means what the page shows. */
let isDoubtOverruled = false;

export function playableSound({ sound, anchor }: Pick<Alarm, 'sound' | 'anchor'>): Sound {
  if (sound !== 'full' && sound !== 'short') return sound;
  // The full recording lacks the line that a Fajr azan adds.
  return playableAzan(notifications.playsLongSounds && anchor !== 'fajr' ? sound : 'short');
}

export function alarmInputs(): AlarmInputs {
  const { clock24, azanSound } = settings.get();
  const modes = bells.get();
  const ringingBells = PRAYERS.filter((prayer) => modes[prayer] !== 'off').map((prayer) =>
    bellAlarm(prayer, modes[prayer] === 'azan' ? azanSound : 'silent'),
  );
  const chosen = [...alarms.get().filter(({ enabled }) => enabled), ...ringingBells];
  return {
    almanac: activeAlmanac(),
    alarms: chosen.map((alarm) => ({ ...alarm, sound: playableSound(alarm) })),
    ringsAgain: alarmOptions.get().ringsAgain,
    clock24,
    areInDoubt: !isDoubtOverruled && (RECORDS.some(isInDoubt) || isTableInDoubt()),
  };
}

export function onAlarmInputsChange(listener: () => void): () => void {
  let known = JSON.stringify(alarmInputs());
  const compare = (): void => {
    const current = JSON.stringify(alarmInputs());
    if (current !== known) listener();
    known = current;
  };
  const stops = [
    ...[alarms, bells].map((record) => record.subscribe(() => (isDoubtOverruled = true))),
    onAlmanacChange(compare),
    ...[alarms, bells, alarmOptions, storageHealth].map((store) => store.subscribe(compare)),
    language.subscribe(listener),
  ];
  return () => stops.forEach((stop) => stop());
}
