import moment from 'moment-timezone';

// Moment's own locale files are not imported. They require its CommonJS build,
// while Vite resolves `moment` to the ES build, which is a second instance.

/** Names in the form that they take inside a date, which in Russian is the genitive of a month. */
const DATE_NAMES = {
  es: {
    months:
      'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
    monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic',
    weekdays: 'domingo lunes martes miércoles jueves viernes sábado',
    weekdaysShort: 'dom lun mar mié jue vie sáb',
  },
  ru: {
    months:
      'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
    monthsShort: 'янв фев мар апр мая июн июл авг сен окт ноя дек',
    weekdays: 'воскресенье понедельник вторник среда четверг пятница суббота',
    weekdaysShort: 'вс пн вт ср чт пт сб',
  },
};

/** Defines every language but English, which is built in, and leaves the global locale as it was. */
export function defineMomentLocales(): void {
  const globalLocale = moment.locale();
  for (const [language, names] of Object.entries(DATE_NAMES)) {
    if (!moment.locales().includes(language)) {
      moment.defineLocale(language, {
        months: names.months.split(' '),
        monthsShort: names.monthsShort.split(' '),
        weekdays: names.weekdays.split(' '),
        weekdaysShort: names.weekdaysShort.split(' '),
      });
    }
  }
  // defineLocale also selects the locale that it defines.
  moment.locale(globalLocale);
}
