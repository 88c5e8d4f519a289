import { formatDayAndClock } from '@fieldslip/rules';
import { markup, trusted } from './markup.js';

const LONGEST_LARGE_NUMBER = 11;

const picture = (type, base64, { alt = '', className = '' } = {}) =>
  markup`<img class="${className}" alt="${alt}" src="data:image/${type};base64,${trusted(base64)}">`;

export const letterhead = ({ company, day, logo, title, number = '' }) => markup`
<header>
  ${logo && picture('png', logo, { className: 'logo' })}
  <div class="company">
    <p class="name typed">${company.name}</p>
    ${company.lines.map((line) => markup`<p class="typed">${line}</p>`)}
  </div>
  <div class="identity">
    <h1>${title}</h1>
    <p class="number typed ${number.length > LONGEST_LARGE_NUMBER && 'long'}">${number}</p>
    <strong>${day}</strong>
  </div>
</header>
<div class="rule"></div>`;

export const note = (text) => text && markup`<p class="note typed whole">${text}</p>`;

export const panel = ({ title, headline, facts }) => markup`
<div class="panel">
  <h2>${title}</h2>
  <p class="headline typed">${headline}</p>
  <dl>${facts.map(({ key, label, value }) => markup`<dt>${label}</dt><dd class="${key}">${value}</dd>`)}</dl>
</div>`;

export const passage = ({ label, value }) =>
  value && markup`<section><h2>${label}</h2><p class="typed">${value}</p></section>`;

export function table({ title, columns, rows }) {
  const heading = ({ key, label }) => markup`<th class="${key}">${label}</th>`;
  const line = (row) => markup`<tr>${columns.map(({ key }) => markup`<td class="${key}">${row[key]}</td>`)}</tr>`;
  return markup`
<section>
  <h2>${title}</h2>
  <table><thead><tr>${columns.map(heading)}</tr></thead><tbody>${rows.map(line)}</tbody></table>
</section>`;
}

const figure = ({ label, caption, jpeg }) => markup`
<figure>
  ${picture('jpeg', jpeg, { alt: label })}
  <figcaption><span>${label}</span> <span class="typed">${caption}</span></figcaption>
</figure>`;

export function gallery({ title, photos }) {
  const [first, ...others] = Array.from(
    { length: Math.ceil(photos.length / 2) },
    (_, row) => markup`<div class="pair whole">${photos.slice(row * 2, row * 2 + 2).map(figure)}</div>`,
  );
  // WebKit ignores `break-after`, so the title shares a block with the first pair.
  return first && markup`<section><div class="whole"><h2>${title}</h2>${first}</div>${others}</section>`;
}

const signer = ({ label, png, signerName, signedAt }) => markup`
<div class="signer">
  <h3>${label}</h3>
  <div class="ink">${picture('png', png, { alt: label })}</div>
  <p class="name typed">${signerName}</p>
  <time>${formatDayAndClock(signedAt)}</time>
</div>`;

export const signatureBlock = ({ title, acceptance, signers }) => markup`
<section class="signatures whole">
  <h2 class="typed">${title}</h2>
  ${acceptance.map((line) => markup`<p class="acceptance">${line}</p>`)}
  <div class="signers">${signers.map(signer)}</div>
</section>`;

export const unsignedNotice = ({ mark, explanation }) =>
  markup`<p class="unsigned whole"><strong>${mark}</strong>${explanation}</p>`;

export const watermark = (text) => markup`<div class="watermark" aria-hidden="true">${text}</div>`;
