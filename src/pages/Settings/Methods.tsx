import type { ReactElement } from 'react';
import { AllMethodsRow, MethodChoices } from '../../components/connected/MethodChoices';
import { MosqueRow } from '../../components/connected/MosqueRow';
import { useStrings } from '../../contexts/language';
import { useTableOwner } from '../../contexts/mosque';
import { defaultsFor } from '../../services/core/times/defaultsFor';
import { STANDARD_METHODS } from '../../services/core/times/methods';
import { isolate } from '../../services/i18n/format';
import { placeName } from '../../services/places/placeTitle';
import type { PlaceAlmanac } from '../../services/times/almanac';

export function Methods({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const { site } = almanac;
  const methods = new Set([defaultsFor(site).method, ...STANDARD_METHODS, site.method]);
  const hasTable = useTableOwner(site) !== undefined;
  return (
    <>
      {hasTable && <MosqueRow place={site} />}
      <MethodChoices
        title={t.settings.methodAt(isolate(placeName(site)))}
        methods={[...methods]}
        almanac={almanac}
      >
        <AllMethodsRow place={site} />
      </MethodChoices>
    </>
  );
}
