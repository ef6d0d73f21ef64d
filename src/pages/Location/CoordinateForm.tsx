import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { formField } from '../../components/plain/formField';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { oneLine } from '../../services/core/basics/plainText';
import { AXES, coordinateSchema, pastedPoint, typedPoint } from '../../services/forms/coordinates';
import type { Spot } from '../../services/places/newPlace';
import { sidesOfPoint } from '../../services/places/surroundings';
import type { Surroundings } from '../../services/places/surroundings';
import { Position } from './Position';

const EMPTY = { lat: '', lon: '', name: '' };

// The decimal pads have no minus sign.
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

/** Six decimals are a hand's breadth. */
const asText = (degrees: number): string => String(Number(degrees.toFixed(6)));

/** Outlives the page, for someone who leaves it to look the numbers up. */
const draft = { ...EMPTY };

/** `onSubmit` returns whether the place was saved. */
export function CoordinateForm({ onSubmit }: { onSubmit: (spot: Spot) => boolean }): ReactElement {
  const t = useStrings();
  const answer = useRef<Surroundings>(undefined);
  const [isUnanswered, setIsUnanswered] = useState(false);
  const form = useFormik({
    initialValues: { ...draft },
    validationSchema: coordinateSchema,
    onSubmit: async (values, { resetForm }) => {
      const point = typedPoint(values);
      if (!point) return;
      const sides = await sidesOfPoint(point);
      const side = sides.length === 1 ? sides[0] : answer.current;
      setIsUnanswered(!side);
      if (side && onSubmit({ ...point, ...side, name: oneLine(values.name), source: 'manual' })) {
        Object.assign(draft, EMPTY);
        resetForm({ values: EMPTY });
      }
    },
  });
  useEffect(() => void Object.assign(draft, form.values), [form.values]);

  const splitPastedPair = async (): Promise<void> => {
    const pair = pastedPoint(form.values);
    if (pair)
      await form.setValues({ ...form.values, lat: asText(pair.lat), lon: asText(pair.lon) });
  };
  const submit = async (): Promise<void> => {
    await splitPastedPair();
    await form.submitForm();
  };
  const saveOn = async (side: Surroundings): Promise<void> => {
    answer.current = side;
    await submit();
    answer.current = undefined;
  };
  const field = (name: keyof typeof EMPTY) => ({
    ...formField(form, name),
    onChangeText: (text: string) => {
      setIsUnanswered(false);
      void form.setFieldValue(name, text);
    },
    onSubmitEditing: submit,
    testID: `coordinate-${name}`,
  });

  const point = typedPoint(form.values);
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
      {point && <Position point={point} onChoose={saveOn} />}
      <TextField label={t.location.optionalName} autoCapitalize="words" {...field('name')} />
      {isUnanswered && <Banner message={t.location.chooseSideFirst} testID="side-unanswered" />}
      <Button label={t.location.saveCoordinates} onPress={submit} testID="coordinate-save" />
    </Card>
  );
}
