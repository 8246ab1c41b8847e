import { useTranslation } from 'react-i18next';
import classes from './PointHint.module.css';

/** Tells how to open the point popover, which has no button. */
export function PointHint() {
  const { t } = useTranslation();
  return (
    <div className={classes.hint}>{t('webConsole.liveMap.pointHint')}</div>
  );
}
