import { definePages } from './definePages';

export const DEVOTION_PAGES = definePages({});
