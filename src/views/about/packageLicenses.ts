import { at } from 'es-toolkit/array/at';

import licenses from './licenses.json';

export type PackageLicense = (typeof licenses.packages)[number];

/** Returns the packages whose name or license contains every word of `query`. */
export function searchPackages(query: string): PackageLicense[] {
  const words = query.toLowerCase().split(/\s+/);
  return licenses.packages.filter(({ name, license }) => {
    const text = `${name} ${license}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}

export function getLicenseText({ paragraphIndexes }: PackageLicense): string {
  return at(licenses.paragraphs, paragraphIndexes).join('\n\n');
}
