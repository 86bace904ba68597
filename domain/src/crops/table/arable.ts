import { covered, crop, type Entry, group } from './entries';

// prettier-ignore
export const arable: Entry = group('arable-crops', 'Herbáceas extensivas', 'Arable crops', {}, [
  group('winter-cereals', 'Cereales de invierno', 'Winter cereals', { register: ['Cereales de invierno / primavera'], scale: 'cereals' }, [
    group('wheat', 'Trigo', 'Wheat', {}, [
      covered('soft-wheat', 'Trigo blando', 'Soft wheat', 1, 'TRZAX', { also: ['trigo', 'trigo harinero', 'wheat', 'common wheat', 'bread wheat'] }),
      covered('durum-wheat', 'Trigo duro', 'Durum wheat', 3, 'TRZDU'),
      covered('spelt', 'Espelta', 'Spelt', 2, 'TRZSP', { also: ['trigo espelta', 'escanda'] }),
      covered('einkorn', 'Escaña', 'Einkorn', 394, 'TRZMO'),
      covered('khorasan-wheat', 'Trigo khorasan', 'Khorasan wheat', 325, 'TRZTN'),
    ]),
    crop('barley', 'Cebada', 'Barley', 5, 'HORVX'),
    crop('oats', 'Avena', 'Oats', 8, 'AVESA', { also: ['oat'] }),
    crop('rye', 'Centeno', 'Rye', 6, 'SECCE'),
    crop('triticale', 'Triticale', 'Triticale', 13, '1TTLG'),
    crop('tritordeum', 'Tritordeum', 'Tritordeum', 14, 'TTOSS'),
  ]),
  group('summer-cereals', 'Cereales de verano', 'Summer cereals', { scale: 'cereals' }, [
    group('maize', 'Maíz', 'Maize', { scale: 'maize' }, [
      crop('grain-maize', 'Maíz de grano', 'Grain maize', 4, 'ZEAMX', { also: ['maíz', 'maíz grano', 'maize', 'corn'] }),
      crop('forage-maize', 'Maíz forrajero', 'Forage maize', 4, 'ZEAMX', { also: ['maíz de silo', 'silage maize'] }),
      crop('sweet-maize', 'Maíz dulce', 'Sweet maize', 326, 'ZEAMS', { also: ['sweetcorn'] }),
    ]),
    crop('sorghum', 'Sorgo', 'Sorghum', 7, 'SORVU'),
    crop('millet', 'Mijo', 'Millet', 10, 'PANMI'),
    crop('foxtail-millet', 'Panizo', 'Foxtail millet', 395, 'SETIT', { register: ['Panizo, moha'], also: ['moha'] }),
    crop('canary-seed', 'Alpiste', 'Canary seed', 11, 'PHACA'),
    crop('teff', 'Teff', 'Teff', 19, 'ERATF'),
  ]),
  crop('rice', 'Arroz', 'Rice', 80, 'ORYSA', { scale: 'rice' }),
  crop('buckwheat', 'Alforfón', 'Buckwheat', 9, 'FAGES', { also: ['trigo sarraceno'] }),
  crop('quinoa', 'Quinoa', 'Quinoa', 222, 'CHEQU'),
  crop('chia', 'Chía', 'Chia', 374, 'SALHI'),
  // The register tells the dry, the fodder and the green crop of one legume apart. SIEX does not.
  group('pulses', 'Leguminosas de grano', 'Pulses', {}, [
    crop('chickpea', 'Garbanzo', 'Chickpea', 50, 'CIEAR', { also: ['garbanzos'] }),
    crop('lentil', 'Lenteja', 'Lentil', 51, 'LENCU', { also: ['lentejas'] }),
    crop('dry-pea', 'Guisante para grano', 'Dry pea', 40, 'PIBSX', { also: ['guisante', 'guisantes', 'guisante seco', 'pea'] }),
    crop('dry-bean', 'Judía para grano', 'Dry bean', 49, 'PHSVX', { also: ['alubia', 'judía seca'] }),
    crop('dry-broad-bean', 'Haba para grano', 'Dry broad bean', 41, 'VICFX', { also: ['haba', 'habas', 'haba seca'] }),
    crop('lupin', 'Altramuz', 'Lupin', 43, 'LUPAL', { also: ['altramuz blanco'] }),
  ]),
  group('forage-legumes', 'Leguminosas forrajeras', 'Forage legumes', {}, [
    crop('alfalfa', 'Alfalfa', 'Alfalfa', 60, 'MEDSA', { also: ['lucerne'] }),
    crop('vetch', 'Veza', 'Vetch', 52, 'VICSA', { also: ['vezas'] }, [
      covered('hairy-vetch', 'Veza vellosa', 'Hairy vetch', 483, 'VICVI'),
    ]),
    crop('fodder-pea', 'Guisante proteaginoso o forrajero', 'Protein or fodder pea', 40, 'PIBSX', { register: ['Guisante proteaginoso /forrajero'], also: ['guisante', 'guisantes', 'guisante forrajero', 'guisante proteaginoso', 'pea'] }),
    crop('bitter-vetch', 'Yeros', 'Bitter vetch', 53, 'VICER', { also: ['yero'] }),
    crop('sainfoin', 'Esparceta', 'Sainfoin', 67, 'ONBVI', { also: ['pipirigallo'] }),
    crop('clover', 'Trébol', 'Clover', 77, '1TRFG'),
    crop('fodder-lupin', 'Altramuz forrajero', 'Fodder lupin', 43, 'LUPAL'),
    crop('fodder-bean', 'Judía forrajera', 'Fodder bean', 49, 'PHSVX'),
    crop('field-bean', 'Haba forrajera', 'Field bean', 390, 'VICFM', { also: ['haboncillo'] }, [
      covered('narbon-bean', 'Alberjón', 'Narbon bean', 250, 'VICNA'),
    ]),
    crop('one-flowered-vetch', 'Algarroba', 'One-flowered vetch', 248, 'VICAR', { register: ['Algarroba, alverja', 'Algarrobas, alverja'] }),
    crop('sulla', 'Zulla', 'Sulla', 76, 'HESCO'),
    crop('trefoil', 'Cuernecillo', "Bird's-foot trefoil", 937, 'LOTCO', { register: ['Lotos, cuernecillos'], also: ['loto'] }),
    crop('grass-pea', 'Almorta', 'Grass pea', 239, 'LTHSA', {}, [
      covered('red-pea', 'Titarros', 'Red pea', 240, 'LTHCI'),
    ]),
  ]),
  group('industrial-crops', 'Cultivos industriales', 'Industrial crops', { register: ['Industriales'] }, [
    group('oilseeds', 'Oleaginosas', 'Oilseeds', {}, [
      crop('sunflower', 'Girasol', 'Sunflower', 33, 'HELAN', { also: ['pipas'], scale: 'sunflower' }),
      crop('rapeseed', 'Colza', 'Rapeseed', 35, 'BRSNN', { also: ['nabina', 'oilseed rape', 'canola'] }),
      crop('soybean', 'Soja', 'Soybean', 34, 'GLXMA', { also: ['soya'] }),
      crop('safflower', 'Cártamo', 'Safflower', 88, 'CAUTI'),
      crop('camelina', 'Camelina', 'Camelina', 36, 'CMASA'),
      crop('peanut', 'Cacahuete', 'Peanut', 87, 'ARHHY'),
      crop('mustard', 'Mostaza', 'Mustard', 332, 'SINAL', { register: ['Mostaza, mostaza blanca'] }),
      crop('sesame', 'Sésamo', 'Sesame', 399, 'SEGIN', { register: ['Sésamo, ajonjolí'], also: ['ajonjolí'] }),
    ]),
    group('fibre-crops', 'Cultivos textiles', 'Fibre crops', { register: ['Textiles'] }, [
      crop('cotton', 'Algodón', 'Cotton', 81, '1GOSG', { register: ['Algodonero'], also: ['algodonero'] }),
      crop('flax', 'Lino', 'Flax', 85, 'LIUUT', { also: ['linseed'] }),
      crop('hemp', 'Cáñamo', 'Hemp', 86, 'CNISA'),
    ]),
    crop('sugar-beet', 'Remolacha azucarera', 'Sugar beet', 590, 'BEAVA', { also: ['remolacha'] }),
    crop('tobacco', 'Tabaco', 'Tobacco', 83, 'NIOTA'),
    crop('poppy', 'Adormidera', 'Opium poppy', 138, 'PAPSO'),
    crop('lavender', 'Lavanda', 'Lavender', 281, 'LAVAN', { register: ['Lavandas'] }, [
      covered('lavandin', 'Lavandín', 'Lavandin', 282, 'LAVIN'),
      covered('spike-lavender', 'Espliego', 'Spike lavender', 285, 'LAVLA'),
    ]),
    crop('sugar-cane', 'Caña de azúcar', 'Sugar cane', 220, 'SACOF'),
    crop('root-chicory', 'Achicoria de raíz', 'Root chicory', 507, 'CICIS', { register: ['Raíces de achicoria (industrial)'], also: ['achicoria de café'] }),
    crop('stevia', 'Estevia', 'Stevia', 274, 'SVARE'),
  ]),
  group('potatoes', 'Patata de consumo y de siembra', 'Ware and seed potato', { register: ['Patata'], scale: 'potato' }, [
    crop('potato', 'Patata', 'Potato', 99, 'SOLTU', { register: ['Patata de consumo'], also: ['patatas', 'papa', 'patata de consumo', 'potatoes'] }),
    crop('seed-potato', 'Patata de siembra', 'Seed potato', 99, 'SOLTU'),
  ]),
]);
