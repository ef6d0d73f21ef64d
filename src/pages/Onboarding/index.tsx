import type { ReactElement } from 'react';
import { useActivePlace } from '../../contexts/records';
import { MethodStep } from './MethodStep';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingPage(): ReactElement {
  const place = useActivePlace();
  return place ? <MethodStep place={place} /> : <WelcomeStep />;
}
