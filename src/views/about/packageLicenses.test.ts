import { readFileSync, statSync } from 'node:fs';

import { difference } from 'es-toolkit';

import { getLicenseText, searchPackages } from './packageLicenses';

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

describe('licenses.json, which `npm run licenses` generates', () => {
  const listedNames = searchPackages('').map(({ name }) => name);

  it('lists every dependency in package.json', () => {
    const dependencyNames = Object.keys(readJson('package.json').dependencies);

    expect(difference(dependencyNames, listedNames)).toEqual([]);
  });

  it('lists no removed or development-only package', () => {
    const productionNames = Object.entries(
      readJson('package-lock.json').packages,
    )
      .filter(([, { dev }]) => !dev)
      .map(([directory]) => directory.split('node_modules/').at(-1));

    expect(difference(listedNames, productionNames)).toEqual([]);
  });

  it('is smaller than 150 kB', () => {
    expect(statSync(require.resolve('./licenses.json')).size).toBeLessThan(
      150_000,
    );
  });
});

it('matches words in the name and in the license', () => {
  expect(searchPackages('apache FUSE')).toMatchObject([{ name: 'fuse.js' }]);
});

it('includes the license of the font files', () => {
  const [inter] = searchPackages('fonts/inter');

  expect(getLicenseText(inter)).toContain('SIL OPEN FONT LICENSE');
});
