import type { Day } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { arEG } from 'date-fns/locale/ar-EG';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { shapeDigits } from '@/domain/digits';
import type { Language } from '@/domain/fields';
import { i18n } from '../i18n';
import { formatNumber, formatPosition } from './numbers';

const DATE_LOCALES = { ar: arEG, en: enGB };

const DATE_PATTERNS = {
  full: 'EEEE d MMMM y',
  weekdayAndDate: 'EEEE d MMMM',
  date: 'd MMMM y',
  weekday: 'EEEE',
  time: 'H:mm',
};

// The mark makes each part keep its order when a part in the other script stands beside it.
const DIRECTION_MARKS = { ar: '\u200F', en: '' };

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

    formatTimeAgo(instant: Date) {
      const now = new Date();
      if (now.getTime() - instant.getTime() < millisecondsInMinute) return t('common.justNow');
      const distance = formatDistanceStrict(instant, now, { locale, addSuffix: true });
      // The ar-EG locale spells the plural of "minute" colloquially.
      return shapeDigits(distance.replace('دقايق', 'دقائق'), language);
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
