import type { Target } from '@notebook/catalogue/tables';
import type { PestCode } from '@notebook/domain/catalogue/release';

function target(pest: string, list: PestCode['list'], code: number): Target {
  return { pest, pestCode: { list, code } };
}

/** Real pests with their SIEX codes, so that a sample treatment can go into the SIEX file. */
export const pests = {
  aphids: target('Pulgones, Aphididae', 'pests', 93),
  whitefly: target('Moscas blancas, Aleyrodidae', 'pests', 83),
  redScale: target('Piojo rojo de California, Aonidiella aurantii', 'pests', 157),
  tomatoMoth: target('Polilla del tomate, Tuta absoluta', 'pests', 231),
  grapeMoth: target('Polilla del racimo, Lobesia botrana', 'pests', 307),
  oliveMoth: target('Polilla del olivo, Prays oleae', 'pests', 316),
  potatoBeetle: target('Escarabajo de la patata, Leptinotarsa decemlineata', 'pests', 369),
  wireworms: target('Gusanos del alambre, Agriotes spp.', 'pests', 401),
  almondWasp: target('Avispilla del almendro, Eurytoma amygdali', 'pests', 436),
  oliveFly: target('Mosca del olivo, Bactrocera oleae', 'pests', 480),
  fruitFly: target('Mosca de la fruta, Ceratitis capitata', 'pests', 481),
  snails: target('Caracoles', 'pests', 498),
  vinePowderyMildew: target('Oídio de la vid, Erysiphe necator', 'diseases', 148),
  tomatoPowderyMildew: target('Oidiopsis, Leveillula taurica', 'diseases', 154),
  septoria: target('Septoriosis del trigo, Zymoseptoria tritici', 'diseases', 263),
  lateBlight: target('Mildiu, Phytophthora infestans', 'diseases', 298),
  vineDownyMildew: target('Mildiu de la vid, Plasmopara viticola', 'diseases', 306),
  redLeafBlotch: target('Mancha ocre del almendro, Polystigma ochraceum', 'diseases', 323),
  rust: target('Roya, Puccinia spp.', 'diseases', 393),
  scald: target('Rincosporiosis, Rhynchosporium secalis', 'diseases', 459),
  greyMould: target('Podredumbre gris, Botrytis cinerea', 'diseases', 473),
  brownRot: target('Monilia, Monilinia spp.', 'diseases', 476),
  bunt: target('Caries, Tilletia spp.', 'diseases', 495),
  peacockSpot: target('Repilo del olivo, Venturia oleaginea', 'diseases', 532),
  weeds: target('Malas hierbas', 'weeds', 1),
  broadleafWeeds: target('Malas hierbas de hoja ancha', 'weeds', 2),
  grassWeeds: target('Malas hierbas de hoja estrecha', 'weeds', 136),
  woodyWeeds: target('Malas hierbas leñosas', 'weeds', 179),
};
