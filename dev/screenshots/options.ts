import { type Language, languages } from '@notebook/domain/values/language';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { chooseFrom } from '../chooseFrom';

export type Options = {
  tours: string[];
  languages: Language[];
  small: boolean;
  dark: boolean;
  largeText: boolean;
};

export const toursFolder = join(__dirname, 'tours');

export function readOptions(): Options {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      small: { type: 'boolean', default: false },
      dark: { type: 'boolean', default: false },
      'large-text': { type: 'boolean', default: false },
      language: { type: 'string', multiple: true, default: [] },
    },
  });
  const tours = readdirSync(toursFolder).map((file) => basename(file, '.ts'));

  return {
    tours: chooseFrom(tours, positionals),
    languages: chooseFrom(languages, values.language),
    small: values.small,
    dark: values.dark,
    largeText: values['large-text'],
  };
}
