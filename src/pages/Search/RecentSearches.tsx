import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Poster } from '@/components/Poster';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHistoryStore } from '@/store/history';
import { spacing } from '@/styles/tokens';
import type { RecentSearch } from '@/types/records';
import { formatDay } from '@/utils/format';

export function RecentSearches({
  onSelect,
}: {
  onSelect: (recentSearch: RecentSearch) => void;
}): ReactElement {
  const recentSearches = useHistoryStore(state => state.recentSearches);

  if (recentSearches.length === 0) {
    return (
      <Text variant="caption" color="textMuted" style={styles.introduction}>
        {'One sentence in, three films out.\nFree, and no account needed.'}
      </Text>
    );
  }
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        Recent
      </Text>
      {recentSearches.map((recentSearch, index) => {
        const { id, prompt, created_at, items } = recentSearch.search;
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Touchable
              label={`Recent search: ${prompt}`}
              onPress={() => onSelect(recentSearch)}
              style={styles.row}
            >
              <View style={styles.summary}>
                <Text numberOfLines={2}>{prompt}</Text>
                <Text variant="caption" color="textMuted">
                  {formatDay(created_at)}
                </Text>
              </View>
              {items.map(({ film }) => (
                <Poster key={film.film_id} path={film.poster_path} width={31} />
              ))}
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: spacing.lg, textAlign: 'center' },
  section: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingVertical: 10 },
  summary: { flex: 1, marginRight: spacing.md },
});
