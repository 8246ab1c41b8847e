import { Center, Loader } from '@mantine/core';
import { mapColors } from '@crewlight/client-core/theme/tokens';
import { useColorScheme } from '../theme/use-color-scheme';

/** Has the map's land color, so that the map appears without a flash. */
export function MapSkeleton() {
  const { land } = mapColors[useColorScheme()];
  return (
    <Center flex={1} bg={land}>
      <Loader type="dots" color="gray" />
    </Center>
  );
}
