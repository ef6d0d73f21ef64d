import { definePages, defineTabs } from './definePages';

export const CALENDAR_TABS = defineTabs({
  Calendar: {
    load: () => import('../pages/Calendar'),
    icon: 'calendar',
    label: (t) => t.calendar.title,
    testID: 'tab-calendar',
  },
});

export const CALENDAR_PAGES = definePages({
  Qibla: () => import('../pages/Qibla'),
  Event: () => import('../pages/Event'),
});
