import { useState } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Card } from '../../components/plain/Card';
import { Choices } from '../../components/plain/Choices';
import { RadioRow } from '../../components/plain/RadioRow';
import { Note } from '../../components/plain/Section';
import { useLanguage, useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { useTranslationChoice } from '../../contexts/useTranslationChoice';
import { LANGUAGES, LANGUAGE_CODES } from '../../services/i18n/languages';
import type { LanguageCode } from '../../services/i18n/languages';
import { loadStrings } from '../../services/i18n/loadStrings';
import { MEAL_SPELLINGS, MEAL_WORDS } from '../../services/i18n/mealWord';
import { translationFor } from '../../services/library/quran/editions';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';

const DIGIT_CHOICES = ['western', 'own'] as const;
const WESTERN_DIGITS = '0123456789';

export function LanguagePage(): ReactElement {
  const t = useStrings();
  const { code, digits } = useLanguage();
  const mealWord = useSetting('mealWord');
  const ownDigits = useSetting('ownDigits');
  const [failed, setFailed] = useState(false);

  // Loaded first, so that a language which cannot be had is never stored.
  const apply = (locale: LanguageCode): void =>
    void loadStrings(locale, MEAL_SPELLINGS[mealWord]).then(
      () => {
        setFailed(false);
        setFields(settings, { locale });
      },
      () => setFailed(true),
    );
  const { choose, noteOn } = useTranslationChoice<LanguageCode>('language', translationFor, apply);

  return (
    <Screen title={t.language.title}>
      {failed && <Banner message={t.language.failed} testID="language-failed" />}
      <Card role="radiogroup" aria-label={t.language.title}>
        {LANGUAGE_CODES.map((each) => (
          <RadioRow
            key={each}
            title={LANGUAGES[each].name}
            detail={noteOn(each)}
            checked={each === code}
            onPress={() => choose(each)}
            testID={`language-${each}`}
          />
        ))}
      </Card>
      <Note>{t.language.note}</Note>
      {t.digits !== WESTERN_DIGITS && (
        <Choices
          title={t.language.digits}
          name="digits"
          options={DIGIT_CHOICES}
          describe={(choice) => ({
            title: choice === 'own' ? t.digits : WESTERN_DIGITS,
            verbatim: true,
          })}
          value={digits ? 'own' : 'western'}
          onChange={(choice) =>
            setFields(settings, { ownDigits: { ...ownDigits, [code]: choice === 'own' } })
          }
        />
      )}
      {code === 'en' && (
        <Choices
          title={t.language.mealWord}
          name="meal-word"
          options={MEAL_WORDS}
          describe={(word) => ({ title: MEAL_SPELLINGS[word].Meal })}
          value={mealWord}
          onChange={(word) => setFields(settings, { mealWord: word })}
        />
      )}
    </Screen>
  );
}
