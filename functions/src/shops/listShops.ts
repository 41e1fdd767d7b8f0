import type { Handler } from '../core/callContext';
import { createCatalogCache } from '../database/catalogCache';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from '../sessions/memberAccess';
import { shops } from './shops';

const activeShops = createCatalogCache(shops, shops.where('active', '==', true).orderBy('name'));

export const listShops: Handler<'listShops'> = async (_input, { caller }) => {
  const { version } = await readMemberDocuments(firestore, caller, {
    version: activeShops.versionRef,
  });
  return { shops: await activeShops.getRecords(version) };
};
