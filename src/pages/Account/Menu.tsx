import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing, type ColorName } from '@/styles/tokens';

type MenuRow = {
  icon: IconName;
  label: string;
  value?: string;
  color?: ColorName;
  hasChevron?: boolean;
  onPress: () => void;
};

export function Menu({ rows }: { rows: (MenuRow | false)[] }): ReactElement {
  const visibleRows = rows.filter(row => row !== false);
  return (
    <Card style={styles.card}>
      {visibleRows.map(({ icon, label, value, color, hasChevron, onPress }, index) => (
        <Fragment key={icon}>
          {index > 0 && <Divider />}
          <Touchable
            label={value ? `${label}, ${value}` : label}
            onPress={onPress}
            style={styles.row}
          >
            <Icon name={icon} size={22} color={color} />
            <View style={styles.texts}>
              <Text variant="row" color={color}>
                {label}
              </Text>
              {!!value && <Text color="textMuted">{value}</Text>}
            </View>
            {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.lg,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
