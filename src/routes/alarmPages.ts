import { definePages } from './definePages';

export const ALARM_PAGES = definePages({
  Alarms: () => import('../pages/Alarms'),
  Pending: () => import('../pages/Pending'),
  EditAlarm: () => import('../pages/EditAlarm'),
  EventReminders: () => import('../pages/EventReminders'),
});
