import type { ReactElement } from 'react';
import { CalculatedNote } from '../../components/connected/CalculatedNote';
import { CongregationAsk } from '../../components/connected/CongregationAsk';
import { JumpNote } from '../../components/connected/JumpNote';
import { EstimateNote, OtherClockNote } from '../../components/connected/TimeNotes';
import type { Moment } from './moment';

/** What there is to know about the times above. */
export function Notes({ moment }: { moment: Moment }): ReactElement {
  const { almanac, now, card, listed } = moment;
  return (
    <>
      {/* A table's own misfit is the mosque's to mend, and is only shown as in doubt. */}
      <CongregationAsk
        place={almanac.site}
        congregations={listed.congregations.filter(({ isTyped }) => isTyped)}
      />
      <CalculatedNote calculation={almanac.calculation} times={listed.times} />
      <OtherClockNote zone={almanac.site.timezone} at={now} />
      <JumpNote almanac={almanac} first={listed.date} />
      <EstimateNote days={card.fast ? [listed.times, card.fast.times] : [listed.times]} />
    </>
  );
}
