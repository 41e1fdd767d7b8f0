import { phoneNumberSchema } from '@contract/sms';
import { emailSchema } from '@contract/textInput';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { createPageSchema, pageQuerySchema, readPage } from '../admin/paging';
import { firestore } from '../database/firestore';
import { readQuery } from '../database/readDocuments';
import { ledgerRows, ledgerRowSchema } from '../ledger/rows';
import { getMemberId } from '../sessions/memberNumbers';
import { users } from '../sessions/users';
import { parseMobileNumber } from '../sms/phoneNumbers';
import {
  memberParamsSchema,
  memberRecordSchema,
  readMemberRecord,
  readUser,
} from './memberRecords';

const MAX_SEARCH_RESULTS = 20;

const searchSchema = z
  .strictObject({ email: emailSchema, phoneNumber: phoneNumberSchema })
  .partial()
  .refine((search) => Object.keys(search).length === 1, {
    params: {
      ja: 'email と phoneNumber のどちらか一方を指定してください',
      en: 'give either email or phoneNumber',
    },
  });

export const memberLookupRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'post',
    path: '/v1/members/search',
    tag: 'Members',
    summary: 'Find members by e-mail address or two-step phone number',
    description: 'A POST, because a query string would put the address or number in request logs.',
    roles: ['town'],
    body: searchSchema,
    response: z.object({ records: z.array(memberRecordSchema) }),
    async handle({ body: { email, phoneNumber } }) {
      const query = phoneNumber
        ? users.where('phoneE164', '==', parseMobileNumber(phoneNumber).number)
        : users.where('email', '==', email);
      const matches = await readQuery(query.limit(MAX_SEARCH_RESULTS));
      return { records: await Promise.all(matches.map(readMemberRecord)) };
    },
  }),
  defineAdminRoute({
    method: 'get',
    path: '/v1/members/:memberNumber',
    tag: 'Members',
    summary: 'Get a member',
    roles: ['town'],
    params: memberParamsSchema,
    response: memberRecordSchema,
    handle: async ({ params }) => readMemberRecord(await readUser(firestore, params.memberNumber)),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/v1/members/:memberNumber/history',
    tag: 'Members',
    summary: "List a member's point and key rows, newest first",
    roles: ['town'],
    params: memberParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(ledgerRowSchema),
    async handle({ params, query }) {
      const memberRows = ledgerRows.where('memberId', '==', await getMemberId(params.memberNumber));
      return readPage(ledgerRows, memberRows.orderBy('sequence', 'desc'), query);
    },
  }),
];
