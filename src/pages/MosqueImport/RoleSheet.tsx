import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { RadioRow } from '../../components/plain/RadioRow';
import { Sheet } from '../../components/plain/Sheet';
import { useStrings } from '../../contexts/language';
import type { SheetColumn } from '../../services/core/mosque/parseTimetable';
import { OCCASIONAL, ROLES } from '../../services/core/mosque/roles/roles';
import type { Role } from '../../services/core/mosque/roles/roles';
import { columnText, roleName } from '../../services/mosque/sheetText';

type Props = { column: SheetColumn; onChoose: (role: Role) => void; onClose: () => void };

/** Leaving a column out comes first, since it is what most who open this want. */
const CHOICES: Role[] = ['leftOut', ...ROLES.filter((role) => role !== 'leftOut'), ...OCCASIONAL];

export function RoleSheet({ column, onChoose, onClose }: Props): ReactElement {
  const t = useStrings();
  const title = columnText(column);
  return (
    <Sheet title={title} onClose={onClose}>
      <Card role="radiogroup" aria-label={title}>
        {CHOICES.map((role) => (
          <RadioRow
            key={role}
            title={roleName(role)}
            checked={role === column.role}
            onPress={() => onChoose(role)}
            testID={`role-${role}`}
          />
        ))}
      </Card>
      <Button kind="plain" label={t.cancel} onPress={onClose} testID="role-close" />
    </Sheet>
  );
}
