import { formatDay, formatDayAndClock, formatDuration, formatQuantity } from '@fieldslip/rules';
import i18n from '../../i18n.js';

/** An unfinished draft has null where a time or quantity is still missing. */
const unlessMissing = (value, format) => (value === null ? '' : format(value));

/**
 * A report's content put into words, in the report's own language, with what is empty left out.
 * The customer's review and the PDF both lay this out, so the customer reads exactly what gets printed.
 */
export default function reportOutline(content) {
  const { company, customer, previous, language } = content;
  const t = i18n.getFixedT(language);
  const factsOf = (values) =>
    Object.entries(values)
      .filter(([, value]) => value)
      .map(([key, value]) => ({ key, label: t(`pdf.${key}`), value }));
  const tableOf = (key, columns, rows) => ({
    key,
    title: t(`pdf.${key}`),
    columns: columns.map((column) => ({ key: column, label: t(`pdf.${column}`) })),
    rows,
  });

  return {
    company: {
      name: company.name,
      lines: [
        company.address,
        company.vatNumber && `${t('pdf.vatNumber')} ${company.vatNumber}`,
        [company.phone, company.email].filter(Boolean).join(' · '),
      ].filter(Boolean),
    },
    day: unlessMissing(content.arrivalAt, formatDay),
    origin: previous ? t(content.correction ? 'pdf.replaces' : 'pdf.continuationOf', { number: previous.number }) : '',
    customer: {
      title: t('pdf.customer'),
      headline: customer.name,
      facts: factsOf({
        vatNumber: customer.vatNumber,
        address: customer.address,
        siteAddress: content.siteAddress,
        phone: customer.phone,
        email: customer.email,
      }),
    },
    visit: {
      title: t('pdf.visit'),
      headline: unlessMissing(content.workType, (type) => t(`common.workType.${type}`)),
      facts: factsOf({
        arrival: unlessMissing(content.arrivalAt, formatDayAndClock),
        departure: unlessMissing(content.departureAt, formatDayAndClock),
        total: content.totalMinutes < 0 ? '' : unlessMissing(content.totalMinutes, formatDuration),
        technician: content.technician,
        colleagues: content.colleagues.join(', '),
      }),
    },
    work: factsOf({ diagnosis: content.diagnosis, tasksDone: content.tasksDone }),
    followUp: content.needsAnotherVisit ? t('pdf.needsAnotherVisit') : '',
    tables: [
      tableOf('equipment', ['model', 'serial'], content.equipment),
      tableOf(
        'parts',
        ['description', 'code', 'quantity'],
        content.parts.map((part) => ({
          ...part,
          quantity: unlessMissing(part.quantity, (quantity) => formatQuantity(quantity, language)),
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
