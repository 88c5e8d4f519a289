import { registerTranslation } from 'react-native-paper-dates';

/** Gives the date and time pickers our own words: the library's Greek is ungrammatical. */
export default function registerCalendarWords(language, t) {
  registerTranslation(language, {
    ...t('common.calendar', { returnObjects: true }),
    save: t('common.save'),
    close: t('common.close'),
    notAccordingToDateFormat: (format) => t('common.calendarLimits.format', { format }),
    mustBeHigherThan: (date) => t('common.calendarLimits.after', { date }),
    mustBeLowerThan: (date) => t('common.calendarLimits.before', { date }),
    mustBeBetween: (start, end) => t('common.calendarLimits.between', { start, end }),
  });
}
