import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { PRINTS } from '../../services/core/quran/prints';
import type { Print } from '../../services/core/quran/prints';
import { Choices } from '../plain/Choices';

type Props = { name: string; value: Print; onChange: (print: Print) => void };

export function PrintChoices(props: Props): ReactElement {
  const t = useStrings();
  return (
    <Choices
      title={t.mushaf.print}
      options={PRINTS}
      describe={(print) => t.mushaf.prints[print]}
      {...props}
    />
  );
}
