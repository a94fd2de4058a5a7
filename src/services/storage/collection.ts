import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

/** A change to a schema in `schemas.ts` needs a new version and a migration in `parseRecord`. */
const FORMAT_VERSION = 1;
/** On phones, the time of one multiGet is quadratic in its key count. */
const READ_BATCH_SIZE = 250;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export type CollectionDefinition<Data> = {
  name: string;
  schema: v.GenericSchema<Data>;
  getId: (record: Data) => string | number;
};

type Collection<Data> = {
  loadRecords: () => Promise<Data[]>;
  saveRecords: (records: Data[]) => Promise<void>;
  deleteRecords: (records: Data[]) => Promise<void>;
};

/** Stores each record under its own key, so a write or a corrupt value affects only that record. */
export function openCollection<Data>(
  storage: KeyValueStorage,
  { name, schema, getId }: CollectionDefinition<Data>,
): Collection<Data> {
  const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });
  const getKey = (record: Data): string => `${name}/${getId(record)}`;

  function parseRecord(key: string, text: string | null): Data | null {
    try {
      return v.parse(schema, v.parse(envelopeSchema, JSON.parse(text ?? '')).data);
    } catch {
      console.warn(`Skipped the invalid stored record with key "${key}".`);
      return null;
    }
  }

  return {
    async loadRecords() {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(`${name}/`));
      const entries = [];
      for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
        entries.push(...(await storage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))));
      }
      return entries.map(([key, text]) => parseRecord(key, text)).filter(record => record !== null);
    },

    // AsyncStorage rejects an empty list in multiSet and multiRemove.
    async saveRecords(records) {
      if (records.length === 0) return;
      await storage.multiSet(
        records.map(data => [getKey(data), JSON.stringify({ version: FORMAT_VERSION, data })]),
      );
    },

    async deleteRecords(records) {
      if (records.length === 0) return;
      await storage.multiRemove(records.map(getKey));
    },
  };
}
