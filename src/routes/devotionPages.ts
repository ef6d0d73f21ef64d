import { definePages } from './definePages';

export const DEVOTION_PAGES = definePages({
  Hadith: () => import('../pages/Hadith'),
  HadithList: () => import('../pages/HadithList'),
  HadithDetail: () => import('../pages/HadithDetail'),
  HadithOfTheDay: () => import('../pages/HadithOfTheDay'),
  Duas: () => import('../pages/Duas'),
  DuaList: () => import('../pages/DuaList'),
  DuaDetail: () => import('../pages/DuaDetail'),
  Names: () => import('../pages/Names'),
  NameDetail: () => import('../pages/NameDetail'),
  Tasbeeh: () => import('../pages/Tasbeeh'),
  Dhikrs: () => import('../pages/Dhikrs'),
  EditDhikr: () => import('../pages/EditDhikr'),
});
