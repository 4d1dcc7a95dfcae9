import { expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';

import { ServicesProvider, useServices } from '@/lib/services';
import { fakeServices } from '@/tests/app/fake-services';

test('screens get the services that the entry point handed in', async () => {
  const services = fakeServices();

  const { result } = await renderHook(useServices, {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });

  expect(result.current).toBe(services);
});
