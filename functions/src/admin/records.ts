import { randomUUID } from 'node:crypto';

import type { DocumentData } from 'firebase-admin/firestore';

import { Refusal } from '../core/refusal';
import { markCatalogChanged } from '../database/catalogCache';
import type { ContentRecord } from '../database/contentRecord';
import type { Collection, Writer } from '../database/firestore';
import { readDocuments, type Reader } from '../database/readDocuments';
import type { AdminContext } from './adminRoute';
import { writeAuditEntry, type AuditSubject } from './auditLog';

/** `field` is the request field that held `id`. */
export function requireRecord<Data>(record: Data | undefined, field: string, id: string): Data {
  if (record !== undefined) return record;
  throw new Refusal('record_not_found', `No record has ${field}=${id}`, { field, id });
}

/** Reads the document that a request names in `field`, or refuses with a 404. */
export async function readRecord<Data extends DocumentData>(
  reader: Reader,
  collection: Collection<Data>,
  id: string,
  field = 'id',
): Promise<Data> {
  const { record } = await readDocuments(reader, { record: collection.doc(id) });
  return requireRecord<Data>(record, field, id);
}

export function requireActiveRecord<Data extends ContentRecord>(
  record: Data | undefined,
  field: string,
  id: string,
): Data {
  const existingRecord = requireRecord(record, field, id);
  if (existingRecord.active) return existingRecord;
  throw new Refusal('record_inactive', `The record with ${field}=${id} is inactive`, { field, id });
}

export async function readActiveRecord<Data extends ContentRecord>(
  reader: Reader,
  collection: Collection<Data>,
  id: string,
  field = 'id',
): Promise<Data> {
  return requireActiveRecord(await readRecord(reader, collection, id, field), field, id);
}

export function createRecordFields(now: Date): ContentRecord {
  const createdAt = now.toISOString();
  return { id: randomUUID(), active: true, createdAt, updatedAt: createdAt };
}

/** Saves `record`, audits the write, and invalidates the members' cache of the collection. */
export function saveRecord<Data extends ContentRecord>(
  writer: Writer,
  context: AdminContext,
  collection: Collection<Data>,
  record: Data,
  audit: Omit<AuditSubject, 'targetId'>,
): void {
  writer.set(collection.doc(record.id), record);
  markCatalogChanged(writer, collection);
  writeAuditEntry(writer, context, { ...audit, targetId: record.id });
}
