import { object, string } from 'yup';
import type { StringSchema } from 'yup';
import { MAX_COORDINATE_LENGTH, parseCoordinate } from '../../services/core/parseCoordinate';
import type { Axis } from '../../services/core/parseCoordinate';
import { strings } from '../../services/i18n/language';
import { placeNameSchema } from '../../services/storage/records/places';

function coordinateField(axis: Axis): StringSchema {
  const t = strings();
  return string().test((text = '', context) => {
    const parsed = parseCoordinate(text, axis);
    if ('value' in parsed) return true;
    const { problem } = parsed;
    const message =
      problem === 'tooLong'
        ? t.tooLong(MAX_COORDINATE_LENGTH)
        : t.location.coordinateProblems[axis][problem];
    return context.createError({ message });
  });
}

export const coordinateSchema = object({
  lat: coordinateField('lat'),
  lon: coordinateField('lon'),
  name: placeNameSchema.optional(),
});
