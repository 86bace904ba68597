import { covered, crop, type Entry, group } from './entries';

// prettier-ignore
export const fruit: Entry = group('fruit-crops', 'Árboles y arbustos frutales', 'Fruit trees and bushes', {}, [
  group('olive', 'Olivo', 'Olive', { scale: 'olive' }, [
    crop('oil-olive', 'Olivo de almazara', 'Oil olive', 101, 'OLVEU', { also: ['olivo', 'olivos', 'olivar', 'aceituna', 'aceituna de almazara', 'olive', 'olives'] }),
    crop('table-olive', 'Olivo de mesa', 'Table olive', 101, 'OLVEU', { register: ['Olivo de verdeo'], also: ['olivo de verdeo', 'aceituna de mesa'] }),
  ]),
  group('vine', 'Vid', 'Grapevine', { scale: 'vine' }, [
    crop('wine-grape', 'Uva de vinificación', 'Wine grape', 102, 'VITVI', { register: ['Vid de vinificación'], also: ['viña', 'viñedo', 'vid', 'uva', 'vid de vinificación', 'viñedo vinificación', 'vine', 'vineyard', 'grape', 'grapes'] }),
    crop('table-grape', 'Uva de mesa', 'Table grape', 102, 'VITVI', { register: ['Vid de mesa'], also: ['vid de mesa', 'parral'] }),
  ]),
  group('citrus', 'Cítricos', 'Citrus', { scale: 'citrus' }, [
    crop('orange', 'Naranjo', 'Orange', 206, 'CIDSI', { also: ['naranja', 'naranjos'] }, [
      covered('bitter-orange', 'Naranjo amargo', 'Bitter orange', 356, 'CIDAU'),
      covered('bergamot', 'Bergamoto', 'Bergamot', 430, 'CIDAB'),
    ]),
    crop('mandarin', 'Mandarino', 'Mandarin', 209, 'CIDRE', { register: ['Mandarino (incluido clementino e híbridos)'], also: ['mandarina', 'tangerine'] }, [
      covered('clementine', 'Clementino', 'Clementine', 204, 'CIDCL', { also: ['clementina'] }),
      covered('satsuma', 'Satsuma', 'Satsuma', 205, 'CIDUN'),
      covered('hybrid-mandarin', 'Mandarino híbrido', 'Hybrid mandarin', 210, 'CIDRE'),
    ]),
    crop('lemon', 'Limonero', 'Lemon', 207, 'CIDLI', { also: ['limón'] }),
    crop('grapefruit', 'Pomelo', 'Grapefruit', 208, 'CIDPA', { register: ['Toronja, pomelo'], also: ['toronja', 'pomelo o toronja'] }),
    crop('lime', 'Lima', 'Lime', 915, 'CIDAF', { also: ['limero'] }),
  ]),
  group('stone-fruit', 'Frutales de hueso', 'Stone fruit', { scale: 'stone-fruit' }, [
    crop('peach', 'Melocotonero', 'Peach', 105, 'PRNPS', { also: ['melocotón'] }, [
      covered('nectarine', 'Nectarino', 'Nectarine', 106, 'PRNPN', { also: ['nectarina'] }),
      covered('flat-peach', 'Paraguayo', 'Flat peach', 202, 'PRNPP'),
      covered('flat-nectarine', 'Platerina', 'Flat nectarine', 201, 'PRNPP'),
    ]),
    crop('apricot', 'Albaricoquero', 'Apricot', 107, 'PRNAR', { also: ['albaricoque'] }),
    crop('plum', 'Ciruelo', 'Plum', 111, 'PRNDO', { also: ['ciruela'] }, [
      covered('japanese-plum', 'Ciruelo japonés', 'Japanese plum', 506, 'PRNSC'),
    ]),
    crop('cherry', 'Cerezo', 'Cherry', 110, 'PRNAV', { also: ['cereza', 'picota'] }, [
      covered('sour-cherry', 'Guindo', 'Sour cherry', 437, 'PRNCE'),
    ]),
    crop('sloe', 'Endrino', 'Sloe', 203, 'PRNSN', { also: ['arañón', 'blackthorn'] }),
  ]),
  group('pome-fruit', 'Frutales de pepita', 'Pome fruit', { scale: 'pome-fruit' }, [
    crop('apple', 'Manzano', 'Apple', 109, 'MABSD', { also: ['manzana'] }),
    crop('pear', 'Peral', 'Pear', 108, 'PYUCO', { also: ['pera'] }, [
      covered('nashi', 'Nashi', 'Nashi pear', 909, 'PYUPY'),
    ]),
    crop('loquat', 'Níspero', 'Loquat', 214, 'EIOJA', { register: ['Níspero, níspero del Japón'], also: ['níspero del Japón'] }),
    crop('quince', 'Membrillero', 'Quince', 211, 'CYDOB', { also: ['membrillo'] }),
  ]),
  group('tree-nuts', 'Frutales de cáscara', 'Tree nuts', {}, [
    // It grows like a stone fruit, but a use for stone fruit does not reach it.
    crop('almond', 'Almendro', 'Almond', 104, 'PRNDU', { also: ['almendra', 'almendros', 'almonds'], scale: 'stone-fruit' }),
    crop('pistachio', 'Pistachero', 'Pistachio', 124, 'PIAVE', { also: ['pistacho'] }),
    crop('walnut', 'Nogal', 'Walnut', 112, 'IUGRE', { also: ['nuez'] }),
    crop('hazelnut', 'Avellano', 'Hazelnut', 123, 'CYLAV', { also: ['avellana'] }),
    crop('chestnut', 'Castaño', 'Chestnut', 117, 'CSNSA', { also: ['castaña'] }),
    crop('pecan', 'Pacano', 'Pecan', 501, 'CYAIL', { register: ['Pacano, nuez de pecán'], also: ['nogal pecano', 'pecán'] }),
    crop('macadamia', 'Macadamia', 'Macadamia', 867, 'MCDIN', { register: ['Árbol de la nuez de macadamia'] }),
  ]),
  group('tropical-fruit', 'Frutales tropicales y subtropicales', 'Tropical and subtropical fruit', { register: ['Plantaciones tropicales y subtropicales'] }, [
    crop('avocado', 'Aguacate', 'Avocado', 343, 'PEBAM'),
    crop('persimmon', 'Caqui', 'Persimmon', 213, 'DOSKA', { also: ['kaki', 'palosanto', 'caqui o palosanto'] }),
    crop('banana', 'Platanera', 'Banana', 905, 'MUBPK', { also: ['plátano'] }),
    crop('mango', 'Mango', 'Mango', 344, 'MNGIN'),
    crop('pomegranate', 'Granado', 'Pomegranate', 217, 'PUNGR', { also: ['granada'] }),
    crop('cherimoya', 'Chirimoyo', 'Cherimoya', 345, 'ANUCH', { also: ['chirimoya', 'custard apple'] }),
    crop('kiwi', 'Kiwi', 'Kiwi', 212, 'ATIDE'),
    crop('kiwiberry', 'Kiwiño', 'Kiwiberry', 603, 'ATIAR', { register: ['Kiwiberry / kiwiño'] }),
    crop('date-palm', 'Palmera datilera', 'Date palm', 943, 'PHXDA', { also: ['dátil'] }),
    // The ministry keeps these two out of citrus.
    crop('kumquat', 'Kumquat', 'Kumquat', 911, 'FOLMA', { scale: 'citrus' }),
    crop('finger-lime', 'Caviar cítrico', 'Finger lime', 914, 'CIDAC', { register: ['Caviar cítrico, finger lime'], scale: 'citrus' }),
    crop('lychee', 'Lichi', 'Lychee', 910, 'LIHCH', { also: ['litchi'] }),
    crop('longan', 'Longan', 'Longan', 920, 'DMCLO', { register: ['Ojo de dragón, longan'] }),
    crop('passion-fruit', 'Maracuyá', 'Passion fruit', 944, 'PAQED', { register: ['Árbol de la pasión'], also: ['fruta de la pasión'] }),
    crop('pineapple', 'Piña tropical', 'Pineapple', 906, 'ANHCO', { also: ['piña'] }),
    crop('soursop', 'Guanábano', 'Soursop', 866, 'ANUMU'),
    crop('guava', 'Guayabo', 'Guava', 923, 'PSIGU', { also: ['guayaba'] }),
    crop('papaya', 'Papaya', 'Papaya', 346, 'CIAPA'),
    crop('prickly-pear', 'Chumbera', 'Prickly pear', 226, 'OPUFI', { also: ['opuntia', 'tunera', 'higo chumbo'] }),
    crop('dragon-fruit', 'Pitaya', 'Dragon fruit', 919, '1SNRG', { register: ['Pitaya, fruta del dragón', 'Pitayas, fruta del dragón'] }),
    crop('star-fruit', 'Carambola', 'Star fruit', 908, 'AVRCA', { also: ['carambolo'] }),
  ]),
  group('fruit-bushes', 'Arbustos frutales', 'Fruit bushes', {}, [
    crop('blueberry', 'Arándano', 'Blueberry', 216, 'VACCO', { register: ['Arándano, mirtilo'], also: ['mirtilo'] }),
    crop('raspberry', 'Frambueso', 'Raspberry', 192, 'RUBID', { also: ['frambuesa'] }),
    crop('blackberry', 'Zarzamora', 'Blackberry', 149, '1RUBG', { register: ['Zarzamora', 'Zarzamoras'], also: ['mora'] }),
    crop('currant', 'Grosellero', 'Currant and gooseberry', 215, 'RIBUC', { also: ['grosella'] }, [
      covered('blackcurrant', 'Grosellero negro', 'Blackcurrant', 292, 'RIBNI'),
      covered('redcurrant', 'Grosellero rojo', 'Redcurrant', 586, 'RIBRU'),
    ]),
    crop('caper', 'Alcaparra', 'Caper', 283, 'CPPSP'),
  ]),
  crop('fig', 'Higuera', 'Fig', 218, 'FIUCA', { also: ['higo', 'breva'] }),
  crop('carob', 'Algarrobo', 'Carob', 122, 'CEQSI', { also: ['garrofa'] }),
]);
