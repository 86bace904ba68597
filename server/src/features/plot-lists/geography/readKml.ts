import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import { GeographyProblem, type Layer } from './layer';

/** What the library adds to say how a placemark is drawn. */
const styleProperty = /^(style|stroke|fill|icon|label)(Url|Hash|-.*)?$|^(visibility|open)$/;

/** It lets a slip such as `&nbsp;` pass, as Google Earth does, and still throws on a broken document. */
const parser = new DOMParser({ onError: () => undefined });

/** Links to other files are not followed. */
export function readKml(text: string, name: string): Layer {
  if (text.includes('<!ENTITY')) throw new GeographyProblem('entities');

  const { features } = kml(parser.parseFromString(text.trimStart(), 'text/xml'));
  return {
    name,
    projection: null,
    features: features
      .filter(({ properties }) => properties?.['@geometry-type'] !== 'groundoverlay')
      .map(({ properties, geometry }) => ({
        attributes: attributesOf(properties ?? {}),
        geometry,
      })),
  };
}

function attributesOf({ description, ...others }: Record<string, unknown>) {
  const isHtml = typeof description === 'object' && description !== null && 'value' in description;
  const text = String((isHtml ? description.value : description) ?? '');

  return {
    ...Object.fromEntries(Object.entries(others).filter(([key]) => !styleProperty.test(key))),
    ...(/<table/i.test(text) ? pairsInTable(text) : { description: text }),
  };
}

/** ArcGIS writes a feature's attributes only into its balloon, as a table of names and values. */
function pairsInTable(html: string): Record<string, string> {
  const rows = [...html.matchAll(/<tr[^<>]*>((?:(?!<\/?tr).)*)<\/tr>/gis)];
  const textOf = (cell: string) =>
    parser.parseFromString(`<p>${cell.replace(/<[^<>]*>/g, '')}</p>`, 'text/html').documentElement
      ?.textContent ?? '';

  return Object.fromEntries(
    rows
      .map(([, row = '']) => row.split(/<\/t[dh]>/i).slice(0, -1))
      .filter((cells) => cells.length === 2)
      .map((cells) => cells.map((cell) => textOf(cell).replace('<Null>', '').trim())),
  );
}
