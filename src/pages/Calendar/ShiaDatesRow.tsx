import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useShiaDates } from '../../contexts/events';
import { useStrings } from '../../contexts/language';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';

export function ShiaDatesRow(): ReactElement {
  const t = useStrings();
  return (
    <SwitchRow
      {...t.shiaDates}
      value={useShiaDates()}
      onChange={(shiaDates) => setFields(settings, { shiaDates })}
      testID="shia-dates"
    />
  );
}
