import { flushSync, syncAlarms, syncAlarmsSoon } from './alarms/sync';
import { handleDelivery } from './alarms/delivery';
import { onVisibilityChange } from './device/appVisibility';
import { notifications } from './device/notifications';
import { refreshPhoneZone } from './phoneZone';
import { followPhone } from './places/gps';
import { records } from './storage/records';

/** Time for the first screen to be drawn before anything else is done. */
const FIRST_FRAME = 50;

function catchUp(): void {
  refreshPhoneZone();
  void syncAlarms();
  void followPhone();
}

/** Keeps the alarms and the GPS place current while the app is open. Returns how to stop. */
export function keepCurrent(): () => void {
  const start = setTimeout(catchUp, FIRST_FRAME);
  const stops = [
    () => clearTimeout(start),
    records.subscribe(syncAlarmsSoon),
    // Timers stop in the background, so a change made just before leaving must not wait.
    onVisibilityChange((visible) => (visible ? catchUp() : flushSync())),
    notifications.onDeliveryWhileOpen(handleDelivery),
  ];
  return () => {
    stops.forEach((stop) => stop());
    flushSync();
  };
}
