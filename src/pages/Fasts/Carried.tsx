import type { ReactElement } from 'react';
import { string } from 'yup';
import { Card } from '../../components/plain/Card';
import { SavedField } from '../../components/plain/SavedField';
import { StepperRow } from '../../components/plain/StepperRow';
import { useStrings } from '../../contexts/language';
import { wholeNumberIn } from '../../services/core/basics/wholeNumber';
import { MAX_EARLIER_FASTS } from '../../services/core/calendar/fastPlans';
import type { Owed } from '../../services/core/fasts/owedFasts';
import { strings } from '../../services/i18n/language';
import { setFields } from '../../services/storage/record';
import { fastOptions } from '../../services/storage/records/fasts';

const countSchema = string()
  .defined()
  .test({
    message: () => strings().fasts.earlierInvalid(MAX_EARLIER_FASTS),
    test: (text) => /^\d*$/.test(text) && Number(text) <= MAX_EARLIER_FASTS,
  });

const tidy = (typed: string): string => `${wholeNumberIn(typed, 0, Infinity) ?? typed.trim()}`;

/** What the count holds beyond the marked days. */
export function Carried({ owed: { earlier, settled, left } }: { owed: Owed }): ReactElement {
  const t = useStrings().fasts;
  return (
    <>
      <SavedField
        label={t.earlier}
        saved={earlier ? String(earlier) : ''}
        schema={countSchema}
        tidy={tidy}
        onSave={(text) => setFields(fastOptions, { earlier: Number(text) })}
        inputMode="numeric"
        testID="earlier-fasts"
      />
      {left + settled > 0 && (
        <Card>
          <StepperRow
            label={t.settled}
            detail={t.owed(left)}
            lessLabel={t.settledLess}
            moreLabel={t.settledMore}
            value={settled}
            min={0}
            max={settled + left}
            onChange={(count) => setFields(fastOptions, { settled: count })}
            testID="settled-fasts"
          />
        </Card>
      )}
    </>
  );
}
