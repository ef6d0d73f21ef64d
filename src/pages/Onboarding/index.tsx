import type { ReactElement } from 'react';
import { useAlmanac } from '../../contexts/records';
import { MethodStep } from './MethodStep';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingPage(): ReactElement {
  const almanac = useAlmanac();
  return almanac ? <MethodStep almanac={almanac} /> : <WelcomeStep />;
}
