import { definePages, defineTabs } from './definePages';

export const CALENDAR_TABS = defineTabs({});

export const CALENDAR_PAGES = definePages({ Qibla: () => import('../pages/Qibla') });
