/** Everything stays 10 mm inside the sheet, because office printers cannot print to the edge. */
export const POSTER_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: #1F2A56;
  font-family: "Hiragino Sans", "BIZ UDPGothic", "Yu Gothic", "Noto Sans CJK JP", sans-serif;
  print-color-adjust: exact;
  text-align: center;
}
.definitions { position: absolute; width: 0; height: 0; }
.sheet { width: 210mm; height: 296mm; padding: 10mm; background: #FFFFFF; break-inside: avoid; }
.sheet + .sheet { break-before: page; }
.poster {
  display: flex; flex-direction: column; align-items: center; height: 100%;
  overflow: hidden; border: 0.8mm solid #1F2A56; border-radius: 8mm;
}
header { position: relative; width: 100%; height: 74mm; padding-top: 6mm; background: #B2DFDB; }
.brand { display: flex; justify-content: center; align-items: center; gap: 2mm; font-size: 7mm; font-weight: 700; line-height: 11mm; }
.brand svg { width: 11mm; height: 11mm; }
.headline { font-size: 14mm; font-weight: 900; line-height: 18mm; }
.town { position: absolute; bottom: -0.9mm; left: 50%; overflow: visible; width: 112mm; height: 38mm; transform: translateX(-50%); }
.shop-name {
  display: flex; justify-content: center; align-items: center; width: 100%; height: 34mm; padding: 0 8mm;
  border-top: 0.8mm solid #1F2A56; font-size: 13mm; font-weight: 900; line-height: 1.2; overflow-wrap: anywhere;
}
.shop-name.medium { font-size: 8.5mm; }
.shop-name.long { font-size: 5.8mm; }
.qr-code { width: 92mm; height: 92mm; padding: 2mm; border: 1.6mm solid #006F83; border-radius: 6mm; }
.qr-code svg { display: block; }
.token-label { margin-top: 3.5mm; color: #5B6470; font-size: 4.2mm; line-height: 6mm; }
.token { font-size: 12mm; font-weight: 700; font-variant-numeric: tabular-nums; letter-spacing: 0.06em; line-height: 15mm; }
.steps { display: flex; gap: 3mm; width: 100%; margin-top: auto; padding: 0 6mm; list-style: none; counter-reset: step; }
.steps li { flex: 1; padding: 3mm 1mm; border-radius: 4mm; background: #ECEFF4; font-size: 4.8mm; font-weight: 700; line-height: 1.35; }
.steps li::before {
  display: block; width: 8mm; margin: 0 auto 1mm; border-radius: 50%; background: #006F83; color: #FFFFFF;
  line-height: 8mm; counter-increment: step; content: counter(step);
}
.steps small { display: block; color: #5B6470; font-size: 3.3mm; font-weight: 400; }
footer { display: flex; justify-content: space-between; gap: 6mm; width: 100%; padding: 3.5mm 8mm; font-size: 4mm; font-weight: 700; white-space: nowrap; }
.location { overflow: hidden; color: #5B6470; font-weight: 400; text-overflow: ellipsis; }
.hint { padding: 6mm; }
@media screen {
  body { background: #ECEFF4; }
  .sheet { margin: 0 auto 8mm; box-shadow: 0 1mm 4mm #1F2A5626; }
}
@media print { .hint { display: none; } }
`;
