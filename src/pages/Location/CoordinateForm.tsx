import { useFormik } from 'formik';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { parseCoordinate, splitCoordinatePair } from '../../services/core/parseCoordinate';
import type { NewPlace } from '../../services/places/savedPlaces';
import { coordinateSchema } from './coordinateSchema';

const EMPTY = { lat: '', lon: '', name: '' };
const AXES = ['lat', 'lon'] as const;

// The decimal pads have no minus sign.
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

/** Outlives the page, for someone who leaves it to look the numbers up. */
const draft = { ...EMPTY };

/** `onSubmit` returns whether the place was saved. */
export function CoordinateForm({
  onSubmit,
}: {
  onSubmit: (place: NewPlace) => boolean;
}): ReactElement {
  const t = useStrings();
  const form = useFormik({
    initialValues: { ...draft },
    validationSchema: coordinateSchema,
    onSubmit: async (values, { resetForm }) => {
      const lat = parseCoordinate(values.lat, 'lat');
      const lon = parseCoordinate(values.lon, 'lon');
      if ('problem' in lat || 'problem' in lon) return;
      if (
        onSubmit({ lat: lat.value, lon: lon.value, name: values.name.trim(), source: 'manual' })
      ) {
        Object.assign(draft, EMPTY);
        resetForm({ values: EMPTY });
      }
    },
  });
  useEffect(() => void Object.assign(draft, form.values), [form.values]);

  const splitPastedPair = async (): Promise<void> => {
    const pair = splitCoordinatePair(form.values.lat);
    if (pair) await form.setValues({ ...form.values, ...pair });
  };
  const submit = async (): Promise<void> => {
    await splitPastedPair();
    await form.submitForm();
  };
  const field = (name: keyof typeof EMPTY) => ({
    value: form.values[name],
    error: form.submitCount > 0 ? form.errors[name] : undefined,
    onChangeText: form.handleChange(name),
    onSubmitEditing: submit,
    testID: `coordinate-${name}`,
  });

  return (
    <Card padded>
      {AXES.map((axis) => (
        <TextField
          key={axis}
          label={t.location.axes[axis]}
          hint={t.location.axisHints[axis]}
          keyboardType={KEYPAD}
          onBlur={splitPastedPair}
          {...field(axis)}
        />
      ))}
      <TextField label={t.location.optionalName} autoCapitalize="words" {...field('name')} />
      <Button label={t.location.saveCoordinates} onPress={submit} testID="coordinate-save" />
    </Card>
  );
}
