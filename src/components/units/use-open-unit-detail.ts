import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenUnitDetail(): (unitId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    unitId => navigation.navigate('UnitDetail', { unitId }),
    [navigation],
  );
}
