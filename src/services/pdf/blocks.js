import { formatDayAndClock } from '@fieldslip/rules';
import { markup, trusted } from './markup.js';

// Longer report numbers use a smaller font.
const MAX_LARGE_NUMBER_LENGTH = 11;

const renderImage = (format, base64, { alt = '', className = '' } = {}) =>
  markup`<img class="${className}" alt="${alt}" src="data:image/${format};base64,${trusted(base64)}">`;

export const renderLetterhead = ({ company, day, logo, title, number = '' }) => markup`
<header>
  ${logo && renderImage('png', logo, { className: 'logo' })}
  <div class="company">
    <p class="name user-text">${company.name}</p>
    ${company.lines.map((line) => markup`<p class="user-text">${line}</p>`)}
  </div>
  <div class="identity">
    <h1>${title}</h1>
    <p class="number user-text ${number.length > MAX_LARGE_NUMBER_LENGTH && 'long'}">${number}</p>
    <strong>${day}</strong>
  </div>
</header>
<div class="rule"></div>`;

export const renderNote = (text) => text && markup`<p class="note user-text no-break">${text}</p>`;

export const renderPanel = ({ title, headline, facts }) => markup`
<div class="panel">
  <h2>${title}</h2>
  <p class="headline user-text">${headline}</p>
  <dl>${facts.map(({ key, label, value }) => markup`<dt>${label}</dt><dd class="${key}">${value}</dd>`)}</dl>
</div>`;

export const renderTextSection = ({ label, value }) =>
  value && markup`<section><h2>${label}</h2><p class="user-text">${value}</p></section>`;

/** The first column's label is the table's title, so the title repeats with the header row after a page break. */
export function renderTable({ columns, rows }) {
  const renderHeaderCell = ({ key, label }) => markup`<th class="${key}">${label}</th>`;
  const renderRow = (row) => markup`<tr>${columns.map(({ key }) => markup`<td class="${key}">${row[key]}</td>`)}</tr>`;
  return markup`
<section>
  <table><thead><tr>${columns.map(renderHeaderCell)}</tr></thead><tbody>${rows.map(renderRow)}</tbody></table>
</section>`;
}

const renderPhoto = ({ label, caption, jpeg }) => markup`
<figure>
  ${renderImage('jpeg', jpeg, { alt: label })}
  <figcaption><span>${label}</span> <span class="user-text">${caption}</span></figcaption>
</figure>`;

/** The heading repeats `reportName`, because WebKit prints no running footer to identify these pages. */
export function renderPhotos({ title, reportName, photos }) {
  if (photos.length === 0) return null;
  const [firstRow, ...otherRows] = Array.from({ length: Math.ceil(photos.length / 2) }, (_, rowIndex) => {
    const rowPhotos = photos.slice(rowIndex * 2, rowIndex * 2 + 2);
    return markup`<div class="photo-row no-break">${rowPhotos.map(renderPhoto)}</div>`;
  });
  // WebKit ignores `break-after`, so the heading and the first row share a block.
  return markup`
<section class="photos">
  <div class="no-break"><h2>${title} <small>${reportName}</small></h2>${firstRow}</div>
  ${otherRows}
</section>`;
}

const renderSignature = ({ label, png, signerName, signedAt }) => markup`
<div class="signer">
  <div class="signature">${renderImage('png', png, { alt: label })}</div>
  <p class="name user-text">${signerName}</p>
  <p class="signing-details">${label} · <time>${formatDayAndClock(signedAt)}</time></p>
</div>`;

export const renderSignatureBlock = ({ title, acceptanceLines, signatures }) => markup`
<section class="signatures no-break">
  <h2 class="user-text">${title}</h2>
  ${acceptanceLines.map((line) => markup`<p class="acceptance">${line}</p>`)}
  <div class="signers">${signatures.map(renderSignature)}</div>
</section>`;

export const renderDraftNotice = ({ title, explanation }) =>
  markup`<p class="unsigned no-break"><strong>${title}</strong>${explanation}</p>`;

export const renderWatermark = (text) => markup`<div class="watermark" aria-hidden="true">${text}</div>`;
