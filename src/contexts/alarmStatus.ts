import { useStore } from 'zustand';
import { alarmStatus } from '../services/alarms/status';
import type { AlarmStatus } from '../services/alarms/status';
import { alarms } from '../services/storage/records/alarms';
import { bells } from '../services/storage/records/bells';
import { useSelected } from './records';

export function useAlarmStatus(): AlarmStatus {
  return useStore(alarmStatus);
}

export function useHasAnyBell(): boolean {
  return useSelected(bells, (modes) => Object.values(modes).some((mode) => mode !== 'off'));
}

export function useHasAnyAlarm(): boolean {
  const hasAnyBell = useHasAnyBell();
  return useSelected(alarms, (chosen) => chosen.sehriEnabled || chosen.iftarEnabled) || hasAnyBell;
}
