import type { Point } from '@crewlight/client-core/geo/points';
import { useUrlParams } from '../hooks/use-url-params';
import { formatPointParam, parsePointParam } from '../map/point-params';

/** The `task` parameter's value while the editor is open. */
const NEW_TASK = 'new';

/** The task editor and a task's detail open over any page, through its query parameters. */
export function useTaskParams() {
  const [params, updateParams] = useUrlParams();
  const taskParam = params.get('task');

  function openEditor({
    unitId,
    targetPoint,
    targetAddress,
  }: { unitId?: string; targetPoint?: Point; targetAddress?: string } = {}) {
    updateParams({
      task: NEW_TASK,
      assignee: unitId ?? null,
      target: targetPoint ? formatPointParam(targetPoint) : null,
      address: targetAddress ?? null,
      // Closes the live map's popover, which would cover the editor.
      point: null,
    });
  }

  function getDetailLink(taskId: string) {
    const linkParams = new URLSearchParams(params);
    linkParams.set('task', taskId);
    return { search: linkParams.toString() };
  }

  return {
    isEditorOpen: taskParam === NEW_TASK,
    initialValues: {
      unitId: params.get('assignee'),
      targetPoint: parsePointParam(params.get('target')),
      targetAddress: params.get('address') ?? '',
    },
    detailTaskId: taskParam === NEW_TASK ? null : taskParam,
    openEditor,
    getDetailLink,
    closeTask: () =>
      updateParams({ task: null, assignee: null, target: null, address: null }),
  };
}
