import { useFormatters } from '@crewlight/client-core/format/formatters';
import { Text } from '@mantine/core';
import classes from './ReportCells.module.css';

export function TimeCell({ time }: { time: string }) {
  const { formatTime, formatDay } = useFormatters();
  return (
    <div className={classes.figure}>
      {formatTime(time)}{' '}
      <Text size="xs" c="dimmed">
        {formatDay(time)}
      </Text>
    </div>
  );
}
