import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { TableDays } from '../../components/connected/TableDays';
import { Button } from '../../components/plain/Button';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { PRAYERS } from '../../services/core/times/prayers';
import type { Column } from '../../services/core/times/tableDay';
import type { Calculation } from '../../services/core/times/types';
import { formatSigned } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import type { PlaceAlmanac } from '../../services/times/almanac';

export type Finding = { calculation: Calculation; within: number; columns: Column[] };
type Props = { almanac: PlaceAlmanac; found: Finding; month: CalendarDay[]; onSave: () => void };

export function Found({ almanac, found, month, onSave }: Props): ReactElement {
  const t = useStrings();
  const { method, ownAngles, imsak, offsets, asrSchool } = found.calculation;
  const own = method === 'Own' ? ownAngles : undefined;
  const facts = present(
    own ? t.tableMatch.fajrAngle(own.fajrAngle) : t.methods[method].name,
    own?.ishaAngle && t.tableMatch.ishaAngle(own.ishaAngle),
    own?.ishaMinutes && t.tableMatch.ishaInterval(own.ishaMinutes),
    ...PRAYERS.map(
      (prayer) => offsets?.[prayer] && t.offsetOf(t.names[prayer], formatSigned(offsets[prayer])),
    ),
    imsak && t.tableMatch.imsak(imsak),
    asrSchool !== almanac.calculation.asrSchool && t.tableMatch.schools[asrSchool],
  );
  return (
    <Screen
      title={t.tableImport.review}
      body="list"
      footer={<Button label={t.tableMatch.use} onPress={onSave} testID="use-match" />}
    >
      <TableDays
        site={almanac.site}
        dates={month}
        columnsOn={() => found.columns}
        calculation={found.calculation}
        beside={{ calculation: almanac.calculation, spoken: t.tableMatch.compared }}
        header={
          <>
            <Text variant="strong" testID="match-found">
              {t.facts(facts)}
            </Text>
            <Text
              variant="caption"
              color="muted"
            >{`${t.tableMatch.within(found.within)} ${t.tableMatch.legend}`}</Text>
          </>
        }
      />
    </Screen>
  );
}
