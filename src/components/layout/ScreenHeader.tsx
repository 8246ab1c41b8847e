import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../display/Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Between the back button and the title; usually an Avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** The header of a stack screen. */
export function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
  onBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={subtitle ? 'body' : 'title'}
          isStrong
          numberOfLines={subtitle ? 1 : 2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  leading: { marginRight: spacing.sm },
  titles: { flex: 1, paddingVertical: spacing.sm },
});
