import type { ComponentProps, ReactElement } from 'react';
import { useLargeText } from '../theme';
import { Button } from './Button';
import { Row } from './Row';
import type { RowProps } from './Row';

type Props = Pick<RowProps, 'title' | 'detail' | 'icon' | 'testID'> & {
  onPress: () => void;
  button: Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'testID'>;
};

/** A row with a button beside it, or under it where the text is large. */
export function ActionRow({ button, ...row }: Props): ReactElement {
  const isLarge = useLargeText();
  const control = <Button key={button.testID} kind="plain" {...button} />;
  return (
    <>
      <Row end={null} action={!isLarge && control} {...row} />
      {isLarge && control}
    </>
  );
}
