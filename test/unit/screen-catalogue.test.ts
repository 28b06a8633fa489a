import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { SCREENS } from '../screens/catalogue';

const sections = import.meta.glob('../../office/src/*/section.tsx', {
  eager: true,
  import: 'section',
});

function collectRoutes(client: string) {
  return new Set(SCREENS.filter((screen) => screen.client === client).map(({ route }) => route));
}

test('the catalogue lists exactly the route files of the app', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => basename(path, '.tsx'));

  expect(collectRoutes('app')).toEqual(new Set(routes));
});

test('the catalogue lists exactly the routes of the office', () => {
  const sectionPaths = Object.values(sections).flatMap(({ routes = [] }) =>
    routes.map(({ path }) => path),
  );
  // The router needs a browser to be imported, so its own paths are read from its source.
  const routerSource = readFileSync(join('office', 'src', 'shell', 'router.tsx'), 'utf8');
  const routerPaths = [...routerSource.matchAll(/path: '(.+?)'/g)].map(([, path]) => path);

  expect(collectRoutes('office')).toEqual(new Set(['/', ...routerPaths, ...sectionPaths]));
});

test('the names of screens and steps are unique', () => {
  const names = SCREENS.flatMap((screen) => [screen, ...screen.steps]).map(({ name }) => name);

  expect(new Set(names).size).toBe(names.length);
});
