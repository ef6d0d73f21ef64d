import type { ReactElement } from 'react';
import { PrintChoices } from '../../components/connected/PrintChoices';
import { Segments } from '../../components/plain/Segments';
import { useStrings } from '../../contexts/language';
import type { ChooseManner } from '../../contexts/prints';
import type { Manner } from '../../services/library/quran/chosenPrint';
import { VIEWS } from '../../services/storage/records/reader';

type Props = { manner: Manner; hasPrints: boolean; onChoose: ChooseManner };

export function MannerChoices({ manner, hasPrints, onChoose }: Props): ReactElement {
  const t = useStrings();
  return (
    <>
      <Segments
        label={t.mushaf.view}
        name="view"
        options={VIEWS}
        describe={(view) => t.mushaf.views[view]}
        value={manner.view}
        onChange={(view) => onChoose({ view })}
      />
      {hasPrints && (
        <PrintChoices name="print" value={manner.print} onChange={(print) => onChoose({ print })} />
      )}
    </>
  );
}
