// All that the plan is made from. A change of anything else starts no sync.
import { ALMANAC_RECORDS, activeAlmanac } from '../almanac';
import type { Almanac } from '../core/almanac';
import type { AlarmChoices } from '../core/notices';
import { playableAzan } from '../device/bundledSounds';
import { language } from '../i18n/language';
import { isInDoubt } from '../storage/health';
import { alarms, sehriChoice } from '../storage/records/alarms';
import { bells } from '../storage/records/bells';
import { settings } from '../storage/records/settings';

export type AlarmInputs = {
  almanac: Almanac;
  placeName: string;
  choices: AlarmChoices;
  clock24: boolean;
};

const RECORDS = [...ALMANAC_RECORDS, alarms, bells];

/** Undefined while there is no place. */
export function alarmInputs(): AlarmInputs | undefined {
  const almanac = activeAlmanac();
  if (!almanac) return undefined;
  const { clock24, azanSound } = settings.get();
  const choices = {
    sehri: sehriChoice(alarms.get()),
    iftarEnabled: alarms.get().iftarEnabled,
    bells: bells.get(),
    azanSound: playableAzan(azanSound),
  };
  return { almanac, placeName: almanac.site.name, choices, clock24 };
}

export function areInputsInDoubt(): boolean {
  return RECORDS.some(isInDoubt);
}

export function onAlarmInputsChange(listener: () => void): () => void {
  let known = JSON.stringify(alarmInputs());
  const compare = (): void => {
    const current = JSON.stringify(alarmInputs());
    if (current !== known) listener();
    known = current;
  };
  const stops = [
    ...RECORDS.map((record) => record.subscribe(compare)),
    language.subscribe(listener),
  ];
  return () => stops.forEach((stop) => stop());
}
