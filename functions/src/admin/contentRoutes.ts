import type { Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';

import type { ContentRecord } from '../database/contentRecord';
import { firestore, type Collection } from '../database/firestore';
import type { Role } from '../operators/operators';
import { defineAdminRoute, type AdminContext, type AdminRoute } from './adminRoute';
import { idParamsSchema } from './fieldSchemas';
import { createPageSchema, pageQuerySchema, readPage } from './paging';
import { createRecordFields, readRecord, saveRecord } from './records';

type Fields = Record<string, unknown>;

export type RecordChange<Data> = {
  context: AdminContext;
  transaction: Transaction;
  /** Undefined when the record is being created. */
  previous: Data | undefined;
  record: Data;
};

type ContentDefinition<Data extends ContentRecord> = {
  path: string;
  tag: string;
  noun: string;
  collection: Collection<Data>;
  recordSchema: z.ZodType<Data>;
  createSchema: z.ZodType<Fields>;
  /** Must have no defaults: a default would overwrite a field that the request left out. */
  updateSchema: z.ZodType<Fields>;
  /** The fields of a new record that the server chooses. */
  generateFields?: (context: AdminContext) => Fields;
  /** Runs in the transaction before the record is saved. It may refuse, read, and then write. */
  beforeSave?: (change: RecordChange<Data>) => void | Promise<void>;
};

/** Creates a record, or changes the one with `id`. */
function writeRecord<Data extends ContentRecord>(
  content: ContentDefinition<Data>,
  context: AdminContext,
  changes: Fields,
  id?: string,
): Promise<Data> {
  const { collection, recordSchema } = content;
  return firestore.runTransaction(async (transaction) => {
    const previous = id ? await readRecord(transaction, collection, id) : undefined;
    const record = recordSchema.parse({
      ...(previous ?? { ...createRecordFields(context.now), ...content.generateFields?.(context) }),
      ...changes,
      updatedAt: context.now.toISOString(),
    });
    await content.beforeSave?.({ context, transaction, previous, record });
    saveRecord(transaction, context, collection, record, { details: changes });
    return record;
  });
}

/** The town's routes to list, get, create, update and deactivate one kind of record. */
export function createContentRoutes<Data extends ContentRecord>(
  content: ContentDefinition<Data>,
): AdminRoute[] {
  const { path, tag, noun, collection, recordSchema } = content;
  const roles: Role[] = ['town'];
  const recordRoute = { tag, roles, params: idParamsSchema, response: recordSchema };
  return [
    defineAdminRoute({
      method: 'get',
      path,
      tag,
      summary: `List ${noun}s, newest first`,
      roles,
      query: pageQuerySchema,
      response: createPageSchema(recordSchema),
      handle: ({ query }) => readPage(collection, collection.orderBy('createdAt', 'desc'), query),
    }),
    defineAdminRoute({
      method: 'post',
      path,
      tag,
      summary: `Create one ${noun}`,
      roles,
      status: 201,
      body: content.createSchema,
      response: recordSchema,
      handle: (request) => writeRecord(content, request, request.body),
    }),
    defineAdminRoute({
      ...recordRoute,
      method: 'get',
      path: `${path}/:id`,
      summary: `Get one ${noun}`,
      handle: ({ params: { id } }) => readRecord(firestore, collection, id),
    }),
    defineAdminRoute({
      ...recordRoute,
      method: 'patch',
      path: `${path}/:id`,
      summary: `Change some fields of one ${noun}`,
      body: content.updateSchema,
      handle: (request) => writeRecord(content, request, request.body, request.params.id),
    }),
    defineAdminRoute({
      ...recordRoute,
      method: 'post',
      path: `${path}/:id/deactivate`,
      summary: `Deactivate one ${noun}`,
      handle: (request) => writeRecord(content, request, { active: false }, request.params.id),
    }),
  ];
}
