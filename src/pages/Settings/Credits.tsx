import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { version } from '../../../package.json';
import { Card } from '../../components/plain/Card';
import { Icon } from '../../components/plain/Icon';
import { Row } from '../../components/plain/Row';
import { Note, Section } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { ZONE_DATA_VERSION } from '../../services/core/zones';

const LINKS = [
  [
    'azan',
    'https://commons.wikimedia.org/wiki/File:The_Adhan_-_Muslim_Call_to_Prayer_-_Aaqib_Azeez.mp3',
  ],
  ['azanLicence', 'https://creativecommons.org/licenses/by-sa/4.0/'],
  ['places', 'https://www.openstreetmap.org/copyright'],
  ['towns', 'https://www.geonames.org'],
  ['cldr', 'https://cldr.unicode.org'],
  ['sun', 'https://github.com/cosinekitty/astronomy'],
  ['zones', 'https://www.iana.org/time-zones'],
  ['icons', 'https://ionic.io/ionicons'],
] as const;

export function Credits(): ReactElement {
  const t = useStrings();
  return (
    <Section title={t.settings.credits}>
      <Card>
        {LINKS.map(([name, url]) => (
          <Row
            key={name}
            role="link"
            onPress={() => Linking.openURL(url)}
            end={<Icon name="open-outline" color="muted" size={18} />}
            {...t.settings.creditList[name]}
          />
        ))}
      </Card>
      <Note>{t.settings.version(version, ZONE_DATA_VERSION)}</Note>
    </Section>
  );
}
