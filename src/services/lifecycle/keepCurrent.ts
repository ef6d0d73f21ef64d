import { keepAlarmsCurrent } from '../alarms/whileOpen';
import { keepPlaceCurrent } from '../places/gps';
import { followOtherTabs } from '../storage/disk';
import { resumeDownloads } from './resumeDownloads';

/** Keeps the records, the alarms, the GPS place and downloads current while the app is open. */
export function keepCurrent(): () => void {
  const stops = [followOtherTabs(), keepPlaceCurrent(), keepAlarmsCurrent(), resumeDownloads()];
  return () => stops.forEach((stop) => stop());
}
