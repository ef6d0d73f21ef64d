import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { LinkedManner } from '../../contexts/prints';
import { PRINTS, firstOnPage, hasPage, inPrint } from '../../services/core/quran/prints';
import { refOf } from '../../services/core/quran/quranOutline';
import type { Outline } from '../../services/core/quran/quranOutline';
import { inChosenPrint } from '../../services/library/quran/chosenPrint';
import type { Manner } from '../../services/library/quran/chosenPrint';
import { PositionReader } from './PositionReader';
import { WithOutline } from './WithOutline';

type Props = {
  /** Without it, the user's own. */
  print?: string;
  /** The page to look up. Without it, reading goes on from the kept position. */
  number?: string;
};

function LinkedPage({ outline, print, number }: Props & { outline: Outline }): ReactElement {
  const [printed] = useState(() => {
    const named = PRINTS.find((each) => each === print);
    return named ? inPrint(outline, named) : inChosenPrint(outline);
  });
  const [manner, setManner] = useState<Manner>({ print: printed.print, view: 'pages' });
  const linked = useMemo(
    () => ({ manner, change: (fields: Partial<Manner>) => setManner({ ...manner, ...fields }) }),
    [manner],
  );
  const [page, setPage] = useState(number === undefined ? undefined : Number(number));

  const lacksPrint = print !== undefined && print !== printed.print;
  if (lacksPrint || (page !== undefined && !hasPage(printed, page))) return <Gone />;
  return (
    <LinkedManner value={linked}>
      <PositionReader
        outline={outline}
        lookUp={page === undefined ? undefined : refOf(outline, firstOnPage(printed, page))}
        onKeep={() => setPage(undefined)}
      />
    </LinkedManner>
  );
}

/** The reader, opened on a printed page whichever way the user reads. */
export function MushafPage({ print, number }: Props): ReactElement {
  return (
    <WithOutline>
      {(outline) => (
        <LinkedPage key={`${print} ${number}`} outline={outline} print={print} number={number} />
      )}
    </WithOutline>
  );
}
