export { mosque } from '../en/mosque';
