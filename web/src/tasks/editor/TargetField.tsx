import { formatCoordinates } from '@crewlight/client-core/format/text';
import { getBounds } from '@crewlight/client-core/map/camera';
import { useTargetSearch } from '@crewlight/client-core/tasks/use-target-search';
import type { TaskForm } from '@crewlight/client-core/tasks/use-task-form';
import { Autocomplete, Card, Loader, Stack } from '@mantine/core';
import { Flag } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { preventSubmitOnEnter } from '../../components/form/prevent-submit';
import { useFieldProps } from '../../components/form/use-field-props';
import { GeofenceLayer } from '../../geofences/GeofenceLayer';
import { useOverviewBounds } from '../../geofences/use-overview-bounds';
import { BaseMap } from '../../map/BaseMap';
import { CameraTarget } from '../../map/CameraTarget';
import { PinMarker } from '../../map/PinMarker';
import { TargetOption } from './TargetOption';
import classes from './TaskEditor.module.css';
import { usePinAddress } from './use-pin-address';

/** Close enough to check the pin against the street names. */
const MIN_TARGET_ZOOM = 14.5;

/** Takes a pin or an address. An address that the map does not know is kept as text. */
export function TargetField({ taskForm }: { taskForm: TaskForm }) {
  const { t } = useTranslation();
  const { form, rules, targetPoint, setTarget } = taskForm;
  const fieldProps = useFieldProps({
    control: form.control,
    name: 'targetAddress',
    rules: rules.targetAddress,
  });
  const { results, geofenceTargets, isSearching, isUnknownAddress } =
    useTargetSearch(fieldProps.value, targetPoint);
  const resultsByAddress = new Map(
    [...geofenceTargets, ...results].map(result => [
      result.formattedAddress,
      result,
    ]),
  );
  const getOverviewBounds = useOverviewBounds();
  usePinAddress(taskForm);

  return (
    <Stack gap="sm" className={classes.target}>
      <Autocomplete
        {...fieldProps}
        label={t('tasks.editor.targetLabel')}
        placeholder={t('tasks.editor.targetPlaceholder')}
        description={t(
          isUnknownAddress
            ? 'tasks.editor.addressOnly'
            : 'tasks.editor.targetHint',
        )}
        inputWrapperOrder={[
          'label',
          'input',
          fieldProps.error ? 'error' : 'description',
        ]}
        leftSection={isSearching ? <Loader size={16} /> : <Flag size={18} />}
        data={[...resultsByAddress.keys()]}
        // The server's matches tolerate typos, which the default filter would drop.
        filter={({ options }) => options}
        renderOption={({ option: { value } }) => (
          <TargetOption
            text={value}
            isApproximate={results.some(
              result =>
                result.formattedAddress === value && result.unmappedHouseNumber,
            )}
            isGeofence={geofenceTargets.some(
              target => target.formattedAddress === value,
            )}
          />
        )}
        comboboxProps={{ offset: 2, radius: 'md', shadow: 'md' }}
        clearable
        clearButtonProps={{ 'aria-label': t('tasks.editor.clearTarget') }}
        onChange={address =>
          setTarget(address, resultsByAddress.get(address) ?? null)
        }
        onKeyDown={preventSubmitOnEnter}
      />
      <Card flex={1} padding={0} withBorder>
        <BaseMap
          cursor="crosshair"
          getContentBounds={() =>
            targetPoint ? getBounds([targetPoint]) : getOverviewBounds()
          }
          onClick={point => setTarget(formatCoordinates(point), point)}
        >
          <GeofenceLayer />
          {targetPoint && <PinMarker point={targetPoint} />}
          {targetPoint && (
            <CameraTarget point={targetPoint} minZoom={MIN_TARGET_ZOOM} />
          )}
        </BaseMap>
      </Card>
    </Stack>
  );
}
