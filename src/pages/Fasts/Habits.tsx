import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { Note, Section } from '../../components/plain/Section';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useFastPlans } from '../../contexts/fasts';
import { useStrings } from '../../contexts/language';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { HABITS } from '../../services/core/calendar/fastPlans';
import { switchHabit } from '../../services/fasts/myFasts';

type Props = { today: CalendarDay; nextSehri: CalendarDay };

export function Habits({ today, nextSehri }: Props): ReactElement {
  const t = useStrings().fasts;
  const { habits } = useFastPlans();
  return (
    <Section title={t.habitsTitle}>
      <Card>
        {HABITS.map((habit) => (
          <SwitchRow
            key={habit}
            title={t.habits[habit]}
            detail={t.habitDays[habit]}
            value={habits[habit] !== undefined}
            // Shawwal's six days are counted, so a day that has already begun must not be one of them.
            onChange={(isOn) => switchHabit(habit, isOn, habit === 'shawwal' ? nextSehri : today)}
            testID={`habit-${habit}`}
          />
        ))}
      </Card>
      <Note>{t.habitsNote}</Note>
    </Section>
  );
}
