import { createDisposableStack } from './createDisposableStack';

afterEach(() => jest.restoreAllMocks());

test('disposes of the remaining objects when one fails', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const stack = createDisposableStack();
  const first = stack.addDisposable({ dispose: jest.fn() });
  stack.addDisposable({ dispose: () => Promise.reject(new Error('dispose failure')) });

  await stack.dispose();

  expect(first.dispose).toHaveBeenCalledTimes(1);
});
