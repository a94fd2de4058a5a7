import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { SearchNotice } from '@/components/SearchNotice';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RESULT_COUNT, useSearchStore } from '@/store/search';
import { useSettingsStore } from '@/store/settings';
import type { FilmSnapshot } from '@/types/watchlist';
import { formatCount } from '@/utils/format';
import { getRegionName } from '@/utils/regions';

import { ResultCard } from './ResultCard';
import { SkeletonCard } from './SkeletonCard';

const SLOW_MESSAGE = 'Taking longer than usual';

type Props = { isSlow: boolean; onOpen: (snapshot: FilmSnapshot) => void };

export function ResultList({ isSlow, onOpen }: Props): ReactElement {
  const { items, isLoading } = useSearchStore();
  const region = useSettingsStore(state => state.region);
  const missingRanks = Array.from({ length: RESULT_COUNT }, (_, index) => index + 1).slice(
    items.length,
  );
  const matchSummary = `${formatCount(items.length, 'match', 'matches')} found`;

  useAnnouncement(isLoading ? undefined : matchSummary);
  useAnnouncement(isSlow ? SLOW_MESSAGE : undefined);

  return (
    <>
      <SearchNotice />
      {isSlow && <Notice icon="hourglass-outline" color="textBody" message={SLOW_MESSAGE} />}
      {!isLoading && missingRanks.length > 0 && (
        <Notice
          icon="information-circle-outline"
          color="textBody"
          message={`Only ${matchSummary}`}
        />
      )}
      {items.map(item => (
        <ResultCard key={item.film.film_id} item={item} onOpen={onOpen} />
      ))}
      {isLoading ? (
        missingRanks.map(rank => <SkeletonCard key={rank} />)
      ) : (
        <Text variant="caption" color="textMuted" style={styles.credit}>
          {`Streaming region: ${getRegionName(region)}\nRatings from TMDB · Streaming data from JustWatch`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: { textAlign: 'center' },
});
