import { flushSync, syncAlarms, syncAlarmsSoon } from './alarms/sync';
import { handleDelivery } from './alarms/delivery';
import { onVisibilityChange } from './device/appVisibility';
import { notifications } from './device/notifications';
import { refreshPhoneZone } from './phoneZone';
import { followPhone } from './places/gps';
import { records } from './storage/records';

function catchUp(): void {
  refreshPhoneZone();
  void syncAlarms();
  void followPhone();
}

/** Keeps the alarms and the GPS place current while the app is open. Returns how to stop. */
export function keepCurrent(): () => void {
  catchUp();
  const stops = [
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
