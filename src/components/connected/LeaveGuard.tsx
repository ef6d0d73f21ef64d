import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { holdPage } from '../../services/device/screen/holdPage';
import { ConfirmSheet } from '../plain/ConfirmSheet';

type Props = {
  isDirty: boolean;
  /** The page closes once this is true. */
  isSaved: boolean;
  /** How many pages then close. */
  closes?: number;
  /** The page to go back to, in place of a count. */
  returnsTo?: keyof LinkablePages;
  /** Takes the place of leaving, while the page shows a later step. */
  onStepBack?: () => void;
};

/** Asks before what was typed is lost. */
export function LeaveGuard({
  isDirty,
  isSaved,
  closes = 1,
  returnsTo,
  onStepBack,
}: Props): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const isGuarded = isDirty && !isSaved;
  useEffect(() => (isGuarded ? holdPage() : undefined), [isGuarded]);
  usePreventRemove(isGuarded, ({ data }) => (onStepBack ? onStepBack() : setLeaving(data.action)));
  useEffect(() => {
    if (!isSaved) return;
    navigation.dispatch(returnsTo ? StackActions.popTo(returnsTo) : StackActions.pop(closes));
  }, [isSaved, closes, returnsTo, navigation]);
  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={t.leave.title}
      message={t.leave.body}
      confirmLabel={t.leave.confirm}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
