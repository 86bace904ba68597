import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useMembers } from '../../../components/farms/useMembers';
import { usePlotChoices } from '../../../components/plots/usePlotChoices';
import { useWords } from '../../../i18n/useWords';
import { IconButton } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { FieldFrame } from '../../../ui/fields/FieldFrame';
import { Wrap } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { holdsRecipe, withRecipe } from './fertigationValues';
import type { FertigationFormState } from './useFertigationForm';

type Props = { farmId: string; form: FertigationFormState };

/** The farm's recipes, to fill in the form from or to edit. It shows once there is one. */
export function RecipeField({ farmId, form }: Props): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { values, recipes } = form;
  const plotsInUse = usePlotChoices(farmId, values.date, []);
  const [isListOpen, setListOpen] = useState(false);
  const { may } = useMembers(farmId);
  if (recipes.length === 0) return null;

  function edit(recipeId?: string): void {
    setListOpen(false);
    navigate('RecipeForm', { farmId, recipeId });
  }

  return (
    <FieldFrame label={t('fertigation.recipe')}>
      <Wrap>
        {recipes.map((recipe) => (
          <Chip
            key={recipe.id}
            role="radio"
            label={recipe.name}
            selected={holdsRecipe(values, recipe)}
            onPress={() => form.update(withRecipe(values, recipe, plotsInUse))}
          />
        ))}
        {may('write:recipes') && (
          <IconButton
            icon="pencil-outline"
            label={t('fertigation.editRecipes')}
            onPress={() => setListOpen(true)}
          />
        )}
      </Wrap>
      {isListOpen && (
        <Sheet title={t('fertigation.editRecipes')} onClose={() => setListOpen(false)}>
          {recipes.map(({ id, name, salts }) => (
            <Row
              key={id}
              title={name}
              subtitle={salts.map(({ product }) => product).join(' + ')}
              onPress={() => edit(id)}
            />
          ))}
          <Row icon="plus" title={t('fertigation.newRecipe')} onPress={() => edit()} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
