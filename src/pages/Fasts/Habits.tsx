import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { Note, Section } from '../../components/plain/Section';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useToday } from '../../contexts/dates';
import { useFastPlans } from '../../contexts/fasts';
import { useStrings } from '../../contexts/language';
import { HABITS } from '../../services/core/calendar/fastPlans';
import { switchHabit } from '../../services/fasts/myFasts';

export function Habits(): ReactElement {
  const t = useStrings().fasts;
  const today = useToday();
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
            onChange={(isOn) => switchHabit(habit, isOn, today)}
            testID={`habit-${habit}`}
          />
        ))}
      </Card>
      <Note>{t.habitsNote}</Note>
    </Section>
  );
}
