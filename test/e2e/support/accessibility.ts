// What axe finds serious on a page.
import axe from 'axe-core';

export async function seriousFaults(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis)))
    await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run(
      // A tab that she left stays in the page, covered by the open one.
      { exclude: '[aria-hidden=true]:has(h1)' },
      { resultTypes: ['violations'] }
    )
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
