import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ListingState } from '@/hooks/useFilmListing';
import { useNetworkStore } from '@/store/network';
import { useSettingsStore } from '@/store/settings';
import { spacing } from '@/styles/tokens';
import { formatAge } from '@/utils/format';
import { getRegionName } from '@/utils/regions';

import { Offers } from './Offers';
import { Section } from './Section';

export function WhereToWatch({ listing }: { listing: ListingState }): ReactElement {
  const { availability, isLoading, reload } = listing;
  const region = useSettingsStore(state => state.region);
  const isOnline = useNetworkStore(state => state.isOnline);

  return (
    <Section title="Where to watch" detail={getRegionName(region)}>
      {availability && (
        <>
          <Offers availability={availability} />
          <Text variant="caption" color="textMuted">
            Checked {formatAge(availability.fetched_at)} · Data from JustWatch
          </Text>
        </>
      )}
      {!availability && isLoading && (
        <Card accessible role="progressbar" aria-label="Checking streaming" style={styles.card}>
          <Skeleton width="85%" height={28} />
          <Skeleton width="65%" height={28} />
          <Skeleton width="45%" height={28} />
        </Card>
      )}
      {!availability && !isLoading && (
        <Card style={styles.card}>
          <Text color="textBody">{"Couldn't check streaming"}</Text>
          {isOnline && <Button label="Retry" variant="tonal" onPress={reload} />}
        </Card>
      )}
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          message="You're offline. This updates when you reconnect."
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
