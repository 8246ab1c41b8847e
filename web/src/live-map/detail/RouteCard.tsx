import type { Unit } from '@crewlight/client-core/api/generated-api';
import { useAddress } from '@crewlight/client-core/geo/use-address';
import { useRoadRoute } from '@crewlight/client-core/geo/use-road-route';
import { Card, CloseButton, Group, Stack, Text } from '@mantine/core';
import { Flag, RouteOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { TwoLineText } from '../../components/TwoLineText';
import { AddressSearch } from '../../map/AddressSearch';
import { useMapSelection } from '../use-map-selection';

export function RouteCard({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { destination, setDestination, closeRoute } = useMapSelection();
  const { addressText } = useAddress(destination);
  const { summary, errorMessage, canRetry, retry } = useRoadRoute(
    unit.lastFix,
    destination,
  );

  return (
    <Card pt="md">
      <CloseButton
        pos="absolute"
        top={8}
        right={10}
        radius="xl"
        aria-label={t('webConsole.liveMap.route.close')}
        onClick={closeRoute}
      />
      <Stack>
        <AddressSearch
          label={t('webConsole.liveMap.route.destination')}
          autoFocus={!destination}
          onSelect={setDestination}
        />
        {!destination && (
          <Text size="xs" c="dimmed">
            {t('webConsole.liveMap.route.hint')}
          </Text>
        )}
        {destination && !errorMessage && (
          <Group wrap="nowrap" role="status">
            <Flag size={20} strokeWidth={1.75} />
            <TwoLineText
              title={summary ?? t('common.loading')}
              subtitle={addressText}
              isWrapped
            />
          </Group>
        )}
        {errorMessage && (
          <Notice
            icon={RouteOff}
            color="warning"
            message={errorMessage}
            onRetry={canRetry ? retry : undefined}
          />
        )}
      </Stack>
    </Card>
  );
}
