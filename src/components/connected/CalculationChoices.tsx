import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { ASR_SCHOOLS, METHODS, METHOD_NAMES } from '../../services/core/methods';
import type { MethodName } from '../../services/core/methods';
import { strings } from '../../services/i18n/language';
import { chooseMethod } from '../../services/settings';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';
import { Choices } from '../plain/Choices';

function describeMethod(name: MethodName): { title: string; detail: string } {
  const t = strings();
  const method = METHODS[name];
  const angles =
    'ishaAngle' in method
      ? t.settings.methodAngles(method.fajrAngle, method.ishaAngle)
      : t.settings.methodMinutes(method.fajrAngle, method.ishaMinutes);
  return { title: t.methods[name].name, detail: `${t.methods[name].region}\n${angles}` };
}

export function CalculationChoices(): ReactElement {
  const t = useStrings();
  return (
    <>
      <Choices
        title={t.settings.method}
        name="method"
        options={METHOD_NAMES}
        describe={describeMethod}
        value={useSetting('method')}
        onChange={chooseMethod}
      />
      <Choices
        title={t.settings.asrSchool}
        name="asr"
        options={ASR_SCHOOLS}
        describe={(school) => t.settings.asrSchools[school]}
        value={useSetting('asrSchool')}
        onChange={(asrSchool) => setFields(settings, { asrSchool })}
      />
    </>
  );
}
