import { definePages } from './definePages';

export const MOSQUE_PAGES = definePages({});
