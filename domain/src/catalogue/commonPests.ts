import type { Translated } from '../values/language';
import { matchesSearch } from '../values/text';
import type { PestCode } from './release';

type CommonPest = {
  code: PestCode;
  name: Translated;
  /** Empty for a group that has none, such as all weeds. */
  scientificName: string;
  /** Met in stores and on harvested produce. */
  inStores: boolean;
};

type Row = [code: number, es: string, en: string, scientificName: string, place?: 'stores'];

const insectsAndMites: Row[] = [
  [93, 'Pulgones', 'Aphids', 'Aphididae'],
  [480, 'Mosca del olivo', 'Olive fly', 'Bactrocera oleae'],
  [316, 'Prays del olivo', 'Olive moth', 'Prays oleae'],
  [307, 'Polilla del racimo', 'Grapevine moth', 'Lobesia botrana'],
  [231, 'Polilla del tomate', 'Tomato leafminer', 'Tuta absoluta'],
  [481, 'Mosca de la fruta', 'Mediterranean fruit fly', 'Ceratitis capitata'],
  [21, 'Araña roja', 'Red spider mite', 'Tetranychus'],
  [83, 'Moscas blancas', 'Whiteflies', 'Aleyrodidae'],
  [189, 'Trips', 'Thrips', 'Thripidae'],
  [198, 'Orugas', 'Caterpillars', 'Lepidoptera'],
  [139, 'Cochinillas', 'Soft scales', 'Coccidae'],
  [148, 'Cochinillas harinosas, cotonet', 'Mealybugs', 'Pseudococcidae'],
  [157, 'Piojo rojo de California', 'California red scale', 'Aonidiella aurantii'],
  [238, 'Minador de los cítricos', 'Citrus leafminer', 'Phyllocnistis citrella'],
  [173, 'Algodón del olivo', 'Olive psyllid', 'Euphyllura olivina'],
  [287, 'Abichado del olivo', 'Olive pyralid moth', 'Euzophera pinguis'],
  [69, 'Mosquito verde', 'Green leafhoppers', 'Empoasca'],
  [301, 'Carpocapsa', 'Codling moth', 'Cydia pomonella'],
  [225, 'Anarsia', 'Peach twig borer', 'Anarsia lineatella'],
  [305, 'Polilla oriental', 'Oriental fruit moth', 'Grapholita molesta'],
  [182, 'Psila del peral', 'Pear psylla', 'Cacopsylla pyri'],
  [469, 'Mosca de alas manchadas', 'Spotted-wing drosophila', 'Drosophila suzukii'],
  [484, 'Mosca de la cereza', 'Cherry fruit fly', 'Rhagoletis cerasi'],
  [333, 'Gusano cabezudo', 'Flatheaded root borer', 'Capnodis tenebrionis'],
  [436, 'Avispilla del almendro', 'Almond seed wasp', 'Eurytoma amygdali'],
  [56, 'Tigre del almendro', 'Almond lace bug', 'Monosteira unicostata'],
  [258, 'Heliothis', 'Bollworms', 'Helicoverpa'],
  [268, 'Rosquilla verde', 'Beet armyworm', 'Spodoptera exigua'],
  [269, 'Rosquilla negra', 'Cotton leafworm', 'Spodoptera littoralis'],
  [253, 'Gusanos grises', 'Cutworms', 'Agrotis'],
  [401, 'Gusanos del alambre', 'Wireworms', 'Agriotes'],
  [280, 'Polilla de las crucíferas', 'Diamondback moth', 'Plutella xylostella'],
  [450, 'Minadores de hoja', 'Leafminer flies', 'Liriomyza'],
  [10, 'Vasates, ácaro del bronceado', 'Tomato russet mite', 'Aculops lycopersici'],
  [48, 'Chinche verde', 'Green stink bug', 'Nezara viridula'],
  [369, 'Escarabajo de la patata', 'Colorado beetle', 'Leptinotarsa decemlineata'],
  [267, 'Taladro del maíz', 'Maize stem borers', 'Sesamia'],
  [210, 'Barrenador del arroz', 'Striped rice borer', 'Chilo suppressalis'],
  [341, 'Zabro', 'Cereal ground beetle', 'Zabrus tenebrioides'],
  [494, 'Caracoles y babosas', 'Snails and slugs', 'Gastropoda'],
  [33, 'Insectos de almacén', 'Storage insects', '', 'stores'],
  [328, 'Gorgojo de los cereales', 'Lesser grain borer', 'Rhyzopertha dominica', 'stores'],
  [338, 'Gorgojos de las legumbres', 'Seed beetles', 'Bruchus', 'stores'],
  [285, 'Polillas de almacén', 'Warehouse moths', 'Ephestia', 'stores'],
  [229, 'Palomilla de los cereales', 'Grain moth', 'Sitotroga cerealella', 'stores'],
  [227, 'Polilla de la patata', 'Potato tuber moth', 'Phthorimaea operculella', 'stores'],
];

