export const fegaCataloguesUrl = 'https://www11.fega.es/bdcsixwsp/catalogos';

/** One of FEGA's catalogues as CSV. The service asks for no sign-in. */
export async function downloadSiexCatalogue(
  url: string,
  name: string,
  patienceMs: number,
): Promise<Uint8Array> {
  const response = await fetch(`${url}/${name}`, { signal: AbortSignal.timeout(patienceMs) });
  if (!response.ok) throw new Error(`status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
