import { formatDay, formatDayAndClock, formatDuration, formatQuantity } from '@fieldslip/rules';
import i18n from '../../i18n.js';

/** An unfinished draft has null where a time or quantity is still missing. */
const formatNullable = (value, format) => (value === null ? '' : format(value));

/**
 * Formats and translates a report's `content` in `content.language`, omitting empty values.
 * The review screen and the PDF both render the result, so the customer reads exactly what is printed.
 */
export default function buildReportOutline(content) {
  const { company, customer, previous, language } = content;
  const t = i18n.getFixedT(language);
  const buildFacts = (values) =>
    Object.entries(values)
      .filter(([, value]) => value)
      .map(([key, value]) => ({ key, label: t(`pdf.${key}`), value }));

  function buildTable(key, [firstColumnKey, ...otherColumnKeys], rows) {
    const title = t(`pdf.${key}`);
    const otherColumns = otherColumnKeys.map((columnKey) => ({ key: columnKey, label: t(`pdf.${columnKey}`) }));
    return { key, title, columns: [{ key: firstColumnKey, label: title }, ...otherColumns], rows };
  }

  return {
    company: {
      name: company.name,
      lines: [
        company.address,
        company.vatNumber && `${t('pdf.vatNumber')} ${company.vatNumber}`,
        [company.phone, company.email].filter(Boolean).join(' · '),
      ].filter(Boolean),
    },
    day: formatNullable(content.arrivalAt, formatDay),
    origin: previous ? t(content.correction ? 'pdf.replaces' : 'pdf.continuationOf', { number: previous.number }) : '',
    customer: {
      title: t('pdf.customer'),
      headline: customer.name,
      facts: buildFacts({
        vatNumber: customer.vatNumber,
        address: customer.address,
        siteAddress: content.siteAddress,
        phone: customer.phone,
        email: customer.email,
      }),
    },
    visit: {
      title: t('pdf.visit'),
      headline: formatNullable(content.workType, (type) => t(`common.workType.${type}`)),
      facts: buildFacts({
        arrival: formatNullable(content.arrivalAt, formatDayAndClock),
        departure: formatNullable(content.departureAt, formatDayAndClock),
        total: content.totalMinutes < 0 ? '' : formatNullable(content.totalMinutes, formatDuration),
        technician: content.technician,
        colleagues: content.colleagues.join(', '),
      }),
    },
    work: buildFacts({ diagnosis: content.diagnosis, tasksDone: content.tasksDone }),
    followUp: content.needsAnotherVisit ? t('pdf.needsAnotherVisit') : '',
    tables: [
      buildTable('equipment', ['model', 'serial'], content.equipment),
      buildTable(
        'parts',
        ['description', 'code', 'quantity'],
        content.parts.map((part) => ({
          ...part,
          quantity: formatNullable(part.quantity, (quantity) => formatQuantity(quantity, language)),
        })),
      ),
    ].filter(({ rows }) => rows.length > 0),
    photos: content.photos.map(({ id, caption }, index) => ({
      id,
      caption,
      label: t('pdf.photo', { position: index + 1 }),
    })),
  };
}
