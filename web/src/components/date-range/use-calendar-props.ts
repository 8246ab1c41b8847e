import { useTranslation } from 'react-i18next';

/** Returns the props that every Mantine calendar of the console shares. */
export function useCalendarProps() {
  const { t, i18n } = useTranslation();
  return {
    locale: i18n.language,
    weekendDays: [],
    maxLevel: 'month' as const,
    hideOutsideDates: true,
    ariaLabels: {
      previousMonth: t('webConsole.range.previousMonth'),
      nextMonth: t('webConsole.range.nextMonth'),
    },
  };
}
