import { findCommonPest } from '../catalogue/commonPests';

// The codes of `commonPests`.
const russetMite = 10;
const spiderMite = 21;
const whiteflies = 83;
const aphids = 93;
const mealybugs = 148;
const redScale = 157;
const pearPsylla = 182;
const thrips = 189;
const tomatoLeafminer = 231;
const rootBorer = 333;
const leafminerFlies = 450;

/** Our own choice among those released in Spain. The first pest is the usual one. */
const pestsByOrganism: Record<string, number[]> = {
  'Adalia bipunctata': [aphids],
  'Amblyseius andersoni': [spiderMite, russetMite],
  'Amblyseius swirskii': [whiteflies, thrips],
  'Anagyrus vladimiri': [mealybugs],
  'Anthocoris nemoralis': [pearPsylla],
  'Aphidius colemani': [aphids],
  'Aphidius ervi': [aphids],
  'Aphidoletes aphidimyza': [aphids],
  'Aphytis melinus': [redScale],
  'Chrysoperla carnea': [aphids],
  'Cryptolaemus montrouzieri': [mealybugs],
  'Diglyphus isaea': [leafminerFlies],
  'Encarsia formosa': [whiteflies],
  'Eretmocerus eremicus': [whiteflies],
  'Eretmocerus mundus': [whiteflies],
  'Feltiella acarisuga': [spiderMite],
  'Macrolophus pygmaeus': [whiteflies, tomatoLeafminer],
  'Neoseiulus californicus': [spiderMite],
  'Neoseiulus cucumeris': [thrips],
  'Nesidiocoris tenuis': [whiteflies, tomatoLeafminer],
  'Orius laevigatus': [thrips],
  'Phytoseiulus persimilis': [spiderMite],
  'Sphaerophoria rueppellii': [aphids],
  'Steinernema carpocapsae': [rootBorer],
  'Steinernema feltiae': [thrips],
  'Transeius montdorensis': [thrips, whiteflies],
  'Trichogramma achaeae': [tomatoLeafminer],
};

export const naturalEnemies = Object.entries(pestsByOrganism).map(([name, codes]) => ({
  name,
  pests: codes.flatMap((code) => findCommonPest({ list: 'pests', code }) ?? []),
}));
