import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { RadioRow } from '../../components/plain/RadioRow';
import { Segments } from '../../components/plain/Segments';
import { Text } from '../../components/plain/Text';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { usePositions } from '../../contexts/quran';
import { juzOf, pageOf } from '../../services/core/quran/prints';
import type { PrintedOutline } from '../../services/core/quran/prints';
import { idOf, refOf } from '../../services/core/quran/quranOutline';
import { ayahName } from '../../services/library/quran/surahName';
import { UNITS, readPosition, typedAs } from './draft';
import type { TypedPosition } from './draft';

type Props = {
  outline: PrintedOutline;
  typed: TypedPosition;
  onChange: (fields: Partial<TypedPosition>) => void;
};

/** The beginning, and each position where the user has been reading. */
export function OfferedStarts({ outline, typed, onChange }: Props): ReactElement | null {
  const t = useStrings();
  const starts = [...new Set([1, ...usePositions(outline).map((at) => idOf(outline, at))])];
  const reading = readPosition(outline, typed);
  if (starts.length === 1) return null;
  return (
    <Card role="radiogroup" aria-label={t.khatm.startFrom}>
      {starts.map((id, index) => (
        <RadioRow
          key={id}
          title={id === 1 ? t.khatm.beginning : ayahName(outline, refOf(outline, id))}
          checked={'id' in reading && reading.id === id}
          onPress={() => onChange(typedAs(typed.unit, outline, id))}
          testID={`khatm-start-${index}`}
        />
      ))}
    </Card>
  );
}

export function PositionFields({ outline, typed, onChange }: Props): ReactElement {
  const t = useStrings();
  const words = t.khatm;
  const reading = readPosition(outline, typed);
  const id = 'id' in reading ? reading.id : undefined;

  const field = (name: 'number' | 'ayah', label: string): ReactElement => (
    <TextField
      label={label}
      value={typed[name]}
      error={'field' in reading && reading.field === name ? words.range(reading.most) : undefined}
      keyboardType="number-pad"
      selectTextOnFocus
      onChangeText={(text) => onChange({ [name]: text })}
      testID={`khatm-${name}`}
    />
  );

  return (
    <Card padded>
      <Segments
        label={words.unit}
        name="khatm-unit"
        options={UNITS}
        describe={(unit) => words.units[unit]}
        value={typed.unit}
        onChange={(unit) => onChange(typedAs(unit, outline, id ?? typed.filledFrom))}
      />
      {field('number', typed.unit === 'ayah' ? words.surah : words.units[typed.unit])}
      {typed.unit === 'ayah' && field('ayah', words.units.ayah)}
      {id !== undefined && (
        <Text aria-live="polite" variant="label" testID="khatm-position">
          {t.facts([
            ayahName(outline, refOf(outline, id)),
            t.quran.page(pageOf(outline, id)),
            t.quran.juz(juzOf(outline, id)),
          ])}
        </Text>
      )}
    </Card>
  );
}
