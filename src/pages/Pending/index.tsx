import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Screen } from '../../components/connected/Screen';
import { OtherClockNote } from '../../components/connected/TimeNotes';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note, Section } from '../../components/plain/Section';
import { useAlarmStatus, useHasAnyAlarm, useReader } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { flushSync } from '../../services/alarms/sync';
import { alertsIn } from '../../services/alarms/status';
import { linesOf } from '../../services/alarms/wording';
import type { Reader } from '../../services/alarms/wording';
import type { Alert } from '../../services/core/alarms/notices';
import { isRepeatOf } from '../../services/core/alarms/repeats';
import { isAudible } from '../../services/core/alarms/sounds';
import { dateIn } from '../../services/core/basics/zones';
import type { SystemNotice } from '../../services/device/notifications/noticeTypes';
import { formatDayAndYear, formatTime } from '../../services/i18n/format';

type RowProps = { notice: SystemNotice; held: Alert[]; zone: string; reader: Reader };

function NoticeRow({ notice, held, zone, reader }: RowProps): ReactElement {
  const t = useStrings();
  const { kind, at, sound, alerts } = notice;
  const timeOf = (alert: { at: number }): string => formatTime(alert.at, zone, reader.clock24);
  const lines = alerts.map((alert) => {
    const line = t.facts(linesOf(alert, reader));
    if (alert.kind === 'repeat') return t.alarms.pendingRepeat(line);
    const repeats = held.filter((other) => isRepeatOf(alert, other)).map(timeOf);
    return repeats.length > 0 ? `${line}\n${t.alarms.pendingRepeats(t.list(repeats))}` : line;
  });
  return (
    <Row
      icon={sound === 'sehri' ? 'alarm' : isAudible(sound) ? 'notifications' : 'volume-mute'}
      title={t.facts([timeOf(notice), t.editAlarm.sounds[sound]])}
      detail={lines.join('\n')}
      testID={`pending-${kind}-${new Date(at).toISOString()}`}
    />
  );
}

/** The notices that get a row, by their date. */
function listedByDay(
  pending: SystemNotice[],
  held: Alert[],
  zone: string,
): Map<string, SystemNotice[]> {
  // The later reminders to open the app only stand behind the first.
  const reminder = pending.find(({ kind }) => kind === 'reminder');

  // A repeat that is set ahead is listed under its ring.
  const hasOwnRow = (alert: Alert): boolean => !held.some((ring) => isRepeatOf(ring, alert));
  const days = new Map<string, SystemNotice[]>();
  for (const notice of pending) {
    if (notice.kind === 'reminder' ? notice !== reminder : !notice.alerts.some(hasOwnRow)) continue;
    const date = dateIn(zone, notice.at);
    days.set(date, [...(days.get(date) ?? []), notice]);
  }
  return days;
}

export function PendingPage(): ReactElement {
  const t = useStrings();
  const reader = useReader();
  const zone = reader.almanac?.site.timezone ?? reader.phoneZone;
  const now = useMinute();
  const hasAnyAlarm = useHasAnyAlarm();
  const { pending } = useAlarmStatus();
  useEffect(flushSync, []);

  const held = alertsIn(pending);
  const whenEmpty = hasAnyAlarm ? t.alarms.nothingSet : t.alarms.pendingEmpty;

  return (
    <Screen title={t.alarms.pendingTitle}>
      {hasAnyAlarm && <ObstacleBanners />}
      <Note testID="upcoming-note">{pending.length > 0 ? t.alarms.pendingIntro : whenEmpty}</Note>
      <OtherClockNote zone={zone} at={now} />
      {[...listedByDay(pending, held, zone)].map(([date, notices]) => (
        <Section key={date} title={formatDayAndYear(date)}>
          <Card tabIndex={0}>
            {notices.map((notice) => (
              <NoticeRow key={notice.id} notice={notice} held={held} zone={zone} reader={reader} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
