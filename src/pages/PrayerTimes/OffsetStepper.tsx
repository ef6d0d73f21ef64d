import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { Stepper } from '../../components/plain/Stepper';
import { useStrings } from '../../contexts/language';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { MAX_OFFSET_MINUTES, shortensFast } from '../../services/core/times/prayers';
import type { Prayer } from '../../services/core/times/prayers';
import { formatSigned } from '../../services/i18n/format';
import { setOffset } from '../../services/places/placeMethod';

type Props = { prayer: Prayer; date: CalendarDay; offset: number };

export const OffsetStepper = memo(function OffsetStepper({
  prayer,
  date,
  offset,
}: Props): ReactElement {
  const t = useStrings();
  const [unconfirmed, setUnconfirmed] = useState<number>();
  const name = t.names[prayer];

  const save = (minutes: number): void => setOffset(prayer, minutes, date);
  const change = (minutes: number): void => {
    if (shortensFast(prayer, minutes) && !shortensFast(prayer, offset)) setUnconfirmed(minutes);
    else save(minutes);
  };

  return (
    <>
      <Stepper
        label={t.prayerTimes.offsetLabel(name)}
        lessLabel={t.prayerTimes.earlier(name)}
        moreLabel={t.prayerTimes.later(name)}
        value={offset}
        min={-MAX_OFFSET_MINUTES}
        max={MAX_OFFSET_MINUTES}
        format={formatSigned}
        onChange={change}
        testID={`offset-${prayer}`}
      />
      {unconfirmed !== undefined && (
        <ConfirmSheet
          title={t.prayerTimes.shortenTitle}
          message={prayer === 'fajr' ? t.prayerTimes.shortenFajr : t.prayerTimes.shortenMaghrib}
          confirmLabel={t.prayerTimes.shortenConfirm}
          onConfirm={() => save(unconfirmed)}
          onClose={() => setUnconfirmed(undefined)}
        />
      )}
    </>
  );
});
