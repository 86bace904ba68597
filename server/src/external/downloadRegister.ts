export const ministryExportUrl =
  'https://servicio.mapa.gob.es/regfiweb/Exportaciones/ExportJsonProductosAutorizados';

/** The answer is some 86 MB. */
const patienceMs = 10 * 60_000;

export async function downloadRegister(url: string): Promise<Uint8Array> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ tipoExportacion: 'ProductosAutorizados', dataDto: '{}' }),
      signal: AbortSignal.timeout(patienceMs),
    });
    if (!response.ok) throw new Error(`status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (cause) {
    throw new Error(
      `The register could not be downloaded (${String(cause)}). ` +
        "Try later, or save it from the ministry's site and name the file with --register.",
      { cause },
    );
  }
}
