import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { version } from '../../../package.json';
import { Card } from '../../components/plain/Card';
import { Icon } from '../../components/plain/Icon';
import { Row } from '../../components/plain/Row';
import { Note, Section } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { ZONE_DATA_VERSION } from '../../services/core/zones';
import type { Strings } from '../../services/i18n/catalogue';

type Credit = { title: string; detail: string };

function creditsIn(t: Strings): [credit: Credit, url: string][] {
  const [app, quran] = [t.settings.creditList, t.quran.credits];
  return [
    [
      app.azan,
      'https://commons.wikimedia.org/wiki/File:The_Adhan_-_Muslim_Call_to_Prayer_-_Aaqib_Azeez.mp3',
    ],
    [app.azanLicence, 'https://creativecommons.org/licenses/by-sa/4.0/'],
    [app.places, 'https://www.openstreetmap.org/copyright'],
    [app.towns, 'https://www.geonames.org'],
    [quran.text, 'https://tanzil.net'],
    [quran.translations, 'https://tanzil.net/trans/'],
    [quran.indonesian, 'https://quranenc.com/en/browse/indonesian_affairs'],
    [quran.collection, 'https://github.com/risan/quran-json'],
    [quran.outline, 'https://github.com/quran-center/quran-meta'],
    [quran.recitation, 'https://islamic.network'],
    [quran.fonts, 'https://openfontlicense.org'],
    [app.sun, 'https://github.com/cosinekitty/astronomy'],
    [app.zones, 'https://www.iana.org/time-zones'],
    [app.cldr, 'https://cldr.unicode.org'],
    [app.icons, 'https://ionic.io/ionicons'],
  ];
}

export function Credits(): ReactElement {
  const t = useStrings();
  return (
    <Section title={t.settings.credits}>
      <Card>
        {creditsIn(t).map(([credit, url]) => (
          <Row
            key={url}
            role="link"
            onPress={() => Linking.openURL(url)}
            end={<Icon name="open-outline" color="muted" size={18} />}
            {...credit}
          />
        ))}
      </Card>
      <Note>{t.settings.version(version, ZONE_DATA_VERSION)}</Note>
    </Section>
  );
}
