import { covered, crop, type Entry, group } from './entries';
import { herbs } from './herbs';

// prettier-ignore
export const vegetables: Entry = group('vegetables', 'Hortícolas', 'Vegetables', {}, [
  group('solanaceous-vegetables', 'Solanáceas (excepto patata)', 'Tomato family (except potato)', { scale: 'solanaceous-fruit' }, [
    crop('tomato', 'Tomate', 'Tomato', 197, 'LYPES', { also: ['tomates', 'tomatera', 'tomate de industria', 'tomatoes'] }),
    crop('pepper', 'Pimiento', 'Pepper', 152, 'CPSAN', { also: ['pimientos'] }, [
      covered('chilli', 'Guindilla', 'Chilli', 182, 'CPSAN'),
    ]),
    crop('aubergine', 'Berenjena', 'Aubergine', 162, 'SOLME', { also: ['eggplant'] }),
    crop('okra', 'Okra', 'Okra', 927, 'ABMES', { register: ['Okra, quimbombo'], scale: 'general' }),
    crop('goji', 'Bayas de goji', 'Goji berry', 485, 'LYUHA', { scale: 'general' }),
    crop('physalis', 'Alquequenje', 'Physalis', 928, '1PHYG', { register: ['Alquequenjes'] }),
  ]),
  group('cucurbits', 'Cucurbitáceas', 'Cucurbits', { scale: 'cucurbits' }, [
    group('edible-peel-cucurbits', 'Cucurbitáceas de piel comestible', 'Cucurbits with edible peel', {}, [
      crop('cucumber', 'Pepino', 'Cucumber', 165, 'CUMSA', {}, [
        covered('snake-melon', 'Alficoz', 'Snake melon', 925, 'CUMMF'),
      ]),
      crop('courgette', 'Calabacín', 'Courgette', 163, 'CUUPE', { also: ['zucchini'] }),
      crop('gherkin', 'Pepinillo', 'Gherkin', 165, 'CUMSA'),
      crop('chayote', 'Chayote', 'Chayote', 869, 'SEHED'),
      crop('luffa', 'Luffa', 'Luffa', 469, 'LUFAC', { register: ['Luffa, esponja vegetal'] }),
      crop('bottle-gourd', 'Calabaza del peregrino', 'Bottle gourd', 186, 'LGNSI'),
      crop('snake-gourd', 'Calabaza serpiente', 'Snake gourd', 963, 'TTHCA', { register: ['Pepino culebra, calabaza serpiente'] }),
      crop('bitter-melon', 'Melón amargo', 'Bitter melon', 471, 'MOMCH', { register: ['Melón amargo, calabaza africana, sopropo'], also: ['calabaza amarga'] }),
    ]),
    group('inedible-peel-cucurbits', 'Cucurbitáceas de piel no comestible', 'Cucurbits with inedible peel', {}, [
      crop('melon', 'Melón', 'Melon', 153, 'CUMME'),
      crop('watermelon', 'Sandía', 'Watermelon', 156, 'CITLA'),
      crop('pumpkin', 'Calabaza', 'Pumpkin', 185, 'CUUMA', { also: ['squash'] }),
      crop('kiwano', 'Kiwano', 'Kiwano', 422, 'CUMMT'),
    ]),
  ]),
  group('bulb-vegetables', 'Bulbos hortícolas', 'Bulb vegetables', {}, [
    crop('onion', 'Cebolla', 'Onion', 157, 'ALLCE', { also: ['cebollas'] }),
    crop('garlic', 'Ajo', 'Garlic', 169, 'ALLSA', { also: ['ajos'] }),
    crop('shallot', 'Chalote', 'Shallot', 168, 'ALLAS', { also: ['chalota'] }),
    crop('spring-onion', 'Cebolleta', 'Spring onion', 167, 'ALLFI', { also: ['calçot', 'cebolla tierna'] }),
    crop('green-garlic', 'Ajo tierno', 'Green garlic', 169, 'ALLSA', { register: ['Ajete, ajo tierno'], also: ['ajete'] }),
  ]),
  group('root-vegetables', 'Raíces y tubérculos', 'Roots and tubers', { register: ['Raíces y tubérculos (excepto remolacha azucarera y patata)'] }, [
    crop('carrot', 'Zanahoria', 'Carrot', 178, 'DAUCS'),
    crop('beetroot', 'Remolacha de mesa', 'Beetroot', 327, 'BEAVD', { also: ['remolacha'] }),
    crop('fodder-beet', 'Remolacha forrajera', 'Fodder beet', 589, 'BEAVC', { also: ['remolacha'] }),
    crop('sweet-potato', 'Boniato', 'Sweet potato', 121, 'IPOBA', { register: ['Batata, boniato'], also: ['batata'] }),
    crop('turnip', 'Nabo', 'Turnip', 179, 'BRSRR'),
    crop('radish', 'Rábano', 'Radish', 190, 'RAPSR', { also: ['rabanito'] }),
    crop('tiger-nut', 'Chufa', 'Tiger nut', 89, 'CYPES'),
    crop('parsnip', 'Chirivía', 'Parsnip', 171, 'PAVSA'),
    crop('celeriac', 'Apionabo', 'Celeriac', 497, 'APUGR', { also: ['apio-rábano'] }),
    crop('horseradish', 'Rábano rusticano', 'Horseradish', 427, 'ARWLA', { also: ['rábano picante'] }),
    crop('salsify', 'Salsifí', 'Salsify', 477, 'TROPS'),
    crop('swede', 'Colinabo', 'Swede', 478, 'BRSNA'),
    crop('black-salsify', 'Escorzonera', 'Black salsify', 479, 'SCVHI'),
    crop('jerusalem-artichoke', 'Tupinambo', 'Jerusalem artichoke', 416, 'HELTU', { register: ['Pataca, aguaturma, tupinambo'], also: ['aguaturma'] }),
    crop('root-parsley', 'Raíz de perejil', 'Root parsley', 426, 'PARCT', { also: ['perejil tuberoso'] }),
    crop('yam', 'Ñame', 'Yam', 933, '1DIUG'),
  ]),
  group('brassicas', 'Coles y otras brásicas', 'Brassicas', { register: ['Hortalizas del género Brassica'], scale: 'leafy-vegetables' }, [
    group('flowering-brassicas', 'Brásicas de inflorescencia', 'Flowering brassicas', { register: ['Inflorescencias del género Brassica'] }, [
      crop('broccoli', 'Brócoli', 'Broccoli', 154, 'BRSOK', { register: ['Brécol'], also: ['brécol', 'bróculi'] }, [
        covered('broccolini', 'Bimi', 'Broccolini', 498, 'BRSIA'),
      ]),
      crop('cauliflower', 'Coliflor', 'Cauliflower', 160, 'BRSOB', {}, [
        covered('romanesco', 'Romanesco', 'Romanesco', 92, 'BRSOB', { also: ['romanescu'] }),
      ]),
    ]),
    group('head-brassicas', 'Brásicas de cogollo', 'Head brassicas', { register: ['Cogollos del género Brassica'] }, [
      crop('cabbage', 'Repollo', 'Cabbage', 172, 'BRSOH', { also: ['col'] }, [
        covered('red-cabbage', 'Lombarda', 'Red cabbage', 173, 'BRSOR', { also: ['col roja'] }),
        covered('savoy-cabbage', 'Col de Milán', 'Savoy cabbage', 174, 'BRSOS'),
      ]),
      crop('brussels-sprout', 'Col de Bruselas', 'Brussels sprout', 176, 'BRSOF'),
    ]),
    group('leafy-brassicas', 'Brásicas de hoja', 'Leafy brassicas', { register: ['Hojas del género Brassica'] }, [
      crop('chinese-cabbage', 'Col china', 'Chinese cabbage', 304, 'BRSRP', { register: ['Col de China'], also: ['pak choi'] }, [
        covered('turnip-greens', 'Grelos', 'Turnip greens', 484, 'BRSRR', { also: ['nabiza'] }),
      ]),
      crop('collard', 'Berza', 'Collard', 175, 'BRSOA', { register: ['Berza , col'], also: ['col'] }, [
        covered('kale', 'Kale', 'Kale', 916, 'BRSOC', { also: ['col rizada'] }),
      ]),
    ]),
    crop('kohlrabi', 'Colirrábano', 'Kohlrabi', 159, 'BRSOG', { scale: 'general' }),
  ]),
  group('leafy-vegetables', 'Hortalizas de hoja', 'Leafy vegetables', { scale: 'leafy-vegetables' }, [
    group('salad-plants', 'Lechuga y similares', 'Lettuce and other salads', {}, [
      crop('lettuce', 'Lechuga', 'Lettuce', 155, 'LACSA', { also: ['lechugas'] }),
      crop('escarole', 'Escarola', 'Escarole', 189, 'CICEL'),
      crop('rocket', 'Rúcula', 'Rocket', 929, 'ERUVE'),
      crop('lambs-lettuce', 'Canónigo', "Lamb's lettuce", 417, 'VLLLO'),
      crop('leaf-chicory', 'Achicoria de hoja', 'Leaf chicory', 181, 'CICIN', { register: ['Achicoria (hojas)'], also: ['achicoria', 'radicchio'] }),
      crop('garden-cress', 'Mastuerzo', 'Garden cress', 419, 'LEPSA', { register: ['Berro, mastuerzo'], also: ['berro', 'berro hortelano'] }),
      crop('mustard-greens', 'Mostaza china', 'Mustard greens', 902, 'BRSJU'),
      crop('dandelion', 'Diente de león', 'Dandelion', 310, 'TAROF'),
      crop('land-cress', 'Barbarea', 'Land cress', 480, 'BARVE'),
      crop('baby-leaf', 'Brotes tiernos', 'Baby leaf', null, null, { register: ['Brotes tiernos, incluidas las especies de Brassica'] }),
    ]),
    group('spinach-and-similar', 'Espinacas y similares', 'Spinach and similar leaves', {}, [
      crop('spinach', 'Espinaca', 'Spinach', 183, 'SPQOL', { also: ['espinacas'] }),
      crop('chard', 'Acelga', 'Chard', 166, 'BEAVV', { also: ['acelgas'] }),
      crop('purslane', 'Verdolaga', 'Purslane', 421, 'POROL'),
      crop('bladder-campion', 'Colleja', 'Bladder campion', 429, 'SILVU'),
      crop('malabar-spinach', 'Espinaca de Malabar', 'Malabar spinach', 468, 'BADAL', { register: ['Espinaca de Ceylán, espinaca malabar'] }),
    ]),
    crop('watercress', 'Berro de agua', 'Watercress', 191, 'NAAOF', { also: ['berro'] }),
    crop('witloof', 'Endibia', 'Belgian endive', 177, 'CICIF', { also: ['endivia', 'witloof'] }),
    crop('water-spinach', 'Batata acuática', 'Water spinach', 465, 'IPOAQ', { register: ['Kankung, batatillas de agua, boniatos de agua'], also: ['kankung'] }),
  ]),
  group('green-legumes', 'Leguminosas verdes', 'Fresh legumes', { register: ['Leguminosas verdes (frescas)'] }, [
    crop('green-bean', 'Judía verde', 'Green bean', 49, 'PHSVX', { also: ['habichuela', 'pocha'] }),
    crop('green-pea', 'Guisante verde', 'Green pea', 40, 'PIBSX', { also: ['guisante', 'guisantes', 'tirabeque', 'pea'] }),
    crop('green-broad-bean', 'Haba verde', 'Green broad bean', 41, 'VICFX', { also: ['haba', 'habas'] }),
    crop('green-lentil', 'Lenteja verde', 'Fresh lentil', 51, 'LENCU'),
    crop('green-chickpea', 'Garbanzo verde', 'Fresh chickpea', 50, 'CIEAR'),
  ]),
  group('stem-vegetables', 'Tallos jóvenes', 'Stem vegetables', {}, [
    crop('artichoke', 'Alcachofa', 'Artichoke', 164, 'CYUSC', { also: ['alcaucil'] }),
    crop('asparagus', 'Espárrago', 'Asparagus', 279, 'ASPOF'),
    crop('leek', 'Puerro', 'Leek', 151, 'ALLPO'),
    crop('celery', 'Apio', 'Celery', 158, 'APUGD'),
    crop('cardoon', 'Cardo', 'Cardoon', 184, 'CYUCA'),
    crop('fennel', 'Hinojo', 'Fennel', 260, 'FOEVU'),
    crop('borage', 'Borraja', 'Borage', 187, 'BOROF'),
    crop('rhubarb', 'Ruibarbo', 'Rhubarb', 420, 'RHERH'),
  ]),
  herbs,
]);
