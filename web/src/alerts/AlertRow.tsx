import {
  ALERT_TONES,
  describeAlert,
} from '@crewlight/client-core/alerts/alert-kinds';
import type { Alert } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { ThemeIcon, VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../components/LinkSections';
import { getUnitPath } from '../live-map/unit-path';
import { useTaskParams } from '../tasks/use-task-params';
import { ALERT_ICONS } from './alert-icons';
import classes from './AlertRow.module.css';

/** Opens the alert's task, or else its unit on the live map. */
export function AlertRow({
  alert,
  onOpen,
}: {
  alert: Alert;
  onOpen: () => void;
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { getDetailLink } = useTaskParams();
  const { kind, unitId, unitName, taskId, occurredAt, isRead } = alert;
  const Icon = ALERT_ICONS[kind];
  const tone = ALERT_TONES[kind];
  return (
    <LinkRow
      to={taskId ? getDetailLink(taskId) : getUnitPath(unitId)}
      onClick={onOpen}
    >
      <ThemeIcon
        variant="light"
        color={tone === 'neutral' ? 'gray' : tone}
        size={40}
        radius="50%"
      >
        <Icon size={19} strokeWidth={1.75} />
      </ThemeIcon>
      <span className={classes.text} data-read={isRead}>
        <b>{unitName}</b> <span>{describeAlert(t, alert)}</span>
      </span>
      <time className={classes.time} dateTime={occurredAt}>
        {formatTime(occurredAt)}
      </time>
      <span className={classes.dot} data-read={isRead}>
        {!isRead && <VisuallyHidden>{t('alerts.unread')}</VisuallyHidden>}
      </span>
    </LinkRow>
  );
}
