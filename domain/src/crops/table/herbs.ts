import { covered, crop, type Entry, group } from './entries';

// prettier-ignore
export const herbs: Entry = group('herbs', 'Hierbas aromáticas y flores comestibles', 'Herbs and edible flowers', {}, [
  crop('parsley', 'Perejil', 'Parsley', 261, 'PARCR'),
  crop('coriander', 'Cilantro', 'Coriander', 252, 'CORSA'),
  crop('basil', 'Albahaca', 'Basil', 264, 'OCIBA'),
  crop('mint', 'Menta', 'Mint', 266, 'MENPI', { register: ['Mentas incluida hierbabuena'] }, [
    covered('spearmint', 'Hierbabuena', 'Spearmint', 276, 'MENSP'),
  ]),
  crop('rosemary', 'Romero', 'Rosemary', 288, 'RMSOF'),
  crop('thyme', 'Tomillo', 'Thyme', 263, '1THYG'),
  crop('oregano', 'Orégano', 'Oregano', 267, 'ORIVU'),
  crop('sage', 'Salvia', 'Sage', 268, 'SALOF'),
  crop('chives', 'Cebollino', 'Chives', 401, 'ALLSC'),
  crop('dill', 'Eneldo', 'Dill', 254, 'AFEGR'),
  crop('chervil', 'Perifollo', 'Chervil', 269, 'ANRCE'),
  crop('tarragon', 'Estragón', 'Tarragon', 270, 'ARTDR'),
  crop('sorrel', 'Acedera', 'Sorrel', 418, 'RUMAC'),
  crop('savory', 'Ajedrea', 'Savory', 251, 'STIMO'),
  crop('angelica', 'Angélica', 'Angelica', 870, 'ANKAR'),
  crop('hyssop', 'Hisopo', 'Hyssop', 259, 'HYSOF'),
  crop('marjoram', 'Mejorana', 'Marjoram', 271, 'MAJHO'),
  crop('lemon-balm', 'Melisa', 'Lemon balm', 265, 'MLSOF', { also: ['toronjil'] }),
  crop('rue', 'Ruda', 'Rue', 871, 'RUAGR'),
  crop('lovage', 'Levístico', 'Lovage', 872, 'LEWOF'),
  crop('lemongrass', 'Hierba limón', 'Lemongrass', 467, 'CYGCI'),
]);

// prettier-ignore
export const spices: Entry = group('spices', 'Especias e infusiones', 'Spices and herbal teas', {}, [
  crop('saffron', 'Azafrán', 'Saffron', 262, 'CVOSA'),
  crop('anise', 'Anís', 'Anise', 253, 'PIMAN', { register: ['Anís, matalauva'], also: ['anís dulce', 'matalahúva'] }),
  crop('cumin', 'Comino', 'Cumin', 273, 'CVUCY'),
  crop('caraway', 'Alcaravea', 'Caraway', 504, 'CRYCA'),
  crop('liquorice', 'Regaliz', 'Liquorice', 90, 'GYCGL'),
  crop('chamomile', 'Manzanilla dulce', 'Chamomile', 318, 'MATCH', { register: ['Manzanillas'] }),
  crop('fenugreek', 'Alholva', 'Fenugreek', 61, 'TRKFG', { register: ['Alhova, fenogreco'], also: ['fenogreco'] }),
  crop('valerian', 'Valeriana', 'Valerian', 256, 'VALOF'),
  crop('lemon-verbena', 'Hierbaluisa', 'Lemon verbena', 287, 'ALYTR'),
]);
