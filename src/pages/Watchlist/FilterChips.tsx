import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { Text } from '@/components/Text';
import { useLayoutConstraints } from '@/hooks/useLayoutConstraints';
import { colors, radii, spacing } from '@/styles/tokens';
import { getMaxFontScale, typography } from '@/styles/typography';
import type { WatchlistItem } from '@/types/watchlist';
import { formatCount, formatNumber } from '@/utils/format';

import { FILTER_LABELS, FILTERS, type Filter } from './filters';

type Props = {
  itemsByFilter: Record<Filter, WatchlistItem[]>;
  selected: Filter;
  onSelect: (filter: Filter) => void;
};

export function FilterChips({ itemsByFilter, selected, onSelect }: Props): ReactElement {
  const sideMargin = useLayoutConstraints().isNarrow ? spacing.sm : spacing.md;
  return (
    <View style={styles.row}>
      {FILTERS.map(filter => {
        const isSelected = filter === selected;
        const itemCount = itemsByFilter[filter].length;
        return (
          <Chip
            key={filter}
            accessibilityLabel={`${FILTER_LABELS[filter]}, ${formatCount(itemCount, 'film')}`}
            selected={isSelected}
            showSelectedCheck={false}
            onPress={() => onSelect(filter)}
            maxFontSizeMultiplier={getMaxFontScale('label')}
            style={[styles.chip, isSelected && styles.selectedChip]}
            textStyle={[styles.label, { marginLeft: sideMargin, marginRight: sideMargin }]}
          >
            {FILTER_LABELS[filter]}
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'textMuted'}
            >{`\u2002${formatNumber(itemCount)}`}</Text>
          </Chip>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { minWidth: 60, borderRadius: radii.control, backgroundColor: colors.surfaceRaised },
  selectedChip: { backgroundColor: colors.accent },
  label: {
    ...typography.label,
    marginVertical: 11,
    color: colors.text,
    flexGrow: 1,
    textAlign: 'center',
  },
});
