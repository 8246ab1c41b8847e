import type { Unit } from '@crewlight/client-core/api/generated-api';
import { useLocateNow } from '@crewlight/client-core/units/use-locate-now';
import { Button, Stack, Text } from '@mantine/core';
import { LocateFixed } from 'lucide-react';
import { FormError } from '../../components/form/FormError';

export function LocateNowCard({ unit }: { unit: Unit }) {
  const { locateNow, canLocate, isRequesting, label, hint, errorMessage } =
    useLocateNow(unit);
  return (
    <Stack gap="sm">
      <Button
        leftSection={<LocateFixed size={18} />}
        disabled={!canLocate}
        loading={isRequesting}
        onClick={locateNow}
      >
        {label}
      </Button>
      <Text size="xs" c="dimmed" ta="center" role="status">
        {hint}
      </Text>
      <FormError message={errorMessage} />
    </Stack>
  );
}
