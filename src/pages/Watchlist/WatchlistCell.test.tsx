import { render, screen } from '@testing-library/react-native';

import { WatchlistCell } from './WatchlistCell';

test('a delayed layout event reaches only the latest handler', async () => {
  const [staleHandler, latestHandler] = [jest.fn(), jest.fn()];
  await render(<WatchlistCell testID="cell" onLayout={staleHandler} />);
  const deliverDelayedEvent = screen.getByTestId('cell').props.onLayout;
  await screen.rerender(<WatchlistCell testID="cell" onLayout={latestHandler} />);

  deliverDelayedEvent({});

  expect(staleHandler).not.toHaveBeenCalled();
  expect(latestHandler).toHaveBeenCalledTimes(1);
});
