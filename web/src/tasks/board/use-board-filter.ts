import { useUrlParams } from '../../hooks/use-url-params';

export const BOARD_FILTERS = ['open', 'overdue'] as const;

export function useBoardFilter() {
  const [params, updateParams] = useUrlParams();
  return {
    filter: BOARD_FILTERS.find(name => name === params.get('filter')) ?? 'open',
    unitId: params.get('unit') ?? undefined,
    setFilter: (filter: string) => updateParams({ filter }),
    setUnitId: (unit: string | null) => updateParams({ unit }),
  };
}
