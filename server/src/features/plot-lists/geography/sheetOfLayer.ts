import { hectaresIn } from '@notebook/domain/outlines/geometry';
import type { Cell, Sheet } from '@notebook/domain/plot-lists/sheet';
import { format } from 'date-fns/format';

import { type Column, inHectares, isAreaColumn } from './areaColumns';
import { meaningOf } from './attributeNames';
import { inSpanish } from './catalanWords';
import { type Feature, GeographyProblem, type Layer } from './layer';
import { projectorFor } from './projections';
import { isProjected, polygonsIn, readOutline } from './readOutline';
import type { GeographyWords } from './wording';

const mostAttributes = 200;
const mostCharactersPerCell = 500;

/** A row for each polygon, under headings that a list might have. The notices say what was left out. */
export function sheetOfLayer(
  layer: Layer,
  words: GeographyWords,
): { sheet: Sheet; notices: string[] } {
  const polygons = layer.features.map(({ geometry }) => polygonsIn(geometry));
  if (layer.projection === null && polygons.some(isProjected))
    throw new GeographyProblem('noProjection');

  const project = projectorFor(layer.projection);
  const outlines = polygons.map((parts) => readOutline(parts, project));
  const drawnHectares = outlines.map((outline) => outline && Number(hectaresIn(outline)));
  const brokenCount = outlines.filter((outline) => outline === null).length;
  const notices = brokenCount > 0 ? [words.brokenOutlines(brokenCount)] : [];

  const columns = columnsOf(layer.features).flatMap((column) => {
    if (!isAreaColumn(column)) return column;
    const converted = inHectares(column, drawnHectares);
    if (converted === null) notices.push(words.unknownUnit(column.heading));
    return converted ?? [];
  });

  return {
    sheet: {
      name: layer.name,
      rows: [
        columns.map(({ heading }) => heading),
        ...outlines.map((_, index) => columns.map(({ cells }) => cells[index] ?? '')),
      ],
      outlines: [null, ...outlines],
    },
    notices,
  };
}

/** One for each attribute that some feature fills. */
function columnsOf(features: Feature[]): Column[] {
  const names = new Set(features.flatMap(({ attributes }) => Object.keys(attributes)));

  return [...names].slice(0, mostAttributes).flatMap((name) => {
    const meaning = meaningOf(name);
    if (meaning === null) return [];

    const cells = features
      .map(({ attributes }) => cellOf(attributes[name]))
      .map((cell) => (meaning.isCatalan && typeof cell === 'string' ? inSpanish(cell) : cell));
    return cells.some((cell) => cell !== '') ? { heading: meaning.heading, cells } : [];
  });
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return Number.isFinite(value) ? value : '';
  if (typeof value === 'string') return value.slice(0, mostCharactersPerCell);
  if (typeof value === 'boolean') return value ? 'Sí' : 'No';
  // A shapefile's date is midnight on this machine's clock, and a blank one is the year 1899 or invalid.
  if (value instanceof Date) return value.getFullYear() > 1900 ? format(value, 'yyyy-MM-dd') : '';
  return '';
}
