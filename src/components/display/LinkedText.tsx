import { splitLinks } from '@crewlight/client-core/format/text-links';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/use-runtime';
import { useToast } from '../overlays/toast-context';
import { Text, type TextProps } from './Text';

/** Selectable text whose phone numbers and web addresses open on a tap. */
export function LinkedText({
  children,
  ...textProps
}: TextProps & { children: string }) {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const { showErrorToast } = useToast();

  function openLink(url: string) {
    externalApps.openUrl(url).catch(() => showErrorToast(t('chat.linkFailed')));
  }

  return (
    <Text selectable {...textProps}>
      {splitLinks(children).map(({ text, url }, index) =>
        url ? (
          <NativeText
            key={index}
            role="link"
            style={styles.link}
            onPress={() => openLink(url)}
          >
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
