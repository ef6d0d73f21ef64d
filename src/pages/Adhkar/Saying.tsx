import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Pager } from '../../components/plain/Pager';
import { useStrings } from '../../contexts/language';
import { useRecord, useSelected } from '../../contexts/records';
import { useSession } from '../../contexts/sitting';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import type { Sitting } from '../../services/core/devotions/adhkar';
import type { TasbeehTexts } from '../../services/library/tasbeeh/counters';
import { countsOf, stepIn, turnTo, unsaid } from '../../services/library/tasbeeh/sitting';
import { sittings, tallies } from '../../services/storage/records/tasbeeh';
import { Corrections } from './Corrections';
import { Count } from './Count';
import { Ending } from './Ending';
import { Progress } from './Progress';
import { StepText } from './StepText';
import { useSittingTap } from './useSittingTap';

export function Saying({
  sitting,
  texts,
}: {
  sitting: Sitting;
  texts: TasbeehTexts;
}): ReactElement {
  const t = useStrings();
  const [session, hold] = useSession(sitting, texts);
  const at = useSelected(sittings, () => stepIn(session));
  const all = useRecord(tallies);
  const countTap = useSittingTap(session);
  useKeepAwake();

  const { steps } = session;
  const step = steps[at];
  const counts = countsOf(all, session);
  const left = unsaid(all, session);
  const tap = (): void => {
    hold();
    countTap();
  };
  const turn = (to: number): void => {
    hold();
    turnTo(session, to);
  };

  return (
    <Screen
      title={t.adhkar.titles[sitting]}
      titleAction={<Corrections session={session} counts={counts} at={at} />}
      body="list"
      footer={
        <Pager
          name="adhkar"
          labels={{
            previous: t.duas.previous,
            next: left.includes(at) ? t.adhkar.skip : t.duas.next,
          }}
          previous={at > 0 ? at - 1 : undefined}
          next={step && at + 1}
          onTurn={turn}
        >
          {step && <Count count={counts[at] ?? 0} target={step.target} onTap={tap} />}
        </Pager>
      }
    >
      <Progress steps={steps.length} left={left} at={at} />
      {step ? (
        <StepText step={step} place={t.duas.place(at + 1, steps.length)} onTap={tap} />
      ) : (
        <Ending
          session={session}
          left={left}
          isIncomplete={texts.incomplete.includes(sitting)}
          onTurn={turn}
        />
      )}
    </Screen>
  );
}
