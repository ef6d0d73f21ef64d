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

const TYPING_PAUSE = 400;

/** Saves itself at each pause, so nothing valid that was typed is lost, however the app ends. */
export function SavedField({ saved, schema, tidy, onSave, ...field }: Props): ReactElement {
  // A draft gives way when the value is changed from elsewhere, as by a reset.
  const [typed, setTyped] = useState<{ text: string; over: string }>();
  const draft = typed && [typed.over, tidy(typed.text)].includes(saved) ? typed.text : undefined;
  const error = draft === undefined ? undefined : problemWith(tidy(draft), schema);

  const save = (): void => {
    if (draft === undefined || error !== undefined || tidy(draft) === saved) return;
    onSave(tidy(draft));
    setTyped({ text: draft, over: tidy(draft) });
  };
  const saveNow = useEffectEvent(save);
  useEffect(() => {
    const timer = setTimeout(() => saveNow(), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => {
    const stop = onVisibilityChange(() => saveNow());
    return () => {
      stop();
      saveNow();
    };
  }, []);

  return (
    <TextField
      value={draft ?? saved}
      error={error}
      onChangeText={(text) => setTyped({ text, over: saved })}
      onBlur={() => {
        save();
        if (error === undefined) setTyped(undefined);
      }}
      returnKeyType="done"
      {...field}
    />
  );
}
