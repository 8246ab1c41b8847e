import {
  api,
  useChangeAlertSettingsMutation,
  type AlertKind,
} from '../api/generated-api';
import { useSharedDispatch } from '../store/shared-store';

/** The returned function moves the switch at once. If the request fails, it moves it back and rejects. */
export function useAlertToggle() {
  const dispatch = useSharedDispatch();
  const [changeAlertSettings] = useChangeAlertSettingsMutation();

  return async (kind: AlertKind, isEnabled: boolean): Promise<void> => {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getAlertSettings', undefined, settings => {
        settings[kind] = isEnabled;
      }),
    );
    try {
      await changeAlertSettings({ [kind]: isEnabled }).unwrap();
    } catch (error) {
      optimisticUpdate.undo();
      throw error;
    }
  };
}
