// Checks every screen with axe. `npm run screenshots` also captures each one,
// at both sizes, in both languages and both themes.
import { seriousFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { Tour } from './support/tour';

const folder = process.env.SCREENSHOTS;

const LOOKS = ['es', 'en'].flatMap((language) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    [
      { width: 390, height: 844 },
      { width: 360, height: 640 },
    ].map((viewport) => ({ language, colorScheme, viewport }))
  )
);

/** Waits for tiles, camera and fades: until two pictures in a row are the same. */
async function stillPicture(page, path) {
  let before;
  for (let tries = 0; tries < 6; tries++) {
    await page.waitForTimeout(250);
    const picture = await page.screenshot({ path, animations: 'disabled' });
    if (before?.equals(picture)) return;
    before = picture;
  }
}

for (const { language, colorScheme, viewport } of folder
  ? LOOKS
  : [LOOKS[0], LOOKS.at(-1)]) {
  const look = `${language}-${colorScheme}-${viewport.width}`;

  test.describe(look, () => {
    test.use({
      locale: language,
      timezoneId: 'America/Mexico_City',
      colorScheme,
      viewport,
    });

    for (const part of ['signingUp', 'riding', 'herAccount']) {
      test(`axe finds nothing serious: ${part}`, async ({ app, page }) => {
        test.slow();
        const tour = new Tour(app, language, async (screen) => {
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          // A dialog that is still fading in has too little contrast.
          await page.waitForFunction(() =>
            document
              .getAnimations()
              .every(
                (each) =>
                  each.effect.getTiming().iterations === Infinity ||
                  each.playState === 'finished'
              )
          );
          if (folder)
            await stillPicture(page, `${folder}/${look}/${screen}.png`);
          expect.soft(await seriousFaults(page), screen).toEqual([]);
        });
        await tour[part]();
      });
    }
  });
}
