import type { Pest } from '@notebook/catalogue/pestTree';
import { pestNamesOf } from '@notebook/catalogue/productOffer';
import { searchPests } from '@notebook/catalogue/searchPests';
import { searchProducts } from '@notebook/catalogue/searchProducts';
import { searchWordsOf } from '@notebook/catalogue/searchText';
import { openShelf, type Shelf } from '@notebook/catalogue/shelf';
import { type Crop, cropsCalled, findCrop, searchCrops } from '@notebook/domain/crops/crops';
import { type Day, isDay } from '@notebook/domain/values/day';

import { openKeptDatabase } from './keptDatabase';
import { listReleases } from './releaseFiles';

type Question = { crop: string; pest?: string; greenhouse: boolean; organic: boolean; date: Day };

const mostCropsSuggested = 5;

/** One line for each product that the assistant would let such a plot choose. */
export function listOffers(
  folder: string,
  { crop, pest, greenhouse, organic, date }: Question,
): string[] {
  if (!isDay(date)) throw new Error(`"${date}" is not a day. Write it as YYYY-MM-DD.`);
  const { id } = requireCrop(crop);

  const version = listReleases(folder).at(-1);
  if (version === undefined) {
    throw new Error(`${folder} holds no release. Set DATA_DIR, or run "npm run catalogue:import".`);
  }

  const db = openKeptDatabase(folder, version);
  const setting = greenhouse ? 'greenhouse' : 'open-air';
  const shelf = openShelf(db, { crop: id, setting, organic });
  const pests = pest === undefined ? [] : requirePests(shelf, pest);

  return searchProducts(shelf, { day: date, text: '', pests })
    .offers.filter((offer) => offer.availability === 'authorised')
    .map(({ product: { regNo, name, substances }, targets }) => {
      const against = pests.length > 0 ? [pestNamesOf(targets).join('; ')] : [];
      return [regNo, name, substances.join(' + '), ...against].join('\t');
    });
}

function requirePests(shelf: Shelf, name: string): Pest[] {
  const pests = searchPests(shelf, searchWordsOf(name));
  if (pests.length === 0) throw new Error(`No label for such a plot has a pest called "${name}".`);
  return pests;
}

function requireCrop(name: string): Crop {
  const withThatId = findCrop(name.trim().toLowerCase());
  const matches = withThatId?.plantable ? [withThatId] : cropsCalled(name);
  if (matches.length > 1) throw new Error(`"${name}" can mean ${namesOf(matches)}. Name one.`);

  const [crop] = matches;
  if (crop !== undefined) return crop;

  const similar = searchCrops(name, 'en').slice(0, mostCropsSuggested);
  const advice = similar.length > 0 ? `Try ${namesOf(similar)}` : 'Name it in Spanish or English';
  throw new Error(`No crop is called "${name}". ${advice}.`);
}

function namesOf(crops: Crop[]): string {
  return crops.map((crop) => `"${crop.name.en}"`).join(' or ');
}
