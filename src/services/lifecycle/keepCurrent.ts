import { keepAlarmsCurrent } from '../alarms/whileOpen';
import { keepPlaceCurrent } from '../places/gps';
import { followOtherTabs } from '../storage/disk';

/** Keeps the records, the alarms and the GPS place current while the app is open. */
export function keepCurrent(): () => void {
  const stops = [followOtherTabs(), keepPlaceCurrent(), keepAlarmsCurrent()];
  return () => stops.forEach((stop) => stop());
}
