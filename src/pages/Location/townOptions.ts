import type { RowProps } from '../../components/plain/Row';
import { isolate } from '../../services/i18n/format';
import type { Spot } from '../../services/places/newPlace';
import { fullName, fullNameIn, fullNames } from '../../services/places/towns/gazetteer';
import type { Town } from '../../services/places/towns/gazetteer';

export function townOptions(towns: Town[], onPick: (spot: Spot) => void): RowProps[] {
  return towns.map((town) => {
    const [name, english] = [fullName(town), fullNameIn('en', town)];
    // Only English has the province, which tells namesakes apart.
    const hasNamesake = towns.some((other) => other !== town && fullName(other) === name);
    return {
      title: isolate(name),
      detail: hasNamesake && english !== name ? isolate(english) : undefined,
      onPress: () => onPick({ ...town, name, names: fullNames(town), source: 'search' }),
    };
  });
}
