import { useFormatters } from '@crewlight/client-core/format/formatters';
import type { Point } from '@crewlight/client-core/geo/points';
import {
  parseRadiusM,
  RADIUS_OPTIONS_M,
} from '@crewlight/client-core/reports/presence';
import { ActionIcon, Input, SegmentedControl, Tooltip } from '@mantine/core';
import { Radar, X } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DateRangePicker } from '../../components/date-range/DateRangePicker';
import { useUrlRange } from '../../components/date-range/use-url-range';
import { EmptyState } from '../../components/EmptyState';
import { ListPanel } from '../../components/ListPanel';
import { useUrlParams } from '../../hooks/use-url-params';
import { AddressSearch } from '../../map/AddressSearch';
import { formatPointParam, parsePointParam } from '../../map/point-params';
import { usePreferences } from '../../store/hooks';
import { PresenceMap } from './PresenceMap';
import { PresenceResults } from './PresenceResults';

export function PresencePage() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { distanceUnit } = usePreferences();
  const [params, updateParams] = useUrlParams();
  const rangeControls = useUrlRange();
  const pointParam = params.get('point');
  const center = useMemo(() => parsePointParam(pointParam), [pointParam]);
  const radiusM = parseRadiusM(params.get('radius'), distanceUnit);

  function selectCenter(point: Point) {
    updateParams({ point: formatPointParam(point) }, 'push');
  }

  const controls = (
    <>
      <AddressSearch
        label={t('reports.presence.place')}
        onSelect={selectCenter}
      />
      <SegmentedControl
        aria-label={t('reports.presence.radius')}
        styles={{ label: { paddingInline: 0 } }}
        data={RADIUS_OPTIONS_M[distanceUnit].map(optionM => ({
          value: optionM.toFixed(),
          label: formatDistance(optionM),
        }))}
        value={radiusM.toFixed()}
        onChange={radius => updateParams({ radius })}
      />
      <Input.Wrapper
        label={t('webConsole.range.presets')}
        labelElement="div"
        mt="xs"
      >
        <DateRangePicker
          controls={rangeControls}
          onChange={({ from, to }) => updateParams({ from, to }, 'push')}
        />
      </Input.Wrapper>
    </>
  );

  return (
    <>
      <ListPanel
        title={t('reports.presence.title')}
        subtitle={t('reports.presence.subtitle')}
        actions={
          <Tooltip label={t('reports.presence.back')}>
            <ActionIcon
              component={Link}
              to="/reports"
              aria-label={t('reports.presence.back')}
            >
              <X size={18} />
            </ActionIcon>
          </Tooltip>
        }
        controls={controls}
      >
        {center ? (
          <PresenceResults
            search={{ ...center, radiusM, ...rangeControls.range }}
          />
        ) : (
          <EmptyState
            icon={Radar}
            title={t('reports.presence.noPoint.title')}
            description={t('reports.presence.noPoint.description')}
          />
        )}
      </ListPanel>
      <PresenceMap center={center} radiusM={radiusM} onSelect={selectCenter} />
    </>
  );
}
