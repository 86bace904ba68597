import { type Day, startOf } from '@notebook/domain/values/day';
import { type Decimal, roundForDisplay, roundWeight } from '@notebook/domain/values/decimal';
import { type Language, writeDecimal } from '@notebook/domain/values/language';
import type { Period } from '@notebook/domain/values/period';
import { format as formatDate } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

export type Format = {
  /** "1 jun 2027" */
  day(day: Day): string;
  /** "22 de junio", "22 June" */
  dayAndMonth(day: Day): string;
  /** "22 jun" */
  shortDay(day: Day): string;
  /** "1–15 jun", "28 dic – 6 ene", or one day alone */
  shortDays(period: Period): string;
  /** "Enero" for 1, as it stands alone in a list. */
  month(month: number): string;
  /** "1 jun 2027, 10:30" */
  instant(instant: string): string;
  /** With every digit, as a dose needs. */
  exact(value: Decimal, unit?: string): string;
  /** To two places, as a total needs. */
  rounded(value: Decimal, unit?: string): string;
  /** Whole from 100 up, as a scale gives a harvest. */
  weighed(value: Decimal, unit: string): string;
};

const locales = { es, en: enGB };
const dayAndMonthPatterns = { es: "d 'de' MMMM", en: 'd MMMM' };

export function createFormat(language: Language): Format {
  const options = { locale: locales[language] };

  const shortDay = (day: Day) => formatDate(startOf(day), 'd MMM', options);

  function exact(value: Decimal, unit?: string): string {
    const number = writeDecimal(value, language);
    // A space that never breaks, so that a unit is not left alone on the next line.
    return unit === undefined ? number : `${number}\u00a0${unit}`;
  }

  return {
    day: (day) => formatDate(startOf(day), 'd MMM yyyy', options),
    dayAndMonth: (day) => formatDate(startOf(day), dayAndMonthPatterns[language], options),
    shortDay,
    shortDays({ start, end }) {
      if (start === end) return shortDay(start);
      return start.slice(0, 7) === end.slice(0, 7)
        ? `${Number(start.slice(8))}–${shortDay(end)}`
        : `${shortDay(start)} – ${shortDay(end)}`;
    },
    month(month) {
      const name = formatDate(new Date(2001, month - 1), 'LLLL', options);
      return name.charAt(0).toUpperCase() + name.slice(1);
    },
    instant: (instant) => formatDate(new Date(instant), 'd MMM yyyy, HH:mm', options),
    exact,
    rounded: (value, unit) => exact(roundForDisplay(value), unit),
    weighed: (value, unit) => exact(roundWeight(value), unit),
  };
}
