import { isAndroid } from './phone';

/** What `phone.haptics` lists: Android's patterns, or the names of iOS's effects. */
export const [TICK, SUCCESS, FINISH] = isAndroid
  ? ['0,10,1,10', '0,80,60,160', '0,160,80,160,80,320']
  : ['impactLight', 'notificationSuccess', 'notificationError'];
