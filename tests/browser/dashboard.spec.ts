import { signInParent } from '../server/support/factories.ts';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { parentSignsIn } from './support/sign-in.ts';

test('every tab’s label is whole on a narrow phone in Ukrainian', async ({ page, backend }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await parentSignsIn(page, backend, (await signInParent(backend)).email);
  await page.evaluate(() =>
    localStorage.setItem('askling.preferences', JSON.stringify({ state: { locale: 'uk' } }))
  );
  await page.reload();

  for (const name of ['Діти', 'Заняття', 'Підсумки', 'Налаштування']) {
    const tab = page.getByRole('tab', { name });
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expect(tab.getByText(name)).toBeInViewport({ ratio: 1 });
    const label = await tab.getByText(name).boundingBox();
    expect(label.width).toBeLessThan((await tab.boundingBox()).width);
    expect(label.height, 'the label takes one line').toBeLessThan(20);
    await expectAccessible(page);
  }
});
