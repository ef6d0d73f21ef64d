import { definePages, defineTabs } from './definePages';

export const QURAN_TABS = defineTabs({});

export const QURAN_PAGES = definePages({});
