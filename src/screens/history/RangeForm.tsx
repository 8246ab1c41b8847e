import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  RANGE_PRESETS,
  type HistoryRange,
} from '@crewlight/client-core/history/history-range';
import type { RangeControls } from '@crewlight/client-core/history/use-range-controls';
import { useSession } from '@crewlight/client-core/session/session-context';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/buttons/Chip';
import { Row } from '../../components/display/Row';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { useServices } from '../../hooks/use-runtime';
import { createThemedStyles } from '../../themes/theme';

const RANGE_LIMITS = ['from', 'to'] as const;

interface RangeFormProps {
  controls: RangeControls;
  onSelect: (range: HistoryRange) => void;
}

/** Quick ranges, and a start and end to the minute. */
export function RangeForm({ controls, onSelect }: RangeFormProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { DateTimePicker } = useServices();
  const { timeZone } = useSession().company;
  const styles = useStyles();
  const [draft, setDraft] = useState(controls.range);
  const [editedLimit, setEditedLimit] = useState<keyof HistoryRange | null>(
    null,
  );
  const problemMessage = controls.getProblemMessage(draft);

  return (
    <>
      <View style={styles.presets}>
        {RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`history.preset.${preset}`)}
            isSelected={preset === controls.preset}
            onPress={() => onSelect(controls.getPresetRange(preset))}
          />
        ))}
      </View>
      {RANGE_LIMITS.map(limit => (
        <View key={limit} style={styles.limit}>
          <Row
            icon={CalendarClock}
            title={t(`history.range.${limit}`)}
            value={formatDayAndTime(draft[limit])}
            onPress={() => setEditedLimit(limit)}
          />
        </View>
      ))}
      <ErrorLine message={problemMessage} />
      <Button
        label={t('history.range.apply')}
        isDisabled={problemMessage !== null}
        onPress={() => onSelect(draft)}
      />
      {editedLimit && (
        <DateTimePicker
          title={t(`history.range.${editedLimit}`)}
          mode="datetime"
          value={new Date(draft[editedLimit])}
          timeZone={timeZone}
          onConfirm={time => {
            setDraft({ ...draft, [editedLimit]: time.toISOString() });
            setEditedLimit(null);
          }}
          onCancel={() => setEditedLimit(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  limit: {
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
}));
