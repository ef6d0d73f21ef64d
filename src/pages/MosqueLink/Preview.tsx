import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { TableDays } from '../../components/connected/TableDays';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { congregationClocks } from '../../services/core/mosque/monthSheet';
import { hasImsak } from '../../services/core/times/dayTimes';
import { TIME_NAMES } from '../../services/core/times/prayers';
import { COLUMNS } from '../../services/core/times/tableDay';
import { timesOn } from '../../services/core/times/timesOn';
import { isolate } from '../../services/i18n/format';
import { outlookOf } from '../../services/mosque/link/outlook';
import { outlookText } from '../../services/mosque/link/outlookText';
import { adoptMosque } from '../../services/mosque/link/receiveLink';
import type { Arrival } from '../../services/mosque/link/receiveLink';
import { linkTo, openLink } from '../../services/navigation/links';
import type { PlaceAlmanac } from '../../services/times/almanac';

type Props = {
  arrival: Arrival;
  /** The times of the saved place that the mosque is for. */
  before?: PlaceAlmanac;
};

export function Preview({ arrival, before }: Props): ReactElement {
  const t = useStrings();
  const clock24 = useSetting('clock24');
  const outlook = useMemo(() => outlookOf(arrival, before, Date.now()), [arrival, before]);
  const { facts, warnings, changes } = outlookText(arrival, outlook, clock24);
  const { after, present, dates } = outlook;
  const adopt = (): void => {
    adoptMosque(arrival);
    openLink(linkTo('Today'));
  };
  const showsSehri = (date: string): boolean =>
    [after, present].some((each) => each && hasImsak(timesOn(date, each)));
  return (
    <Screen
      title={t.mosqueLink.title}
      body="list"
      footer={<Button label={t.mosqueLink.use} onPress={adopt} testID="use-mosque" />}
    >
      <TableDays
        site={after.site}
        calculation={after.calculation}
        dates={dates}
        columnsOn={(date) => [...(showsSehri(date) ? COLUMNS : TIME_NAMES)]}
        congregationsOn={(date) => congregationClocks(date, after)}
        beside={
          present && {
            ...present,
            congregationsOn: (date) => congregationClocks(date, present),
            spoken: t.tableMatch.compared,
          }
        }
        header={
          <>
            <Text variant="heading" testID="link-mosque">
              {isolate(arrival.mosque.name)}
            </Text>
            <Text variant="caption" color="muted" testID="link-facts">
              {facts.join('\n')}
            </Text>
            {warnings.length > 0 && <Banner message={warnings.join('\n')} testID="link-warnings" />}
            <Text variant="caption" testID="link-changes">
              {changes.join('\n')}
            </Text>
          </>
        }
      />
    </Screen>
  );
}
