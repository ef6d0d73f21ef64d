import { ur } from 'make-plural/cardinals';
import { pluralsBy } from '../../plurals';

export const plural = pluralsBy(ur);
