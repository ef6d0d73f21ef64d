import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const t = useStrings();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button kind="danger" label={confirmLabel} onPress={confirm} testID="confirm" />
      <Button label={t.cancel} onPress={onClose} testID="cancel" />
    </Sheet>
  );
}
