import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { Screen } from '../../components/connected/Screen';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { LoadFailedBanner } from '../../components/plain/Unloaded';
import { WebLinkRow } from '../../components/plain/WebLinkRow';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { ZONE_DATA_VERSION } from '../../services/core/basics/zones';
import type { Strings } from '../../services/i18n/catalogue';
import { isolate } from '../../services/i18n/format';
import { HADITH_VERSIONS } from '../../services/library/hadith/files';
import type { Publications } from '../../services/library/quran/files';
import { loadPublications, translationCredits } from './translationCredits';

type Credit = { title: string; detail: string };

function creditsIn(t: Strings, publications?: Publications): [credit: Credit, url: string][] {
  const [app, quran, library] = [t.settings.creditList, t.quran.credits, t.devotionCredits];
  return [
    [
      app.azan,
      'https://commons.wikimedia.org/wiki/File:The_Adhan_-_Muslim_Call_to_Prayer_-_Aaqib_Azeez.mp3',
    ],
    [app.azanLicence, 'https://creativecommons.org/licenses/by-sa/4.0/'],
    [t.fajrAzan.credit, 'https://creativecommons.org/licenses/by/3.0/'],
    [app.places, 'https://www.openstreetmap.org/copyright'],
    [app.towns, 'https://www.geonames.org'],
    [t.location.districtsCredit, 'https://github.com/nuhil/bangladesh-geocode'],
    [quran.text, 'https://tanzil.net'],
    ...(publications ? translationCredits(t, publications) : []),
    [quran.collection, 'https://github.com/risan/quran-json'],
    [quran.outline, 'https://github.com/quran-center/quran-meta'],
    [t.mushaf.credits.lines, 'https://github.com/DigitalKhatt/digitalkhatt-js'],
    [quran.recitation, 'https://islamic.network'],
    [quran.fonts, 'https://openfontlicense.org'],
    [t.mushaf.credits.font, 'https://software.sil.org/scheherazade/'],
    [
      library.hadith(isolate(HADITH_VERSIONS.en), isolate(HADITH_VERSIONS.ur)),
      'https://hadeethenc.com',
    ],
    [library.duas, 'https://github.com/fitrahive/dua-dhikr'],
    [library.riyad, 'https://github.com/AhmedBaset/hadith-json'],
    [library.recordings, 'https://creativecommons.org/licenses/by-sa/4.0/'],
    [app.magnetism, 'https://www.ncei.noaa.gov/products/world-magnetic-model'],
    [app.sun, 'https://github.com/cosinekitty/astronomy'],
    [app.zones, 'https://www.iana.org/time-zones'],
    [app.cldr, 'https://cldr.unicode.org'],
    [app.icons, 'https://ionic.io/ionicons'],
  ];
}

export function CreditsPage(): ReactElement {
  const t = useStrings();
  const publications = useLoaded(loadPublications);
  return (
    <Screen title={t.settings.credits}>
      <Note>{t.settings.version(isolate(version), isolate(ZONE_DATA_VERSION))}</Note>
      <LoadFailedBanner loaded={publications} />
      <Card testID="credits">
        {creditsIn(t, publications.value).map(([credit, url]) => (
          <WebLinkRow key={credit.title} url={url} {...credit} />
        ))}
        <Row {...t.quran.credits.surahNames} />
        <Row {...t.devotionCredits.modelWritten} />
      </Card>
    </Screen>
  );
}
