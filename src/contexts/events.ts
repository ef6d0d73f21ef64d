import { COMMON_EVENTS, EVENTS } from '../services/core/calendar/events';
import type { IslamicEvent } from '../services/core/calendar/events';
import { isShiaMethod } from '../services/core/times/defaultsFor';
import { useAlmanac, useSetting } from './records';

export function useShiaDates(): boolean {
  const settled = useSetting('method');
  const inUse = useAlmanac()?.calculation.method;
  return useSetting('shiaDates') ?? [settled, inUse].some((one) => one && isShiaMethod(one));
}

/** The events that this user's lists have. */
export function useEvents(): readonly IslamicEvent[] {
  return useShiaDates() ? EVENTS : COMMON_EVENTS;
}
