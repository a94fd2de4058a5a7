import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';

import { colors, sizes, spacing } from '@/styles/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/styles/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Action = { label: string; icon: IconName; onPress: () => void };

type Props = {
  title?: string;
  action?: Action;
  /** Puts the back arrow on a dark circle, so that it is visible on any picture. */
  isOverArtwork?: boolean;
};

export function Header({ title, action, isOverArtwork = false }: Props): ReactElement {
  const navigation = useNavigation();

  const renderAction = ({ label, icon, onPress }: Action): ReactElement => (
    <Appbar.Action
      accessibilityLabel={label}
      icon={() => <Icon name={icon} size={24} />}
      animated={false}
      onPress={onPress}
      style={[styles.action, isOverArtwork && styles.actionOverArtwork]}
    />
  );

  return (
    <Appbar.Header style={styles.header}>
      {renderAction({ label: 'Back', icon: 'chevron-back', onPress: () => navigation.goBack() })}
      <View style={styles.title}>
        {!!title && (
          <Text
            role="heading"
            variant="button"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {action ? renderAction(action) : <View style={styles.action} />}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.transparent,
  },
  title: { flex: 1, alignItems: 'center' },
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    margin: 2,
  },
  actionOverArtwork: { backgroundColor: colors.artworkOverlay },
});
