import { formatClock, formatDay, formatDayAndClock, formatDuration, formatQuantity } from '@fieldslip/rules';
import { MEGABYTE } from '../../limits.js';
import { timestampIn } from '../../services/zonedTimes.js';
import { buildUrl } from './urls.js';

const GIGABYTE = 1024 * MEGABYTE;
const LOCALES = { el: 'el-GR', en: 'en-GB' };

const getInitials = (name) =>
  name
    .normalize('NFD')
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('');

/** The functions that templates call, bound to the page's `language` and the company's `timeZone`. */
export function createViewHelpers(language, timeZone) {
  const locale = LOCALES[language];
  return {
    buildUrl,
    getInitials,
    formatDay,
    formatClock,
    formatDayAndClock,
    formatDuration,
    toLocalTime: (instant) => timestampIn(instant, timeZone),
    formatFullDate: (instant) => instant.toLocaleDateString(locale, { dateStyle: 'full', timeZone }),
    formatNumber: (value) => value.toLocaleString(locale),
    formatQuantity: (value) => formatQuantity(value, language),
    formatBytes(byteCount) {
      const [unit, unitBytes] = byteCount < GIGABYTE ? ['megabyte', MEGABYTE] : ['gigabyte', GIGABYTE];
      return (byteCount / unitBytes).toLocaleString(locale, { style: 'unit', unit, maximumFractionDigits: 1 });
    },
  };
}
