import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, screen} from '@testing-library/react-native';

import {queryClient} from '@api/query-client';
import {useLiveDocument} from '@api/useLive';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';

jest.mock('@api/firestore-connection');
jest.useFakeTimers();

const SNAPSHOT_DELAY_MS = 10;

function wrapper({children}) {
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

const awaitSnapshot = () =>
  act(() => jest.advanceTimersByTimeAsync(SNAPSHOT_DELAY_MS));

afterEach(async () => {
  await screen.unmountAsync();
  queryClient.clear();
});

it("another listener's snapshot of unchanged settings causes no render", async () => {
  const useCountedSettings = jest.fn(useBusinessSettings);
  const firstHook = renderHook(useCountedSettings, {wrapper});
  await awaitSnapshot();
  expect(firstHook.result.current.data).toBeDefined();
  useCountedSettings.mockClear();

  renderHook(useBusinessSettings, {wrapper});
  await awaitSnapshot();

  expect(useCountedSettings).not.toHaveBeenCalled();
  firstHook.unmount();
});

it('a component that reads dataUpdatedAt follows a snapshot of unchanged data', async () => {
  const {result} = renderHook(
    () => {
      const {dataUpdatedAt, refetch} = useLiveDocument({
        path: 'wallets/retailer',
      });
      return {dataUpdatedAt, refetch};
    },
    {wrapper},
  );
  await awaitSnapshot();
  const firstUpdatedAt = result.current.dataUpdatedAt;

  act(() => result.current.refetch());
  await awaitSnapshot();

  expect(result.current.dataUpdatedAt).toBeGreaterThan(firstUpdatedAt);
});
