import { crop, type Entry, group } from './entries';

// prettier-ignore
export const forestAndShrubs: Entry = group('forest-and-shrubs', 'Forestales y ornamentales leñosas', 'Forest trees and woody ornamentals', {}, [
  group('conifers', 'Coníferas', 'Conifers', {}, [
    crop('pine', 'Pino', 'Pine', 389, '1PIUG', { register: ['Pinos'], also: ['pinar'] }),
    group('cypress-family', 'Cupresáceas', 'Cypress family', {}, [
      crop('cypress', 'Ciprés', 'Cypress', 375, '1CVBG', { register: ['Cipreses'] }),
      crop('juniper', 'Sabinas y enebros', 'Juniper', 300, '1IUPG', { also: ['sabina', 'enebro'] }),
    ]),
  ]),
  group('broadleaf-trees', 'Frondosas', 'Broadleaf trees', {}, [
    // The register's plain "Leguminosas" are acacias and the like, and no pulse or forage.
    group('leguminous-trees', 'Árboles leguminosos', 'Leguminous trees', { register: ['Leguminosas'] }, [
      crop('black-locust', 'Falsa acacia', 'Black locust', 983, 'ROBPS', { register: ['Falsa acacia, robinia'], also: ['robinia'] }),
    ]),
    group('oaks', 'Quercus', 'Oaks', {}, [
      crop('holm-oak', 'Encina', 'Holm oak', 147, 'QUEIL', { also: ['encinar', 'carrasca'] }),
      crop('cork-oak', 'Alcornoque', 'Cork oak', 295, 'QUESU'),
      crop('oak', 'Roble', 'Oak', 293, 'QUERO', { register: ['Robles'] }),
    ]),
    crop('poplar', 'Chopo', 'Poplar', 116, 'POPNI', { register: ['Chopos y álamos'], also: ['álamo', 'chopera'] }, [
      crop('white-poplar', 'Álamo blanco', 'White poplar', 621, 'POPAL'),
    ]),
    crop('eucalyptus', 'Eucalipto', 'Eucalyptus', 225, '1EUCG', { register: ['Eucaliptos'] }),
    crop('mulberry', 'Morera', 'Mulberry', 347, '1MORG', { register: ['Moreras'] }),
    crop('plane-tree', 'Plátano de sombra', 'Plane tree', 828, '1PLTG', { register: ['Plátanos de sombra'] }),
    crop('bay-laurel', 'Laurel', 'Bay laurel', 830, 'LURNO'),
  ]),
  crop('ornamental-palms', 'Palmeras ornamentales', 'Ornamental palms', 932, '1PALF', { register: ['Palmáceas'], also: ['palmáceas'] }),
  group('ornamental-shrubs', 'Arbustos y pequeños árboles ornamentales', 'Ornamental shrubs and small trees', {}, [
    group('rose-family', 'Rosáceas ornamentales', 'Ornamentals of the rose family', { register: ['Rosáceas'] }, [
      crop('rose', 'Rosal', 'Rose', 660, '1ROSG', { register: ['Rosales'], also: ['rosa'] }),
      crop('azarole', 'Acerolo', 'Azarole', 436, 'CSCAZ'),
      crop('rowan', 'Serbal', 'Rowan', 384, '1SOUG', { register: ['Sorbos y serbales'] }),
      crop('crab-apple', 'Manzano ornamental', 'Ornamental crab apple', 932, '1MABG', { register: ['Manzanos ornamentales'] }),
      crop('medlar', 'Níspero europeo', 'Medlar', 843, 'MSPGE', { register: ['Nispolero, níspero europeo'], also: ['nispolero'] }),
    ]),
    crop('sea-buckthorn', 'Espino amarillo', 'Sea buckthorn', 439, 'HIORH', { register: ['Espino amarillo, cambrón'] }),
    crop('jujube', 'Azufaifo', 'Jujube', 907, 'ZIPJU', { also: ['jinjolero'] }),
    crop('elder', 'Saúco', 'Elder', 438, '1SAMG', { register: ['Saúcos'] }),
    crop('sumac-family', 'Anacardiáceas ornamentales', 'Ornamentals of the sumac family', 932, '1ANAF', { register: ['Anacardiáceas'] }),
    crop('box', 'Boj', 'Box', 857, '1BUXG', { register: ['Bojs'] }),
    crop('hydrangea', 'Hortensia', 'Hydrangea', 759, '1HYEG', { register: ['Hortensias'] }),
    crop('hibiscus', 'Hibisco', 'Hibiscus', 860, '1HIBG', { register: ['Hibiscos'] }),
    crop('poinsettia', 'Flor de Pascua', 'Poinsettia', 899, 'EPHPU', { register: ['Poinsetia, flor de Pascua'], also: ['poinsetia'] }),
    crop('castor-bean', 'Ricino', 'Castor bean', 355, 'RIICO'),
    crop('azalea', 'Azaleas y rododendros', 'Azalea and rhododendron', 693, '1RHOG'),
    crop('gardenia', 'Gardenia', 'Gardenia', 752, '1GADG'),
    crop('yucca', 'Yuca ornamental', 'Yucca', 820, '1UCCG', { register: ['Yucas'] }),
  ]),
]);

// prettier-ignore
export const flowers: Entry = group('flowers', 'Ornamentales herbáceas', 'Flowers and bedding plants', {}, [
  crop('carnation', 'Clavel', 'Carnation', 659, 'DINCA'),
  crop('chrysanthemum', 'Crisantemo', 'Chrysanthemum', 882, '1CHYG'),
  crop('geranium', 'Geranio', 'Geranium', 786, '1PELG', { also: ['pelargonium'] }),
  crop('gerbera', 'Gerbera', 'Gerbera', 665, '1GEBG'),
  crop('gladiolus', 'Gladiolo', 'Gladiolus', 875, '1GLAG'),
  crop('begonia', 'Begonia', 'Begonia', 694, '1BEGG', { register: ['Begonia', 'Begoña'] }),
  crop('dahlia', 'Dalia', 'Dahlia', 728, '1DAHG'),
  crop('lily', 'Azucena', 'Lily', 880, '1LILG', { also: ['lilium'] }),
  crop('violet', 'Violeta', 'Violet', 881, '1VIOG', { also: ['pensamiento', 'pansy'] }),
  crop('petunia', 'Petunia', 'Petunia', 788, '1PEUG'),
  crop('ageratum', 'Agerato', 'Ageratum', 883, '1AGEG'),
  crop('cineraria', 'Cineraria', 'Cineraria', 718, '1CNFG'),
  crop('impatiens', 'Impatiens', 'Impatiens', 884, '1IPAG'),
  crop('kalanchoe', 'Kalanchoe', 'Kalanchoe', 763, '1KANG'),
  crop('lily-of-the-valley', 'Lirio de los valles', 'Lily of the valley', 885, 'CNKMA'),
  crop('lobelia', 'Lobelia', 'Lobelia', 770, '1LOBG'),
  crop('french-marigold', 'Tagetes', 'French marigold', 886, '1TAGG'),
  crop('pot-marigold', 'Caléndula', 'Pot marigold', 272, 'CLDOF', { register: ['Caléndulas'] }),
  crop('nasturtium', 'Capuchina', 'Nasturtium', 887, 'TOPMA'),
  crop('gentian', 'Genciana', 'Gentian', 258, '1GETG', { register: ['Gencianas'] }),
]);
