import type { Point } from '@crewlight/client-core/geo/points';
import { Button, type ButtonProps } from '@mantine/core';
import { Radar } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { formatPointParam } from '../../map/point-params';

/** Opens "Who was here?", at `point` when there is one. */
export function PresenceButton({
  point,
  ...buttonProps
}: ButtonProps & { point?: Point }) {
  const { t } = useTranslation();
  return (
    <Button
      component={Link}
      to={{
        pathname: '/reports/presence',
        search: point && `point=${formatPointParam(point)}`,
      }}
      variant="default"
      leftSection={<Radar size={18} />}
      {...buttonProps}
    >
      {t('reports.presence.title')}
    </Button>
  );
}
