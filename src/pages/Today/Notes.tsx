import type { ReactElement } from 'react';
import { CalculatedNote } from '../../components/connected/CalculatedNote';
import { CongregationAsk } from '../../components/connected/CongregationAsk';
import { JumpNote } from '../../components/connected/JumpNote';
import { EstimateNote, OtherClockNote } from '../../components/connected/TimeNotes';
import type { Moment } from './moment';

/** What there is to know about the times above. */
export function Notes({ moment }: { moment: Moment }): ReactElement {
  const { almanac, now, card, next, congregations } = moment;
  return (
    <>
      {/* A table's own misfit is the mosque's to mend, and is only shown as in doubt. */}
      <CongregationAsk
        place={almanac.site}
        congregations={congregations.filter(({ isTyped }) => isTyped)}
      />
      <CalculatedNote calculation={almanac.calculation} times={next.times} />
      <OtherClockNote zone={almanac.site.timezone} at={now} />
      <JumpNote almanac={almanac} first={next.date} />
      <EstimateNote days={card.fast ? [next.times, card.fast.times] : [next.times]} />
    </>
  );
}
