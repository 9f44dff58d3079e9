import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { i18n } from '../i18n';

// The device's region decides whether the day or the month comes first.
const DAY = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const DAY_AND_YEAR = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function updatedLabel(updatedAt: string) {
  const time = new Date(updatedAt);
  if (isToday(time)) return i18n.t('sermons:card.today');
  if (isYesterday(time)) return i18n.t('sermons:card.yesterday');
  return i18n.t('sermons:card.updated', {
    date: (isThisYear(time) ? DAY : DAY_AND_YEAR).format(time),
  });
}
