import { useStore } from 'zustand';
import { alarmStatus } from '../services/alarms/status';
import type { AlarmStatus } from '../services/alarms/status';

export function useAlarmStatus(): AlarmStatus {
  return useStore(alarmStatus);
}
