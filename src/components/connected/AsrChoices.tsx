import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { ASR_SCHOOLS } from '../../services/core/times/methods';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';
import { Choices } from '../plain/Choices';

export function AsrChoices({ children }: { children?: ReactNode }): ReactElement {
  const t = useStrings();
  return (
    <Choices
      title={t.settings.asrSchool}
      name="asr"
      options={ASR_SCHOOLS}
      describe={(school) => t.settings.asrSchools[school]}
      value={useSetting('asrSchool')}
      onChange={(asrSchool) => setFields(settings, { asrSchool })}
    >
      {children}
    </Choices>
  );
}
