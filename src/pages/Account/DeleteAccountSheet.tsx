import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/TextField';
import { deleteAccount } from '@/store/authentication';
import { watchlistReplica } from '@/store/watchlist';
import { formatCount } from '@/utils/format';

import { ConfirmationSheet, type SheetProps } from './ConfirmationSheet';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountSheet({ onClose }: SheetProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const [filmCount] = useState(() => watchlistReplica.findItems(item => !item.deleted).length);
  const watchlistSummary =
    filmCount > 0 ? `the ${formatCount(filmCount, 'film')} on your watchlist` : 'your watchlist';

  return (
    <ConfirmationSheet
      title="Delete your account?"
      message={`This removes your email, your searches and ${watchlistSummary} from every device. It can't be undone.`}
      confirmLabel="Delete account"
      cancelLabel="Keep my account"
      isConfirmDisabled={typedText.normalize('NFKC').trim().toUpperCase() !== CONFIRMATION_WORD}
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmationSheet>
  );
}
