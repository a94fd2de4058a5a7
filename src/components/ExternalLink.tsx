import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { showToast } from './ToastHost';
import { Touchable } from './Touchable';

export function ExternalLink({ label, url }: { label: string; url: string }): ReactElement {
  function openLink(): void {
    Linking.openURL(url).catch(() => showToast("Couldn't open the link."));
  }

  return (
    <Touchable role="link" label={label} onPress={openLink} style={styles.link}>
      <Text variant="label" color="accentText" style={styles.label}>
        {label}
      </Text>
      <Icon name="open-outline" color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  label: { flex: 1 },
});
