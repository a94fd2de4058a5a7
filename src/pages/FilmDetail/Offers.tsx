import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ChipList } from '@/components/ChipList';
import { Divider } from '@/components/Divider';
import { ExternalLink } from '@/components/ExternalLink';
import { Text } from '@/components/Text';
import { useLayoutConstraints } from '@/hooks/useLayoutConstraints';
import { spacing } from '@/styles/tokens';
import type { Availability } from '@/types/api';

export function Offers({ availability }: { availability: Availability }): ReactElement {
  const { stream, rent, buy, watch_url } = availability;
  const { hasLargeText } = useLayoutConstraints();
  const paidGroups = [
    { label: 'Rent', services: rent },
    { label: 'Buy', services: buy },
  ].filter(group => group.services.length > 0);

  if (stream.length === 0 && paidGroups.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <Text color="textBody">Not streaming in your region</Text>
        <Text variant="caption" color="textMuted">
          {"It isn't available to rent or buy either."}
        </Text>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {[{ label: 'Stream', services: stream }, ...paidGroups].map(({ label, services }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View style={[styles.group, !hasLargeText && styles.groupRow]} testID={`offers-${label}`}>
            <Text color="textMuted" style={styles.label}>
              {label}
            </Text>
            {services.length > 0 ? (
              <ChipList labels={services} />
            ) : (
              <Text color="textBody" style={styles.absence}>
                Not streaming in your region
              </Text>
            )}
          </View>
        </Fragment>
      ))}
      {!!watch_url && (
        <>
          <Divider />
          <ExternalLink label="Open watch links" url={watch_url} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  emptyCard: { gap: spacing.xs },
  group: { gap: spacing.sm, paddingVertical: spacing.md },
  groupRow: { flexDirection: 'row' },
  label: { minWidth: 60, paddingVertical: 3 },
  absence: { flexShrink: 1, paddingVertical: 3 },
});
