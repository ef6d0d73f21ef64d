import { onVisibilityChange } from '../device/screen/appVisibility';
import { rings } from '../storage/records/rings';
import { onAlarmInputsChange } from './inputs';
import { flushSync, syncAlarms, syncAlarmsSoon } from './sync';

/** An answer given in another browser tab must end this one's repeats too. */
function followAnswers(): () => void {
  const answers = (): string =>
    JSON.stringify(rings.get().filter(({ state }) => state === 'stopped' || state === 'snoozed'));
  let known = answers();
  return rings.subscribe(() => {
    if (answers() !== known) void syncAlarms();
    known = answers();
  });
}

/** Keeps the alarms current while the app is open. Returns how to stop. */
export function keepAlarmsCurrent(): () => void {
  void syncAlarms();
  const stops = [
    onAlarmInputsChange(syncAlarmsSoon),
    followAnswers(),
    // Timers stop in the background, so a change made just before leaving must not wait.
    onVisibilityChange((visible) => (visible ? void syncAlarms() : flushSync())),
  ];
  return () => {
    stops.forEach((stop) => stop());
    flushSync();
  };
}
