import { fr } from 'make-plural/cardinals';
import { pluralsBy } from '../../plurals';

export const plural = pluralsBy(fr);
