import type { ReactElement } from 'react';
import { AnswerUndo } from '../../components/connected/AnswerUndo';
import { useStrings } from '../../contexts/language';
import { isShort } from '../../services/core/fasts/ramadan';
import type { Ramadan } from '../../services/core/fasts/ramadan';
import { undoEid } from '../../services/fasts/announcements';

export function EidUndo({ ramadan, on }: { ramadan: Ramadan; on: 'night' | 'page' }): ReactElement {
  const t = useStrings().moments;
  return (
    <AnswerUndo
      said={(isShort(ramadan) ? t.saidShort : t.saidLong)(ramadan.year)}
      onUndo={() => undoEid(ramadan.year)}
      on={on}
      testID="eid-undo"
    />
  );
}
