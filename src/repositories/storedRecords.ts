import type { KeyValueStore } from '../services/KeyValueStore';

const FORMAT_VERSION = 1;

interface StoredRecord<Value> {
  formatVersion: number;
  value: Value;
}

/** Returns null for a missing record, and for one in another format. */
export function parseRecord<Value>(text: string | null): Value | null {
  const record: StoredRecord<Value> | null = JSON.parse(text ?? 'null');
  return record?.formatVersion === FORMAT_VERSION ? record.value : null;
}

export async function readRecord<Value>(
  store: KeyValueStore,
  key: string,
): Promise<Value | null> {
  return parseRecord<Value>(await store.getItem(key));
}

export function writeRecord<Value>(
  store: KeyValueStore,
  key: string,
  value: Value,
): Promise<void> {
  const record: StoredRecord<Value> = { formatVersion: FORMAT_VERSION, value };
  return store.setItem(key, JSON.stringify(record));
}

export async function listKeys(
  store: KeyValueStore,
  prefix: string,
): Promise<string[]> {
  return (await store.getAllKeys()).filter(key => key.startsWith(prefix));
}
