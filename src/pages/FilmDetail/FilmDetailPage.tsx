import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActionBarHeight } from '@/components/ActionBar';
import { useFilmListing } from '@/hooks/useFilmListing';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { sizes, spacing } from '@/styles/tokens';
import type { StackPageProps } from '@/types/navigation';

import { Backdrop } from './Backdrop';
import { CollapsingHeader } from './CollapsingHeader';
import { FilmActions } from './FilmActions';
import { FilmFacts } from './FilmFacts';
import { Lineage } from './Lineage';
import { WhereToWatch } from './WhereToWatch';
import { WhyItFits } from './WhyItFits';

/** The part of the backdrop that is visible between the header and the film's facts. */
const BACKDROP_GAP = 146;

export function FilmDetailPage({ route }: StackPageProps<'FilmDetail'>): ReactElement {
  const { snapshot } = route.params;
  const listing = useFilmListing(snapshot.film_id);
  const insets = useSafeAreaInsets();
  const actionBarHeight = useActionBarHeight();
  const refreshControl = usePullToRefresh(listing.reload, insets.top);
  const [isScrolled, setIsScrolled] = useState(false);
  const contentTop = insets.top + sizes.header + BACKDROP_GAP;

  return (
    <View style={styles.page}>
      <CollapsingHeader title={snapshot.title} isCollapsed={isScrolled} />
      <ScrollView
        testID="film-detail"
        refreshControl={refreshControl}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > BACKDROP_GAP)}
        scrollEventThrottle={16}
      >
        <Backdrop
          path={listing.film?.backdrop_path ?? null}
          posterPath={snapshot.poster_path}
          contentTop={contentTop}
        />
        <View
          style={[
            styles.content,
            { paddingTop: contentTop, paddingBottom: actionBarHeight + spacing.xl },
          ]}
        >
          <FilmFacts snapshot={snapshot} listing={listing} />
          {snapshot.recommendation && (
            <>
              <WhyItFits text={snapshot.recommendation.why_it_fits} />
              <Lineage recommendation={snapshot.recommendation} />
            </>
          )}
          <WhereToWatch listing={listing} />
        </View>
      </ScrollView>
      <FilmActions snapshot={snapshot} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: spacing.xl, paddingHorizontal: spacing.lg },
});
