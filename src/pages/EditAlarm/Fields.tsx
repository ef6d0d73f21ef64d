import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { TimeOfDayRow } from '../../components/connected/TimeOfDayRow';
import { Card } from '../../components/plain/Card';
import { Chips } from '../../components/plain/Chips';
import { Note } from '../../components/plain/Section';
import { Segments } from '../../components/plain/Segments';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { anchorName } from '../../services/alarms/anchorName';
import { playableSound } from '../../services/alarms/inputs';
import {
  CUSTOM_ANCHORS,
  MAX_ALARM_OFFSET_MINUTES,
  WEEKDAYS,
  isAtMosque,
  isForFasting,
  ringsForPlans,
  withoutMosque,
} from '../../services/core/alarms/alarms';
import type { Anchor } from '../../services/core/alarms/alarms';
import { SOUNDS } from '../../services/core/alarms/sounds';
import { congregationOf } from '../../services/core/mosque/roles/roles';
import { isExtraTime } from '../../services/core/times/extraTimes';
import { PRAYERS } from '../../services/core/times/prayers';
import { reckoningText } from '../../services/times/reckoningText';
import { AtMosque } from './AtMosque';
import { SIDES } from './draft';
import type { Draft } from './draft';

export function Fields({ form }: { form: FormikProps<Draft> }): ReactElement {
  const t = useStrings();
  const words = t.editAlarm;
  const { values } = form;
  const set = (fields: Partial<Draft>): void => void form.setValues({ ...values, ...fields });
  const errorOf = (field: 'label' | 'minutes' | 'weekdays'): string | undefined =>
    form.submitCount > 0 || field !== 'label' ? form.errors[field]?.toString() : undefined;
  const toggleDay = (day: number): void =>
    set({ weekdays: WEEKDAYS.filter((each) => values.weekdays.includes(each) !== (each === day)) });
  const follow = (anchor: Anchor): void => {
    const prayer = PRAYERS.find((each) => each === anchor);
    set({ anchor: prayer && isAtMosque(values.anchor) ? congregationOf(prayer) : anchor });
  };
  const calculation = useAlmanac()?.calculation;

  return (
    <>
      <TextField
        label={words.label}
        value={values.label}
        error={errorOf('label')}
        onChangeText={(label) => set({ label, starter: undefined })}
        testID="alarm-label"
      />
      <Chips
        title={words.follows}
        name="anchor"
        role="radio"
        options={CUSTOM_ANCHORS}
        describe={(anchor) => anchorName(anchor, t)}
        chosen={CUSTOM_ANCHORS.filter((anchor) => anchor === withoutMosque(values.anchor))}
        onPress={follow}
      />
      <AtMosque
        anchor={values.anchor}
        weekdays={values.weekdays}
        onChange={(anchor) => set({ anchor })}
      />
      {isExtraTime(values.anchor) && calculation && (
        <Note testID="anchor-reckoning">{reckoningText(values.anchor, calculation, t)}</Note>
      )}
      {values.anchor === 'clock' ? (
        <Card>
          <TimeOfDayRow
            label={words.time}
            value={values.clockTime}
            onChange={(clockTime) => set({ clockTime })}
            testID="alarm-time"
          />
        </Card>
      ) : (
        <Card padded>
          <TextField
            label={words.minutes}
            error={errorOf('minutes')}
            hint={words.minutesHint(MAX_ALARM_OFFSET_MINUTES)}
            value={values.minutes}
            keyboardType="number-pad"
            selectTextOnFocus
            onChangeText={(minutes) => set({ minutes })}
            testID="alarm-minutes"
          />
          <Segments
            label={words.side}
            name="side"
            options={SIDES}
            describe={(side) => words.sides[side]}
            value={values.side}
            onChange={(side) => set({ side })}
          />
        </Card>
      )}
      <Chips
        title={words.days}
        name="weekday"
        role="checkbox"
        options={WEEKDAYS}
        describe={(day) => t.shortWeekdays[day] ?? ''}
        chosen={values.weekdays}
        onPress={toggleDay}
        error={errorOf('weekdays')}
      />
      <Card>
        <SwitchRow
          title={t.alarms.onlyInRamadan}
          value={values.onlyInRamadan}
          onChange={(onlyInRamadan) => set({ onlyInRamadan })}
          testID="alarm-only-in-ramadan"
        />
        {values.onlyInRamadan && !isForFasting(values) && (
          <SwitchRow
            title={t.fasts.alsoPlanned}
            value={ringsForPlans(values)}
            onChange={(followsPlans) => set({ followsPlans })}
            testID="alarm-follows-plans"
          />
        )}
      </Card>
      <Chips
        title={words.sound}
        name="alarm-sound"
        role="radio"
        options={SOUNDS.filter((sound) => playableSound({ ...values, sound }) === sound)}
        describe={(sound) => words.sounds[sound]}
        chosen={[playableSound(values)]}
        onPress={(sound) => set({ sound })}
      />
      {values.sound === 'sehri' && <Note>{words.wakingNote}</Note>}
    </>
  );
}