const diseases: Row[] = [
  [532, 'Repilo', 'Olive leaf spot', 'Venturia oleaginea'],
  [306, 'Mildiu de la vid', 'Grape downy mildew', 'Plasmopara viticola'],
  [148, 'Oídio de la vid', 'Grape powdery mildew', 'Erysiphe necator'],
  [139, 'Oídios', 'Powdery mildews', 'Erysiphaceae'],
  [473, 'Botritis, podredumbre gris', 'Grey mould', 'Botrytis cinerea', 'stores'],
  [298, 'Mildiu de la patata y el tomate', 'Late blight', 'Phytophthora infestans'],
  [308, 'Mildiu de las cucurbitáceas', 'Cucurbit downy mildew', 'Pseudoperonospora cubensis'],
  [281, 'Mildiu de la lechuga', 'Lettuce downy mildew', 'Bremia lactucae'],
  [346, 'Alternaria', 'Alternaria blight', 'Alternaria'],
  [183, 'Aceituna jabonosa', 'Olive anthracnose', 'Glomerella'],
  [556, 'Tuberculosis del olivo', 'Olive knot', 'Pseudomonas savastanoi'],
  [344, 'Verticilosis', 'Verticillium wilt', 'Verticillium dahliae'],
  [4, 'Hongos de la madera', 'Trunk diseases', ''],
  [415, 'Roya amarilla', 'Yellow rust', 'Puccinia striiformis'],
  [416, 'Roya parda del trigo', 'Wheat brown rust', 'Puccinia triticina'],
  [263, 'Septoriosis del trigo', 'Septoria leaf blotch', 'Zymoseptoria tritici'],
  [365, 'Helmintosporiosis', 'Net blotch and tan spot', 'Pyrenophora'],
  [265, 'Fusariosis', 'Fusarium', 'Fusarium'],
  [476, 'Monilia', 'Brown rot', 'Monilinia', 'stores'],
  [490, 'Abolladura', 'Peach leaf curl', 'Taphrina deformans'],
  [116, 'Cribado', 'Shot hole', 'Wilsonomyces carpophilus'],
  [323, 'Mancha ocre', 'Red leaf blotch', 'Polystigma'],
  [531, 'Moteado del manzano', 'Apple scab', 'Venturia inaequalis'],
  [551, 'Fuego bacteriano', 'Fire blight', 'Erwinia amylovora'],
  [297, 'Aguado de los cítricos', 'Citrus brown rot', 'Phytophthora citrophthora'],
  [539, 'Bacteriosis', 'Bacterial diseases', ''],
  [576, 'Nematodos', 'Nematodes', ''],
  [503, 'Moho verde y azul', 'Green and blue mould', 'Penicillium', 'stores'],
];

const weeds: Row[] = [
  [1, 'Malas hierbas', 'Weeds', ''],
  [2, 'Malas hierbas de hoja ancha', 'Broad-leaved weeds', ''],
  [136, 'Malas hierbas de hoja estrecha', 'Grass weeds and sedges', ''],
  [148, 'Vallico', 'Annual ryegrass', 'Lolium rigidum'],
  [141, 'Avena loca', 'Wild oats', 'Avena'],
  [142, 'Bromo', 'Brome', 'Bromus'],
  [72, 'Amapola', 'Poppy', 'Papaver'],
  [20, 'Coniza', 'Fleabane', 'Conyza'],
  [5, 'Bledo', 'Pigweed', 'Amaranthus'],
  [112, 'Correhuela', 'Field bindweed', 'Convolvulus arvensis'],
  [167, 'Grama', 'Bermuda grass', 'Cynodon dactylon'],
];

/** SIEX lists these with growth regulators. */
const rodents: Row[] = [
  [50, 'Roedores', 'Rodents', '', 'stores'],
  [51, 'Topillos', 'Voles', 'Microtus'],
];

function inList(list: PestCode['list'], rows: Row[]): CommonPest[] {
  return rows.map(([code, es, en, scientificName, place]) => ({
    code: { list, code },
    name: { es, en },
    scientificName,
    inStores: place === 'stores',
  }));
}

/** For the forms that have no catalogue use to take a pest and its SIEX code from. */
export const commonPests: CommonPest[] = [
  ...inList('pests', insectsAndMites),
  ...inList('diseases', diseases),
  ...inList('weeds', weeds),
  ...inList('regulators', rodents),
];

export function findCommonPest(code: PestCode | null): CommonPest | null {
  const found = commonPests.find(
    (pest) => pest.code.list === code?.list && pest.code.code === code.code,
  );
  return found ?? null;
}

export function searchCommonPests(text: string): CommonPest[] {
  return commonPests.filter(({ name, scientificName }) =>
    matchesSearch(`${name.es} ${name.en} ${scientificName}`, text),
  );
}
