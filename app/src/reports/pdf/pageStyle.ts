/** In millimetres. The style sheet and the page breaks are both worked out from these. */
export const paper = {
  width: 277,
  height: 176,
  fontSize: 2.4,
  lineHeight: 3.1,
  cellPadding: 0.7,
  titleHeight: 9,
  /** How many times wider bold letters are. */
  boldness: 1.08,
};

export const pageStyle = `
  @page { size: A4 landscape; margin: 0 }
  * { box-sizing: border-box; margin: 0 }
  body {
    color: #111;
    font: ${paper.fontSize}mm/${paper.lineHeight}mm Helvetica, Arial, Roboto, sans-serif;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  section { width: 297mm; height: 208mm; padding: 9mm 10mm 0; overflow: hidden }
  section + section { page-break-before: always }
  header, footer { display: flex; justify-content: space-between; gap: 8mm; white-space: nowrap }
  header { height: 7mm; border-bottom: 0.5mm solid #1b5e20; font-size: 3.2mm; line-height: 6mm }
  header span:first-child, footer .warning { overflow: hidden; text-overflow: ellipsis }
  footer { color: #444 }
  main { height: ${paper.height + 6}mm }
  h1, h2 { color: #1b5e20; white-space: nowrap }
  h1 { padding-top: 4mm; font-size: 6.5mm; line-height: 10mm }
  h2 { height: ${paper.titleHeight}mm; padding-top: 4mm; font-size: 3.3mm; line-height: 4mm }
  p { white-space: pre }
  .warning { color: #a31515; font-weight: bold }
  [role=row] { display: flex; width: max-content; border: solid #888; border-width: 0 0 0.2mm 0.2mm }
  [role=row] p { flex: none; padding: ${paper.cellPadding}mm; border-right: 0.2mm solid #888 }
  [role=row].head { border-top-width: 0.2mm; background: #e0efdc; font-weight: bold }
  [role=row].note { background: #f6f5f0; font-style: italic }
  .sketch { display: flex; flex-wrap: wrap; font-size: 2.6px }
  .sketch rect { fill: none; stroke: #888; stroke-width: 0.3 }
  .sketch .plot { fill: #e0efdc; fill-rule: evenodd; stroke: #1b5e20; stroke-width: 0.25; stroke-linejoin: round }
  .sketch .scale { fill: none; stroke: #111; stroke-width: 0.3 }
  .sketch .number { font-weight: bold; text-anchor: middle; stroke: #fff; stroke-width: 0.6; paint-order: stroke }
`;
