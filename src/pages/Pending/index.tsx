import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Screen } from '../../components/connected/Screen';
import { OtherClockNote } from '../../components/connected/TimeNotes';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note, Section } from '../../components/plain/Section';
import { useAlarmStatus, useHasAnyAlarm } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useAlmanac, useSetting } from '../../contexts/records';
import { useUsableZone } from '../../contexts/timeFormat';
import { flushSync } from '../../services/alarms/sync';
import { linesOf } from '../../services/alarms/wording';
import type { Reader } from '../../services/alarms/wording';
import { dateIn } from '../../services/core/basics/zones';
import type { SystemNotice } from '../../services/device/notifications/noticeTypes';
import { formatDayAndYear, formatTime } from '../../services/i18n/format';

type RowProps = { notice: SystemNotice; zone: string; reader: Reader };

function NoticeRow({ notice: { kind, at, sound, alerts }, zone, reader }: RowProps): ReactElement {
  const t = useStrings();
  const lines = alerts.map((alert) => {
    const line = t.facts(linesOf(alert, reader));
    return alert.kind === 'repeat' ? t.alarms.pendingRepeat(line) : line;
  });
  return (
    <Row
      icon={sound === 'sehri' ? 'alarm' : sound === 'silent' ? 'volume-mute' : 'notifications'}
      title={t.facts([formatTime(at, zone, reader.clock24), t.editAlarm.sounds[sound]])}
      detail={lines.join('\n')}
      testID={`pending-${kind}-${new Date(at).toISOString()}`}
    />
  );
}

export function PendingPage(): ReactElement {
  const t = useStrings();
  const almanac = useAlmanac();
  const phoneZone = useUsableZone();
  const zone = almanac?.site.timezone ?? phoneZone;
  const reader = { almanac, phoneZone, clock24: useSetting('clock24') };
  const now = useMinute();
  const hasAnyAlarm = useHasAnyAlarm();
  const { pending } = useAlarmStatus();
  useEffect(flushSync, []);

  // The later reminders to open the app only stand behind the first.
  const reminder = pending.find(({ kind }) => kind === 'reminder');
  const days = new Map<string, SystemNotice[]>();
  for (const notice of pending.filter((each) => each.kind !== 'reminder' || each === reminder)) {
    const date = dateIn(zone, notice.at);
    days.set(date, [...(days.get(date) ?? []), notice]);
  }
  const whenEmpty = hasAnyAlarm ? t.alarms.nothingSet : t.alarms.pendingEmpty;

  return (
    <Screen title={t.alarms.pendingTitle}>
      {hasAnyAlarm && <ObstacleBanners />}
      <Note testID="upcoming-note">{pending.length > 0 ? t.alarms.pendingIntro : whenEmpty}</Note>
      <OtherClockNote zone={zone} at={now} />
      {[...days].map(([date, notices]) => (
        <Section key={date} title={formatDayAndYear(date)}>
          <Card tabIndex={0}>
            {notices.map((notice) => (
              <NoticeRow key={notice.id} notice={notice} zone={zone} reader={reader} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
