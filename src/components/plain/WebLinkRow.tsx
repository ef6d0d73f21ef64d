import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import type { RowProps } from './Row';

type Props = Pick<RowProps, 'title' | 'detail' | 'testID'> & { url: string };

/** Opens a site in the phone's browser. */
export function WebLinkRow({ url, ...row }: Props): ReactElement {
  return (
    <Row
      role="link"
      onPress={() => Linking.openURL(url)}
      end={<Icon name="open-outline" color="muted" size={18} />}
      {...row}
    />
  );
}
