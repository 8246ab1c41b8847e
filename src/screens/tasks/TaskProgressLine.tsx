import type { Task } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import type { TaskStep } from '@crewlight/client-core/tasks/task-states';
import { useTaskSteps } from '@crewlight/client-core/tasks/use-task-steps';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { createThemedStyles } from '../../themes/theme';

function StepMarker({ step }: { step: TaskStep }) {
  const styles = useStyles();
  if (step.occurredAt === null) {
    return <View style={[styles.marker, styles.unreachedMarker]} />;
  }
  const isCancellation = step.state === 'cancelled';
  return (
    <View
      style={[
        styles.marker,
        isCancellation ? styles.cancelled : styles.reached,
      ]}
    >
      <Icon
        icon={isCancellation ? X : Check}
        size={12}
        color={isCancellation ? 'background' : 'onAccent'}
        strokeWidth={3}
      />
    </View>
  );
}

/** Half of the line that leads to `step`. Without a step it only takes up the space. */
function Connector({ step }: { step: TaskStep | undefined }) {
  const styles = useStyles();
  const isReached =
    step && step.occurredAt !== null && step.state !== 'cancelled';
  return (
    <View
      style={[
        styles.connector,
        step && styles.unreachedConnector,
        isReached && styles.reached,
      ]}
    />
  );
}

export function TaskProgressLine({ task }: { task: Task }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = useTaskSteps(task);
  const currentColor = task.state === 'cancelled' ? 'danger' : 'accentText';
  return (
    <View
      accessible
      role="img"
      aria-label={t('tasks.progress', {
        state: t(`tasks.state.${task.state}`),
      })}
      accessibilityHint={joinDetails(
        ...steps.flatMap(step =>
          step.occurredAt ? [step.label, step.dateText, step.timeText] : [],
        ),
      )}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step.state} style={styles.step}>
          <View style={styles.track}>
            <Connector step={index > 0 ? step : undefined} />
            <StepMarker step={step} />
            <Connector step={steps[index + 1]} />
          </View>
          <Text
            variant="caption"
            color={step.state === task.state ? currentColor : 'textSecondary'}
            isStrong={step.state === task.state}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {step.label}
          </Text>
          {[step.timeText, step.dateText].filter(Boolean).map(text => (
            <Text
              key={text}
              variant="caption"
              color="textSecondary"
              align="center"
            >
              {text}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: {
    flexDirection: 'row',
    marginHorizontal: -spacing.sm,
    paddingTop: spacing.xs,
  },
  step: { flex: 1 },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.xs,
  },
  connector: { flex: 1, height: 2 },
  unreachedConnector: { backgroundColor: colors.border },
  marker: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  unreachedMarker: { borderWidth: 2, borderColor: colors.statusOffline },
  reached: { backgroundColor: colors.accent },
  cancelled: { backgroundColor: colors.danger },
}));
