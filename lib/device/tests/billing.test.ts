import { expect, test } from '@jest/globals';

import { billing } from '../billing';

test('with no store SDK, nothing is offered, bought or restored', async () => {
  const unavailable = { status: 'unavailable' };

  expect(await billing.getProducts()).toEqual(unavailable);
  expect(await billing.purchase('askling.family.monthly')).toEqual(unavailable);
  expect(await billing.restore()).toEqual(unavailable);
});
