import { z } from 'zod';

import type { KeyValueStorage } from '@/services';

import { createPrefixedStorage } from './prefixedStorage';

const FORMAT_VERSION = 1;
const MANIFEST_KEY = 'manifest';
/** Exists while inactive keys can exist, so a normal start scans no keys. */
const REPLACEMENT_KEY = 'replacement';
const GENERATION_KEY_PATTERN = /^g\d+\//;

const manifestSchema = z.object({
  formatVersion: z.int().positive(),
  generation: z.int().positive(),
});

function getGenerationPrefix(generation: number): string {
  return `g${generation}/`;
}

/**
 * Every data key has a generation prefix, and the manifest names the active
 * generation. One write of the manifest therefore replaces all data atomically.
 */
export function createGenerations(storage: KeyValueStorage) {
  let activeGeneration = 1;

  function activateGeneration(generation: number): void {
    storage.writeValue(
      MANIFEST_KEY,
      JSON.stringify({ formatVersion: FORMAT_VERSION, generation }),
    );
    activeGeneration = generation;
  }

  /** Throws when the manifest is corrupt, or absent although data exists. */
  function loadManifest(): 'loaded' | 'empty' | 'newer_format' {
    const text = storage.readValue(MANIFEST_KEY);
    if (text === undefined) {
      if (storage.listKeys().some(key => GENERATION_KEY_PATTERN.test(key))) {
        throw new Error(`Key "${MANIFEST_KEY}" is absent, but data keys exist`);
      }
      return 'empty';
    }
    const manifest = manifestSchema.parse(JSON.parse(text));
    if (manifest.formatVersion > FORMAT_VERSION) return 'newer_format';
    activeGeneration = manifest.generation;
    return 'loaded';
  }

  /** Deletes replaced data and the partial writes of an interrupted replacement. */
  function deleteInactiveGenerations(): void {
    const activePrefix = getGenerationPrefix(activeGeneration);
    storage
      .listKeys()
      .filter(
        key =>
          GENERATION_KEY_PATTERN.test(key) && !key.startsWith(activePrefix),
      )
      .forEach(key => storage.deleteValue(key));
    storage.deleteValue(REPLACEMENT_KEY);
  }

  /** Call it before the first write to `nextStorage`. */
  function beginReplacement(): void {
    deleteInactiveGenerations();
    storage.writeValue(REPLACEMENT_KEY, 'true');
  }

  return {
    activeStorage: createPrefixedStorage(storage, () =>
      getGenerationPrefix(activeGeneration),
    ),
    nextStorage: createPrefixedStorage(storage, () =>
      getGenerationPrefix(activeGeneration + 1),
    ),
    getActiveGeneration: () => activeGeneration,
    activateFirstGeneration: () => activateGeneration(1),
    activateNextGeneration: () => activateGeneration(activeGeneration + 1),
    hasUnfinishedReplacement: () =>
      storage.readValue(REPLACEMENT_KEY) !== undefined,
    loadManifest,
    beginReplacement,
    deleteInactiveGenerations,
  };
}

export type Generations = ReturnType<typeof createGenerations>;
