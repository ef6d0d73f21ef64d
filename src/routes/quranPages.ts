import { definePages, defineTabs } from './definePages';

export const QURAN_TABS = defineTabs({
  Library: {
    load: () => import('../pages/Library'),
    icon: 'book',
    label: (t) => t.library.title,
    testID: 'tab-library',
  },
});

export const QURAN_PAGES = definePages({
  Quran: () => import('../pages/Quran'),
  Reader: () => import('../pages/Reader'),
  Bookmarks: () => import('../pages/Bookmarks'),
});
