import { arable } from './arable';
import { covered, crop, type Entry, group } from './entries';
import { fruit } from './fruit';
import { spices } from './herbs';
import { flowers, forestAndShrubs } from './ornamentals';
import { vegetables } from './vegetables';

/** The tree is MAPA's, the numbers are FEGA's SIEX crop codes, and the letters are EPPO Codes. */
// prettier-ignore
export const allPlants: Entry = group('all-plants', 'Especies vegetales', 'All plants', {}, [
  group('woody-plants', 'Leñosas', 'Woody plants', {}, [fruit, forestAndShrubs]),
  arable,
  group('intensive-crops', 'Herbáceas intensivas', 'Intensive herbaceous crops', {}, [
    vegetables,
    crop('strawberry', 'Fresa', 'Strawberry', 219, 'FRAAN', { register: ['Fresal'], also: ['fresón', 'fresal'] }),
    crop('hop', 'Lúpulo', 'Hop', 84, 'HUMLU'),
    spices,
    flowers,
  ]),
  group('grassland', 'Pastos y praderas', 'Pastures and meadows', {}, [
    crop('pasture', 'Pastizal', 'Pasture', 62, null, { register: ['Pastizales'], also: ['pasto', 'pastos', 'pastos permanentes', 'pastos permanentes de 5 o más años', 'dehesa', 'permanent pasture'] }),
    crop('meadow', 'Pradera natural', 'Natural meadow', 62, null, { register: ['Praderas naturales'], also: ['prado', 'pradera', 'pasto de siega', 'meadow'] }),
    crop('sown-meadow', 'Pradera de siembra', 'Sown meadow', 63, null, { register: ['Praderas de siembra'], also: ['pastos de menos de 5 años', 'ley'] }, [
      group('sown-grasses', 'Gramíneas forrajeras', 'Forage grasses', { register: ['Gramíneas (prados de siembra)'], scale: 'cereals' }, [
        covered('annual-ryegrass', 'Raigrás anual', 'Annual ryegrass', 78, 'LOLMU', { also: ['raygrass anual', 'vallico'] }),
        covered('perennial-ryegrass', 'Raigrás perenne', 'Perennial ryegrass', 69, 'LOLPE', { also: ['raygrass perenne'] }),
        covered('fescue', 'Festuca', 'Fescue', 68, '1FESG'),
        covered('cocksfoot', 'Dactilo', 'Cocksfoot', 72, 'DACGL'),
      ]),
    ]),
  ]),
  crop('fallow', 'Barbecho', 'Fallow', 20, null, { register: ['Barbechos'], also: ['barbecho tradicional'] }, [
    covered('environmental-fallow', 'Barbecho medioambiental', 'Environmental fallow', 23, null),
    covered('biodiversity-fallow', 'Barbecho de biodiversidad', 'Biodiversity fallow', 334, null),
  ]),
  crop('stubble', 'Rastrojo', 'Stubble', null, null, { register: ['Rastrojeras'], also: ['rastrojera'] }),
  crop('turf', 'Césped', 'Turf', null, '3AMGC', { register: ['Céspedes'], also: ['tepes', 'lawn'] }, [
    crop('grass-turf', 'Césped solo de gramíneas', 'Grass-only turf', null, '3AMGC', { register: ['Céspedes de gramíneas'] }),
  ]),
  group('fungi', 'Setas', 'Mushrooms', {}, [
    crop('cultivated-mushrooms', 'Setas cultivadas', 'Cultivated mushrooms', 97, '3EDMC', { also: ['setas'] }, [
      crop('button-mushroom', 'Champiñón', 'Button mushroom', 194, '1AGARG'),
    ]),
  ]),
]);
