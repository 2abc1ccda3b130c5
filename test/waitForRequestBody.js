import { waitFor } from '@testing-library/react-native';

/** Resolves to the body of the first request to `route`, such as `'POST /sessions'`. */
export async function waitForRequestBody(fakeApi, route) {
  await waitFor(() => expect(fakeApi.getRequests(route)).not.toHaveLength(0));
  return fakeApi.getRequests(route)[0].body;
}
