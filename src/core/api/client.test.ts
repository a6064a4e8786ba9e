import { FakeBackend } from '@dev/testing/FakeBackend';

import { createApiClient } from './client';

it('sends each request to the configured address with a 10 s timeout', async () => {
  const adapter = jest.fn(new FakeBackend().adapter);

  await createApiClient({ baseURL: 'https://api.example.org', adapter }).getChanges(0);

  expect(adapter.mock.lastCall[0]).toMatchObject({
    baseURL: 'https://api.example.org',
    url: '/changes',
    params: { since: 0 },
    timeout: 10_000,
  });
});
