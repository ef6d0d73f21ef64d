import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import type { Schema, ValidationError } from 'yup';
import { useStrings } from '../../contexts/language';
import { onVisibilityChange } from '../../services/device/screen/appVisibility';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'value'> & {
  saved: string;
  schema: Schema<string>;
  tidy: (typed: string) => string;
  onSave: (value: string) => void;
  /** Half of it is worse than none, so only Done, or leaving the page, ends the edit. */
  waitsForDone?: boolean;
};

function problemWith(value: string, schema: Schema<string>): string | undefined {
  try {
    schema.validateSync(value);
    return undefined;
  } catch (error) {
    return (error as ValidationError).message;
  }
}

type Edit = {
  text: string;
  /** What was saved when the edit began. */
  before: string;
  /** What it last knew to be saved. */
  over: string;
};

/**
 * Saves itself when the edit ends, and never while it is typed: most of a refused text's first
 * letters are acceptable. An app that is hidden may be ended, so that saves too, until the edit's
 * end says otherwise.
 */
export function SavedField({
  saved,
  schema,
  tidy,
  onSave,
  waitsForDone,
  ...field
}: Props): ReactElement {
  const t = useStrings();
  const [latest, setEdit] = useState<Edit>();
  // An edit gives way when the value is changed from elsewhere, as by a reset.
  const edit = latest?.over === saved ? latest : undefined;
  const error = edit && problemWith(tidy(edit.text), schema);

  const save = (): void => {
    if (!edit) return;
    const value = error === undefined ? tidy(edit.text) : edit.before;
    if (value !== saved) onSave(value);
    setEdit({ ...edit, over: value });
  };
  const finish = (): void => {
    save();
    if (error === undefined) setEdit(undefined);
  };

  const saveNow = useEffectEvent(save);
  useEffect(() => {
    const stop = onVisibilityChange((isVisible) => isVisible || waitsForDone || saveNow());
    return () => {
      stop();
      saveNow();
    };
  }, [waitsForDone]);

  return (
    <TextField
      value={edit?.text ?? saved}
      error={error}
      onChangeText={(text) => setEdit({ text, before: edit?.before ?? saved, over: saved })}
      onBlur={waitsForDone ? undefined : finish}
      action={
        waitsForDone &&
        edit && (
          <IconButton
            icon="checkmark"
            label={t.done}
            onPress={finish}
            testID={`${field.testID}-done`}
          />
        )
      }
      onSubmitEditing={finish}
      returnKeyType="done"
      {...field}
    />
  );
}
