import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { removeWithUndo, saveWithStatus } from '@/components/watchlistFeedback';
import { useSavedItem } from '@/store/watchlist';
import type { FilmSnapshot } from '@/types/watchlist';

export function FilmActions({ snapshot }: { snapshot: FilmSnapshot }): ReactElement {
  const savedItem = useSavedItem(snapshot.film_id);
  const isWatched = savedItem?.status === 'watched';
  return (
    <ActionBar>
      {savedItem ? (
        <Button
          label="Remove"
          icon="star"
          iconColor="ratingText"
          variant="tonal"
          onPress={() => removeWithUndo(savedItem)}
          isHalfWidth
          style={styles.button}
        />
      ) : (
        <Button
          label="Save"
          icon="star-outline"
          onPress={() => saveWithStatus(snapshot, 'to_watch')}
          isHalfWidth
          style={styles.button}
        />
      )}
      <Button
        label={isWatched ? 'Watched' : 'Seen it'}
        icon={isWatched ? 'checkmark-circle' : 'checkmark-circle-outline'}
        iconColor={isWatched ? 'successText' : 'text'}
        variant="tonal"
        onPress={() => saveWithStatus(snapshot, isWatched ? 'to_watch' : 'watched')}
        isHalfWidth
        style={styles.button}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
