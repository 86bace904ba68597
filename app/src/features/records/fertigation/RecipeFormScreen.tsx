import { type RecipeBody, recipeShape } from '@notebook/domain/records/recipe';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ReactNode } from 'react';

import { PlotsField } from '../../../components/plots/PlotFields';
import { DeleteButton } from '../../../components/rows/DeleteButton';
import { useLocalData } from '../../../database/localData';
import { readRecipes } from '../../../database/queries/farms';
import { deleteRow, saveRow } from '../../../database/saveRow';
import { useFarmQuery, useRow } from '../../../database/useLiveQuery';
import { FormScreen } from '../../../forms/FormScreen';
import { useForm } from '../../../forms/useForm';
import type { ValuesOf } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import type { ScreenPropsOf } from '../../../routes';
import { useToday } from '../../../services/useToday';
import { CountField } from '../../../ui/fields/CountField';
import { TextField } from '../../../ui/fields/TextField';
import { FeedFields } from './FeedFields';
import {
  blankFeed,
  feedNames,
  type FeedValues,
  isNameTaken,
  refusalsOfFeed,
  settleFeed,
} from './feedValues';

type RecipeValues = FeedValues & ValuesOf<Pick<RecipeBody, 'name' | 'plotIds' | 'dayCount'>>;

const blankRecipe: RecipeValues = { ...blankFeed, name: '', plotIds: [], dayCount: 1 };

export function RecipeFormScreen({ route }: ScreenPropsOf<'RecipeForm'>): ReactNode {
  const { farmId, recipeId } = route.params;
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const today = useToday();
  const recipe = useRow('recipes', recipeId);
  const others = useFarmQuery(readRecipes, farmId).filter(({ id }) => id !== recipeId);

  const form = useForm<RecipeValues, RecipeBody>({
    title: t(recipeId ? 'fertigation.recipe' : 'fertigation.newRecipe'),
    farmId,
    subject: { table: 'recipes', id: recipeId },
    together: [['dayCount', ...feedNames]],
    initial: recipe ? bodyOf(recipe) : blankRecipe,
    shape: (values) => recipeShape({ ...values, ...settleFeed(values) }),
    check: (body) => ({
      ...refusalsOfFeed(body, words),
      ...(isNameTaken(body.name, others) && { name: t('fertigation.nameTaken') }),
    }),
    save: (body, baseRevision) =>
      saveRow(local, 'recipes', { farmId, id: recipeId, baseRevision, body }),
  });
  const dayCount = form.values.dayCount ?? 1;

  return (
    <FormScreen form={form}>
      <TextField
        label={t('fertigation.recipeName')}
        placeholder={t('fertigation.recipeExample')}
        hint={recipe ? t('fertigation.recipeHint') : undefined}
        autoFocus={!recipe}
        {...form.field('name')}
      />
      <PlotsField farmId={farmId} day={today} {...form.field('plotIds')} />
      <CountField label={t('fertigation.recipeDays')} {...form.field('dayCount')} />
      <FeedFields farmId={farmId} form={form} span={{ isDaily: dayCount === 1, dayCount }} />
      {recipe && (
        <DeleteButton
          label={t('fertigation.removeRecipe')}
          title={t('fertigation.removeRecipeTitle', { name: recipe.name })}
          text={t('fertigation.recipeHint')}
          onDelete={() => form.finish(() => deleteRow(local, 'recipes', recipe))}
        />
      )}
    </FormScreen>
  );
}
