import path from 'node:path';

/** A file in the folder that `npm run test:official-data` was given. */
export function officialFile(...parts: string[]) {
  const folder = process.env.OFFICIAL_DATA;
  if (folder === undefined) throw new Error('Run this with: npm run test:official-data -- FOLDER');
  return path.join(folder, ...parts);
}
