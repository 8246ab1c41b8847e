import { useMediaQuery } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import classes from './PointHint.module.css';

/** Tells how to open the point popover, which has no button. */
export function PointHint() {
  const { t } = useTranslation();
  const isTouchScreen = useMediaQuery('(pointer: coarse)');
  return (
    <div className={classes.hint}>
      {t(
        isTouchScreen
          ? 'webConsole.liveMap.pointTouchHint'
          : 'webConsole.liveMap.pointHint',
      )}
    </div>
  );
}
