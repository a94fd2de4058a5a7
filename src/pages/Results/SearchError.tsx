import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, type EmptyStateContent } from '@/components/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutConstraints } from '@/hooks/useLayoutConstraints';
import type { ApiError } from '@/services/api/errors';
import { retrySearch, useSearchStore } from '@/store/search';
import { useIsSignedIn } from '@/store/session';
import { appendLocalResetTime } from '@/utils/format';

const REFUND_MESSAGE = "This search didn't count toward your daily\u00a0limit.";

type Props = {
  error: ApiError;
  onEdit: () => void;
  onOpenTab: (name: 'Account' | 'Watchlist') => void;
};

type ErrorContent = EmptyStateContent & { action?: { label: string; onPress: () => void } };

export function SearchError(props: Props): ReactElement {
  const isSignedIn = useIsSignedIn();
  const hasShownFilms = useSearchStore(state => state.shownFilmIds.length > 0);
  const { isShort } = useLayoutConstraints();
  const { action, ...content } = describeError(props, { isSignedIn, hasShownFilms });
  useAnnouncement(`${content.title}. ${content.message}`);

  return (
    <View style={!isShort && styles.container}>
      <EmptyState {...content}>
        {action && <Button {...action} />}
        <Button label="Retry" variant={action ? 'tonal' : 'primary'} onPress={retrySearch} />
      </EmptyState>
    </View>
  );
}

function describeError(
  { error, onEdit, onOpenTab }: Props,
  { isSignedIn, hasShownFilms }: { isSignedIn: boolean; hasShownFilms: boolean },
): ErrorContent {
  const { code, message } = error;
  const editAction = { label: 'Rephrase', onPress: onEdit };
  const onSignIn = (): void => onOpenTab('Account');
  switch (code) {
    case 'timeout':
      return { icon: 'hourglass-outline', title: 'That took too long', message: REFUND_MESSAGE };
    case 'model_unavailable':
      return {
        icon: 'videocam-off-outline',
        title: 'A short intermission',
        message: `We can't recommend films right now. ${REFUND_MESSAGE}`,
      };
    case 'limit_reached': {
      const action = isSignedIn
        ? { label: 'Open my watchlist', onPress: () => onOpenTab('Watchlist') }
        : { label: 'Sign in for more', onPress: onSignIn };
      return {
        icon: 'moon-outline',
        title: "That's a wrap for today",
        message: appendLocalResetTime(message),
        action,
      };
    }
    case 'no_matches':
      return {
        icon: 'search-outline',
        title: hasShownFilms ? 'No more films for this prompt' : 'Nothing on the bill',
        message,
        action: editAction,
      };
    case 'invalid_prompt':
      return {
        icon: 'create-outline',
        title: "We couldn't use that prompt",
        message,
        action: editAction,
      };
    case 'connection_lost':
      return {
        icon: 'cloud-offline-outline',
        title: 'Connection lost',
        message: "Check your connection. Retrying won't use another search.",
      };
    case 'not_authenticated':
    case 'account_deleted':
    case 'session_ended':
      return {
        icon: 'person-circle-outline',
        title: "You've been signed out",
        message: 'Sign in again, or retry as a guest.',
        action: { label: 'Sign in', onPress: onSignIn },
      };
    default:
      return { icon: 'alert-circle-outline', title: "That didn't work", message };
  }
}

const styles = StyleSheet.create({
  container: { paddingTop: 72 },
});
