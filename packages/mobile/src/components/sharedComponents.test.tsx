import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from './Button';
import { OptionSheet } from './OptionSheet';
import { QueryBoundary } from './QueryBoundary';
import { ToastProvider, useToast, type Toast } from './Toast';

function renderInSafeArea(element: ReactNode) {
  render(<SafeAreaProvider>{element}</SafeAreaProvider>);
}

test('a loading Button ignores a second press', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

describe('QueryBoundary', () => {
  function renderQuery(data: string | undefined, error: Error | null) {
    render(
      <QueryBoundary query={{ data, error, refetch: jest.fn() }} subject="stops">
        {text => <Text>{text}</Text>}
      </QueryBoundary>,
    );
  }

  test('shows a skeleton on first load', () => {
    renderQuery(undefined, null);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('keeps cached data when a refetch fails', () => {
    renderQuery('Elm Park', new Error('HTTP 500'));

    expect(screen.getByText('Elm Park')).toBeOnTheScreen();
  });

  test('words an error without its technical message', () => {
    renderQuery(undefined, new Error('HTTP 500'));

    expect(screen.getByText(/load stops/)).toBeOnTheScreen();
    expect(screen.queryByText(/500/)).toBeNull();
  });
});

describe('OptionSheet', () => {
  const options = Array.from({ length: 12 }, (_, index) => ({
    value: `${index}`,
    label: `Route ${index}`,
  }));

  function renderSheet(isSelectionDeferred = false) {
    const onSelect = jest.fn();
    renderInSafeArea(
      <OptionSheet
        isVisible
        title="Route"
        options={options}
        isSelectionDeferred={isSelectionDeferred}
        onSelect={onSelect}
        onClose={jest.fn()}
      />,
    );
    return onSelect;
  }

  test('searches a long list', () => {
    renderSheet();

    fireEvent.changeText(screen.getByLabelText('Search'), '11');

    expect(screen.getAllByText(/^Route \d/)).toHaveLength(1);
  });

  test('defers a selection until iOS has dismissed the sheet', () => {
    const onSelect = renderSheet(true);

    fireEvent.press(screen.getByLabelText('Route 2'));
    expect(onSelect).not.toHaveBeenCalled();

    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
    expect(onSelect).toHaveBeenCalledWith('2');
  });
});

describe('a toast', () => {
  function ToastTrigger({ toast }: { toast: Toast }) {
    const showToast = useToast();
    return <Button label="Show" onPress={() => showToast(toast)} />;
  }

  function showToast(toast: Toast) {
    jest.useFakeTimers();
    renderInSafeArea(
      <ToastProvider>
        <ToastTrigger toast={toast} />
      </ToastProvider>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Show' }));
  }

  test('disappears after 4 seconds', () => {
    showToast({ message: 'Saved' });
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('runs its action', () => {
    const onPress = jest.fn();
    showToast({ message: 'Upload failed', action: { label: 'Retry', onPress } });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
