import { onVisibilityChange } from '../device/appVisibility';
import { notifications } from '../device/notifications';
import { handleDelivery } from './delivery';
import { onAlarmInputsChange } from './inputs';
import { flushSync, syncAlarms, syncAlarmsSoon } from './sync';

/** Keeps the alarms current while the app is open. Returns how to stop. */
export function keepAlarmsCurrent(): () => void {
  void syncAlarms();
  const stops = [
    onAlarmInputsChange(syncAlarmsSoon),
    // Timers stop in the background, so a change made just before leaving must not wait.
    onVisibilityChange((visible) => (visible ? void syncAlarms() : flushSync())),
    notifications.onDeliveryWhileOpen(handleDelivery),
  ];
  return () => {
    stops.forEach((stop) => stop());
    flushSync();
  };
}
