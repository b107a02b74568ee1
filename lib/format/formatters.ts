import type { Day } from 'date-fns';
import {
  secondsInDay,
  secondsInHour,
  secondsInMinute,
  secondsInMonth,
  secondsInYear,
} from 'date-fns/constants';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { shapeDigits } from '@/domain/digits';
import type { Language } from '@/domain/fields';
import { i18n } from '../i18n';
import { formatNumber, formatPosition } from './numbers';

const DATE_LOCALES = { ar, en: enGB };

const DATE_PATTERNS = {
  full: 'EEEE d MMMM y',
  weekdayAndDate: 'EEEE d MMMM',
  date: 'd MMMM y',
  weekday: 'EEEE',
  time: 'H:mm',
};

// The mark makes each part keep its order when a part in the other script stands beside it.
const DIRECTION_MARKS = { ar: '\u200F', en: '' };

const ELAPSED_TIME_UNITS = [
  { name: 'years', lengthSec: secondsInYear },
  { name: 'months', lengthSec: secondsInMonth },
  { name: 'days', lengthSec: secondsInDay },
  { name: 'hours', lengthSec: secondsInHour },
  { name: 'minutes', lengthSec: secondsInMinute },
] as const;

const MEGABYTE = 1_000_000;

/** Formats values for display in `language`, in the device's time zone. */
function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);
  const locale = DATE_LOCALES[language];

  return {
    formatNumber: (value: number) => formatNumber(value, language),

    formatPosition: (positionSec: number) => formatPosition(positionSec, language),

    /** `date` is an instant or a `YYYY-MM-DD` calendar date. */
    formatDate(date: Date | string, style: keyof typeof DATE_PATTERNS = 'date') {
      const instant = typeof date === 'string' ? parseISO(date) : date;
      return shapeDigits(format(instant, DATE_PATTERNS[style], { locale }), language);
    },

    /** Sunday is 0. */
    formatWeekday: (weekday: number) => locale.localize.day(weekday as Day),

    /** The Arabic locales of date-fns put the counted noun in the wrong case. */
    formatTimeAgo(instant: Date) {
      const elapsedSec = (Date.now() - instant.getTime()) / 1000;
      const unit = ELAPSED_TIME_UNITS.find(({ lengthSec }) => elapsedSec >= lengthSec);
      if (!unit) return t('common.justNow');
      return t(`common.timeAgo.${unit.name}`, { count: Math.floor(elapsedSec / unit.lengthSec) });
    },

    /** A length rounded to minutes, such as "1 h 38 min". */
    formatDuration(durationSec: number) {
      const totalMinutes = Math.max(1, Math.round(durationSec / 60));
      const hours = t('common.hours', { count: Math.floor(totalMinutes / 60) });
      const minutes = t('common.minutes', { count: totalMinutes % 60 });
      if (totalMinutes < 60) return minutes;
      return totalMinutes % 60 === 0 ? hours : t('common.hoursAndMinutes', { hours, minutes });
    },

    formatFileSize(byteCount: number) {
      const megabytes = byteCount / MEGABYTE;
      const size = megabytes < 10 ? Math.ceil(megabytes * 10) / 10 : Math.round(megabytes);
      return t('common.megabytes', { size });
    },

    /** Joins the parts of a subtitle, leaving out empty ones. */
    joinDetails(...parts: (string | false | undefined)[]) {
      const mark = DIRECTION_MARKS[language];
      return mark + parts.filter(Boolean).join(mark + t('common.detailSeparator'));
    },
  };
}

export const FORMATTERS = { ar: createFormatters('ar'), en: createFormatters('en') };
