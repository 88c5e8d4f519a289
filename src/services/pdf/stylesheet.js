import { cssString, trusted } from './markup.js';
import { PHOTO_BOX_MM } from './printCopy.js';

// Paper has no dark mode, and a reprint must not follow the app's theme.
const NAVY = '#102C54';
const AMBER = '#FFB61F';
const TEXT = '#131C2B';
const SECONDARY_TEXT = '#4D596C';
const HAIRLINE = '#D8DEE7';
const TINT = '#F3F5F9';
const RED = '#AE2018';
const RED_TINT = '#FDEEEC';

// System fonts cover Greek, and the phones' printers do not wait for any other to load.
const FONTS = `-apple-system, Roboto, 'Segoe UI', 'Noto Sans', sans-serif`;

/** The running footer shows only where the engine has page margin boxes; the signature block repeats the number. */
export default function renderStylesheet({ pageMargin, footer }) {
  return trusted(`
@page {
  margin: ${pageMargin};
  @bottom-left { content: ${cssString(footer)}; font: 7.5pt ${FONTS}; color: ${SECONDARY_TEXT}; }
  @bottom-right { content: counter(page) " / " counter(pages); font: 7.5pt ${FONTS}; color: ${SECONDARY_TEXT}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 9.5pt/1.35 ${FONTS}; color: ${TEXT}; overflow-wrap: anywhere; font-variant-ligatures: none; }
@media screen { html { background: white; } body { padding: 12mm; } }
.user-text, td, dd { white-space: pre-wrap; }
.no-break, tr { break-inside: avoid; }

header { display: flex; align-items: center; padding-bottom: 4mm; }
.logo { flex: none; max-width: 44mm; max-height: 20mm; margin-right: 5mm; }
.company { flex: 1; min-width: 0; font-size: 8.5pt; color: ${SECONDARY_TEXT}; }
.company .name { margin-bottom: 0.8mm; font-size: 13pt; line-height: 1.2; font-weight: 700; color: ${NAVY}; }
.identity { flex: none; max-width: 58mm; margin-left: 5mm; text-align: right; }
h1 { font-size: 9pt; font-weight: 700; color: ${SECONDARY_TEXT}; }
.number { font-size: 22pt; line-height: 1.15; font-weight: 700; color: ${NAVY}; }
.number.long { font-size: 13pt; }
.rule { height: 1mm; background: ${NAVY}; border-right: 28mm solid ${AMBER}; }

.note { margin-top: 3.5mm; padding: 0.5mm 3mm; border-left: 1mm solid ${AMBER}; font-weight: 700; color: ${NAVY}; }
.panels { display: flex; justify-content: space-between; margin-top: 4mm; }
.panel { width: 48.9%; padding: 3mm 4mm; border-radius: 2mm; background: ${TINT}; }
.panel h2 { margin: 0; padding: 0; border: 0; font-size: 8.5pt; font-weight: 400; color: ${SECONDARY_TEXT}; }
.headline { margin-bottom: 1.5mm; font-size: 11.5pt; line-height: 1.3; font-weight: 700; color: ${NAVY}; }
dl { display: grid; grid-template-columns: max-content minmax(0, 1fr); gap: 0.6mm 4mm; align-items: baseline; }
dt { font-size: 8.5pt; color: ${SECONDARY_TEXT}; }
.total { font-weight: 700; }

section { margin-top: 4.5mm; }
h2 { margin-bottom: 1.5mm; padding-bottom: 1mm; border-bottom: 0.25mm solid ${NAVY}; font-size: 10.5pt; color: ${NAVY}; break-after: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 0.9mm 4mm 0.9mm 0; border-bottom: 0.2mm solid ${HAIRLINE}; text-align: left; vertical-align: top; }
thead { break-after: avoid; }
th { padding-top: 0; border-bottom: 0.25mm solid ${NAVY}; vertical-align: baseline; font-size: 8.5pt; font-weight: 400; color: ${SECONDARY_TEXT}; }
th:first-child { font-size: 10.5pt; font-weight: 700; color: ${NAVY}; }
.serial { width: 41%; }
.code { width: 23%; }
.quantity { width: 18%; padding-right: 0; text-align: right; }

.photos h2 { display: flex; align-items: baseline; justify-content: space-between; }
.photos small { font-size: 8.5pt; font-weight: 400; color: ${SECONDARY_TEXT}; }
.photo-row { display: flex; justify-content: space-between; padding: 1.5mm 0; }
figure { width: 48.9%; max-width: ${PHOTO_BOX_MM.width}mm; }
figure img { display: block; width: 100%; height: ${PHOTO_BOX_MM.height}mm; object-fit: contain; background: ${TINT}; }
figcaption { padding-top: 1mm; font-size: 8.5pt; }
figcaption span:first-child { margin-right: 1.5mm; color: ${SECONDARY_TEXT}; }

.signatures { margin-top: 5mm; padding: 3mm 4mm; border: 0.25mm solid ${NAVY}; border-radius: 2mm; }
.signatures h2 { margin: 0; padding: 0; border: 0; font-size: 9.5pt; }
.acceptance, .signing-details { font-size: 8.5pt; color: ${SECONDARY_TEXT}; }
.signers { display: flex; justify-content: space-between; margin-top: 1mm; }
.signer { width: 46.5%; }
.signature { height: 20mm; margin-bottom: 1.2mm; padding: 1mm 0; border-bottom: 0.2mm solid ${SECONDARY_TEXT}; }
.signature img { width: 64mm; max-width: 100%; height: 100%; object-fit: contain; object-position: left bottom; }
.signer .name { font-weight: 700; }

.unsigned { margin-top: 5mm; padding: 2.5mm 4mm; border: 0.5mm solid ${RED}; border-radius: 2mm; }
.unsigned strong { display: block; font-size: 13pt; color: ${RED}; }
.watermark { position: fixed; z-index: -1; top: 130mm; left: 0; width: 100%; transform: rotate(-30deg); text-align: center; font-size: 48pt; line-height: 1.1; font-weight: 700; color: ${RED_TINT}; }
`);
}
