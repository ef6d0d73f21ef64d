import { definePages } from './definePages';

export const MOSQUE_PAGES = definePages({
  Mosque: () => import('../pages/Mosque'),
  MosqueDay: () => import('../pages/MosqueDay'),
  MosqueImport: () => import('../pages/MosqueImport'),
  MosqueMatch: () => import('../pages/MosqueMatch'),
  ShareTimetable: () => import('../pages/ShareTimetable'),
});
