import { commonPests } from '@notebook/domain/catalogue/commonPests';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';

import { type Pest, pestAt } from './pestTree';
import { pestStemsOf } from './pestWords';
import { holdsAll, holdsGivenWords, searchWordsOf, wordsToGive } from './searchText';
import type { Shelf, ShelfPest } from './shelf';
import { type CatalogueDatabase, pestTree } from './tables';

/** Fewer would begin some pest's name, whatever product is being typed. */
const fewestLetters = 4;

/** The pests that the shelf's labels call so, or else those that they reach through a group. */
export function searchPests(shelf: Shelf, words: string[]): Pest[] {
  const stems = pestStemsOf(words);
  if (stems.length === 0 || words.join('').length < fewestLetters) return [];

  const named = shelf.pests.filter(({ searchText }) => holdsAll(searchText, stems));
  if (named.length > 0 || !shelf.hasPestTree) return named;

  const places = placesOn(shelf);
  return treeSearchOf(shelf.db)
    .all(wordsToGive(stems))
    .map(({ name, place }) => pestAt(name, place))
    .filter(
      ({ place, groups }) =>
        places.groups.has(place) || groups.some((group) => places.own.has(group)),
    );
}

/** The one pest that a trap's or an incident's words plainly mean, if there is one. */
export function pestCalled(shelf: Shelf, text: string): Pest | null {
  const common = commonPests.find(({ name }) => name.es === text || name.en === text);
  const found = searchPests(shelf, searchWordsOf(common?.scientificName || text));
  const holdsTheRest = (pest: Pest) =>
    found.every((other) => other === pest || other.groups.includes(pest.place));
  return found.find(holdsTheRest) ?? null;
}

/** The pests by which a label answers a search. `distance` is 0 where it names what was asked for. */
export type Answer = { distance: number; targets: ShelfPest[] };

/** Deeper than the tree goes. */
const distanceOfMember = 20;

/** By product id: those against any of the pests, else their nearest group, else their members. */
export function answersTo(shelf: Shelf, pests: Pest[]): Map<number, Answer> {
  const { own, groups } = placesOf(pests);

  function distanceOf(target: Pest): number | null {
    if (own.has(target.place)) return 0;
    if (groups.has(target.place)) return distanceOfMember - 1 - target.groups.length;
    return target.groups.some((group) => own.has(group)) ? distanceOfMember : null;
  }

  const answers = new Map<number, Answer>();
  for (const target of shelf.pests) {
    const distance = distanceOf(target);
    if (distance === null) continue;

    for (const id of target.productIds) {
      const best = answers.get(id);
      if (best === undefined || distance < best.distance)
        answers.set(id, { distance, targets: [target] });
      else if (distance === best.distance) best.targets.push(target);
    }
  }
  return answers;
}

function placesOf(pests: Pest[]): Record<'own' | 'groups', Set<string>> {
  return {
    own: new Set(pests.map(({ place }) => place)),
    groups: new Set(pests.flatMap(({ groups }) => groups)),
  };
}

const placesOn = preparedOnce((shelf: Shelf) => placesOf(shelf.pests));

const treeSearchOf = preparedOnce((db: CatalogueDatabase) =>
  db.select().from(pestTree).where(holdsGivenWords(pestTree.searchText)).prepare(),
);
