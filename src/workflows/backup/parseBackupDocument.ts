import type { Site } from '@/domain/entities/site';

import { createFieldError, parseField } from './BackupError';
import type { BackupDocument, BackupEntities } from './backupFormat';
import { backupDocumentSchema } from './backupFormat';

const SITE_OWNED_LISTS = [
  'links',
  'liveReadings',
  'loadedDates',
  'scenarios',
  'alertRules',
] as const;

/** `getScope` limits the check to the items that share its result. */
function checkUniqueField<Item>(
  listName: keyof BackupEntities,
  items: Item[],
  field: keyof Item,
  getScope?: (item: Item) => string,
): void {
  const keys = new Set<string>();
  items.forEach((item, index) => {
    const key = JSON.stringify([getScope?.(item), item[field]]);
    if (keys.has(key)) {
      throw createFieldError(
        'duplicate',
        ['payload', listName, index, field],
        item[field],
      );
    }
    keys.add(key);
  });
}

function checkDuplicates(entities: BackupEntities): void {
  const { sites, links, liveReadings, loadedDates, scenarios, alertRules } =
    entities;
  checkUniqueField('sites', sites, 'id');
  checkUniqueField('links', links, 'id');
  checkUniqueField('links', links, 'siteId');
  checkUniqueField('liveReadings', liveReadings, 'siteId');
  checkUniqueField('loadedDates', loadedDates, 'siteId');
  checkUniqueField('scenarios', scenarios, 'id');
  checkUniqueField('alertRules', alertRules, 'id');
  checkUniqueField('alertRules', alertRules, 'type', rule => rule.siteId);
}

function checkSiteReferences(entities: BackupEntities): void {
  const siteIds = new Set(entities.sites.map(({ id }) => id));
  const { activeSiteId } = entities;
  if (activeSiteId !== null && !siteIds.has(activeSiteId)) {
    throw createFieldError(
      'unknown_site',
      ['payload', 'activeSiteId'],
      activeSiteId,
    );
  }
  for (const listName of SITE_OWNED_LISTS) {
    entities[listName].forEach(({ siteId }, index) => {
      if (siteIds.has(siteId)) return;
      throw createFieldError(
        'unknown_site',
        ['payload', listName, index, 'siteId'],
        siteId,
      );
    });
  }
}

function checkTariffOrder({ earlierTariffs }: Site, siteIndex: number): void {
  earlierTariffs.forEach(({ lastDate }, index) => {
    const previous = earlierTariffs[index - 1];
    if (!previous || previous.lastDate < lastDate) return;
    throw createFieldError(
      'invalid_value',
      ['payload', 'sites', siteIndex, 'earlierTariffs', index, 'lastDate'],
      lastDate,
    );
  });
}

/** Validates everything but the series records. Throws a `BackupError`. */
export function parseBackupDocument(input: unknown): BackupDocument {
  const document = parseField(backupDocumentSchema, input, []);
  checkDuplicates(document.payload);
  checkSiteReferences(document.payload);
  document.payload.sites.forEach(checkTariffOrder);
  return document;
}
