import { expect, test } from './support/fixtures';

const getSignInButton = (page) => page.getByRole('button', { name: 'Sign in' });

test.describe('below the minimum version', () => {
  test.use({
    serverEnvironment: {
      APP_MINIMUM_VERSION: '99.0.0',
      ANDROID_STORE_URL: 'https://store.example/rumbu',
    },
  });

  test('the update screen replaces the app', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Update' })).toBeVisible();
    await expect(getSignInButton(page)).toBeHidden();
  });

  test('a failed check blocks nobody', async ({ page, stack }) => {
    stack.network.isAirplaneMode = true;
    await page.goto('/');
    await page.getByText('You are offline').waitFor();
    await expect(getSignInButton(page)).toBeVisible();
  });
});

test.describe('below the latest version', () => {
  test.use({ serverEnvironment: { APP_LATEST_VERSION: '99.0.0' } });

  test('the update banner can be dismissed', async ({ page }) => {
    await page.goto('/');
    const banner = page.getByRole('status').filter({ hasText: 'A new version is available' });
    await banner.getByRole('button', { name: 'Dismiss' }).click();
    await expect(banner).toBeHidden();
    await expect(getSignInButton(page)).toBeVisible();
  });
});
