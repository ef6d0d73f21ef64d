import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import type { Schema, ValidationError } from 'yup';
import { onVisibilityChange } from '../../services/device/screen/appVisibility';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'value'> & {
  saved: string;
  schema: Schema<string>;
  tidy: (typed: string) => string;
  onSave: (value: string) => void;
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
export function SavedField({ saved, schema, tidy, onSave, ...field }: Props): ReactElement {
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
    const stop = onVisibilityChange((isVisible) => isVisible || saveNow());
    return () => {
      stop();
      saveNow();
    };
  }, []);

  return (
    <TextField
      value={edit?.text ?? saved}
      error={error}
      onChangeText={(text) => setEdit({ text, before: edit?.before ?? saved, over: saved })}
      onBlur={finish}
      onSubmitEditing={finish}
      returnKeyType="done"
      {...field}
    />
  );
}
