import { noFilters } from '@notebook/catalogue/searchProducts';
import type { Growing } from '@notebook/domain/catalogue/offers';
import { cropName } from '@notebook/domain/crops/crops';
import { growingOf } from '@notebook/domain/farms/growing';
import { plantingOn } from '@notebook/domain/farms/plot';
import { type ReactNode, useState } from 'react';

import { useShelf } from '../../catalogue/useShelf';
import { ProductFinder } from '../../components/catalogue/ProductFinder';
import { CropSheet } from '../../components/crops/CropSheet';
import { useRow } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { HeaderBar, HeaderBarButton } from '../../ui/HeaderBar';
import { Wrap } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useLookupSurroundings } from './useLookupSurroundings';

/** The assistant's search, for any crop or none, which records nothing. */
export function ProductLookupScreen({
  route,
  navigation,
}: ScreenPropsOf<'ProductLookup'>): ReactNode {
  const { farmId } = route.params;
  const { t } = useWords();
  const today = useToday();
  const plot = useRow('plots', route.params.plotId);
  const onPlot = plot && growingOf([plantingOn(plot, today)]);
  const [growing, setGrowing] = useState(onPlot);
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(noFilters);
  const [isChoosingCrop, setChoosingCrop] = useState(false);

  // The plot's applications say nothing of another crop.
  const place = { farmId, plotId: growing?.crop === onPlot?.crop ? plot?.id : undefined };
  const around = useLookupSurroundings(place);
  const shelf = useShelf(growing ? [growing] : []);

  function chooseCrop(crop: string | null): void {
    setChoosingCrop(false);
    setGrowing(crop === null ? null : { setting: 'open-air', organic: false, ...growing, crop });
    // A safety interval belongs to a crop.
    if (crop === null) setFilters({ ...filters, order: 'name', harvestBy: null });
  }

  return (
    <Screen
      title={t('products.lookUp')}
      scrolls={false}
      subheader={<GrowingBar growing={growing} onPress={() => setChoosingCrop(true)} />}
    >
      <ProductFinder
        shelf={shelf}
        around={around}
        farmId={farmId}
        text={text}
        onChangeText={setText}
        filters={filters}
        onChangeFilters={setFilters}
        onChoose={({ product: { regNo } }, name) =>
          navigation.navigate('Product', { ...place, regNo, name, growing })
        }
        below={growing && <GrowingChips growing={growing} onChange={setGrowing} />}
      />
      {isChoosingCrop && (
        <CropSheet
          title={t('terms.crop')}
          farmId={farmId}
          value={growing?.crop ?? null}
          onPick={chooseCrop}
          onClose={() => setChoosingCrop(false)}
          renderFooter={() => (
            <Button label={t('products.allCrops')} onPress={() => chooseCrop(null)} />
          )}
        />
      )}
    </Screen>
  );
}

function GrowingBar({ growing, onPress }: { growing: Growing | null; onPress(): void }): ReactNode {
  const { t, language } = useWords();
  const label = joinParts(
    growing ? cropName(growing.crop, language) : t('products.allCrops'),
    growing?.setting === 'greenhouse' ? t('products.settings.greenhouse') : '',
    growing?.organic ? t('plots.organic') : '',
  );

  return (
    <HeaderBar>
      <HeaderBarButton icon="chevron-down" label={label} onPress={onPress} />
    </HeaderBar>
  );
}

function GrowingChips({
  growing,
  onChange,
}: {
  growing: Growing;
  onChange(growing: Growing): void;
}): ReactNode {
  const { t } = useWords();
  const isGreenhouse = growing.setting === 'greenhouse';

  return (
    <Wrap>
      <Chip
        role="checkbox"
        icon="checkbox-blank-outline"
        label={t('products.settings.greenhouse')}
        selected={isGreenhouse}
        onPress={() => onChange({ ...growing, setting: isGreenhouse ? 'open-air' : 'greenhouse' })}
      />
      <Chip
        role="checkbox"
        icon="checkbox-blank-outline"
        label={t('plots.organic')}
        selected={growing.organic}
        onPress={() => onChange({ ...growing, organic: !growing.organic })}
      />
    </Wrap>
  );
}
