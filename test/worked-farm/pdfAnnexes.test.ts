import {
  dressings,
  ownAccount,
  printed,
  printedIn,
  reasons,
  signatures,
  treatments,
} from './printed';

test('the organic annex has each product’s reason, and whether its plots were organic', () => {
  expect(printed('Anexo de producción ecológica: insumos')).toMatchObject({
    ...treatments,
    'Justificación de la actuación': reasons,
    'En parcela ecológica': ['Sí', 'Sí', 'No', 'No'],
  });
});

test.each([
  [2026, ['0', '0', '1,5', '1,5'], ['0', '0', '1,5', '1,5'], ['80', '80', '160', '160']],
  [2027, ['0', '0', '1', '0'], ['0', '0', '2,5', '1,5'], ['0', '0', '120', '0']],
])(
  'the organic annex of %s has each plot’s copper and manure',
  (year, copper, inSevenYears, manure) => {
    expect(printedIn(year, 'Anexo de producción ecológica: cobre')).toMatchObject({
      'Id. parcela': ['1', '2', '3', '4'],
      'Cobre en la campaña (kg/ha)': copper,
      'Cobre anotado en 7 años (kg/ha)': inSevenYears,
      'N de estiércol (kg/ha)': manure,
    });
  },
);

test('the integrated annex has each treatment’s reason and technician', () => {
  expect(printed('Anexo de producción integrada')).toMatchObject({
    ...treatments,
    'Justificación de la actuación': reasons,
    'Técnico responsable': signatures,
  });
});

test('the GlobalG.A.P. annex shows that each safety interval was kept', () => {
  expect(printed('Anexo GlobalG.A.P.: aplicaciones')).toMatchObject({
    ...treatments,
    Aplicador: ['1', '1', '1', '1'],
    Equipo: ['1', '1', '1', '1'],
    'Autorizado por': ['Elena Soto Marín', 'Elena Soto Marín', ownAccount, ownAccount],
    Tiempo: ['1,5 m/s · 14 °C', '2 m/s · 16 °C', '2,5 m/s · 18 °C', '2,5 m/s · 18 °C'].map(
      (figures) => expect.stringContaining(figures),
    ),
    'Plazo de seguridad': ['14 días', '14 días', 'No procede', '35 días'],
    'Cosecha desde': ['03/04/2026', '05/04/2027', '', '17/05/2027'],
    'Siguiente cosecha de la campaña': ['20/11/2026', '', '10/06/2027', '10/06/2027'],
  });
});

test('the GlobalG.A.P. annex has each dressing’s operator and machine', () => {
  expect(printed('Anexo GlobalG.A.P.: operarios')).toMatchObject({
    ...dressings,
    Aplicador: ['1', '2', '1', '1', '1'],
    Equipo: ['3', '', '3', '3', ''],
  });
});
