import * as z from 'zod';

import { requireRecord } from '../admin/records';
import { Refusal } from '../core/refusal';
import type { ContentRecord } from '../database/contentRecord';
import type { ImportWarning } from './importWarnings';
import { getAddressKey, getNameKey, getPositionKey } from './matchKeys';
import type { ImportRow, LocatedFields } from './parseRow';

export type LocatedRecord = ContentRecord & LocatedFields;

/** `previous` is undefined when the row is a new record. */
export type MatchedRow<Data> = ImportRow & { previous: Data | undefined };

const recordIdSchema = z.uuid();

function createLookup<Item extends LocatedFields>(
  items: Item[],
  getKey: (fields: LocatedFields) => string,
): (fields: LocatedFields) => Item[] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return (fields) => groups.get(getKey(fields)) ?? [];
}

/**
 * Returns the function that pairs each of `rows`, in order, with the record that it describes.
 * That function throws a refusal for a row that is ambiguous or repeats an earlier one.
 */
export function createRowMatcher<Data extends LocatedRecord>(
  records: Data[],
  rows: ImportRow[],
): (row: ImportRow) => MatchedRow<Data> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const findByName = createLookup(records, getNameKey);
  const findByAddress = createLookup(records, getAddressKey);
  const findByPosition = createLookup(records, getPositionKey);
  const findRowsByName = createLookup(
    rows.map((row) => row.fields),
    getNameKey,
  );
  const firstLines = new Map<string, number>();

  /** Where either side has no address, the position distinguishes records with the same name. */
  function findCandidates(fields: LocatedFields): Data[] {
    const atAddress = findByAddress(fields);
    const atPosition = findByPosition(fields);
    if (fields.address) {
      return atAddress.length > 0 ? atAddress : atPosition.filter((record) => !record.address);
    }
    const isNameUnique = atAddress.length === 1 && findRowsByName(fields).length === 1;
    return atPosition.length === 0 && isNameUnique ? atAddress : atPosition;
  }

  function findRecord({ id, fields }: ImportRow): Data | undefined {
    const recordId = recordIdSchema.safeParse(id).data?.toLowerCase();
    if (recordId) return requireRecord(recordsById.get(recordId), 'id', recordId);

    const candidates = findCandidates(fields);
    if (candidates.length <= 1) return candidates[0];
    const { name } = fields;
    throw new Refusal('row_ambiguous', `matchCount=${candidates.length}`, { name });
  }

  function assertNotRepeated({ line, fields }: ImportRow, previous: Data | undefined): void {
    const key = previous?.id ?? (fields.address ? getAddressKey(fields) : getPositionKey(fields));
    const firstLine = firstLines.get(key);
    if (firstLine !== undefined) {
      const values = { name: fields.name, firstLine };
      throw new Refusal('row_repeated', `line=${line} repeats firstLine=${firstLine}`, values);
    }
    firstLines.set(key, line);
  }

  function getWarnings({ id, fields }: ImportRow, previous: Data | undefined): ImportWarning[] {
    const warnings: ImportWarning[] = [];
    // Open-data lists have an ID column with their publisher's own numbering.
    if (id && id.toLowerCase() !== previous?.id) warnings.push({ reason: 'id_ignored' });
    if (previous?.active === false)
      warnings.push({ reason: 'record_inactive', value: fields.name });
    if (!previous && findByName(fields).length > 0) {
      warnings.push({ reason: 'name_exists', value: fields.name });
    }
    return warnings;
  }

  return (row) => {
    const previous = findRecord(row);
    assertNotRepeated(row, previous);
    return { ...row, previous, warnings: [...row.warnings, ...getWarnings(row, previous)] };
  };
}
