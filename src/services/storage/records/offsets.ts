import { object } from 'yup';
import { MAX_OFFSET_MINUTES, byPrayer } from '../../core/prayers';
import { defineRecord } from '../record';
import { between, fieldsOf } from '../shapes';

const minutes = between(-MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES).integer().default(0);

export const offsets = defineRecord({
  key: 'offsets',
  name: (t) => t.storage.recordNames.offsets,
  shape: fieldsOf(object(byPrayer(() => minutes))),
  version: 1,
});
