import type { ReactElement } from 'react';

import { ChipList } from '@/components/ChipList';
import { Notice } from '@/components/Notice';
import type { ListingState } from '@/hooks/useFilmListing';

const MAX_SERVICE_COUNT = 6;

function getServices({ availability }: ListingState): string[] {
  return availability?.stream.slice(0, MAX_SERVICE_COUNT) ?? [];
}

export function describeStreaming(listing: ListingState): string {
  if (!listing.availability)
    return listing.isLoading ? 'Checking streaming…' : "Couldn't check streaming";
  const services = getServices(listing);
  return services.length > 0
    ? `Streaming on ${services.join(', ')}`
    : 'Not streaming in your region';
}

export function StreamingServices({ listing }: { listing: ListingState }): ReactElement {
  const services = getServices(listing);
  if (services.length > 0) return <ChipList labels={services} />;
  return (
    <Notice
      icon={listing.availability ? 'tv-outline' : 'help-circle-outline'}
      message={describeStreaming(listing)}
    />
  );
}
