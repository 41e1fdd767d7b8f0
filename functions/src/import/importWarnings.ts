import type { Locale } from '@contract/primitives';
import { fillPlaceholders } from '@contract/refusals';

const WARNING_TEXTS = {
  name_exists: {
    ja: '「%{value}」は同じ名称ですでに登録されています。移転や住所の訂正なら、id の列で指定してください。',
    en: 'A record named "%{value}" already exists. If this row is the same one, give its id in an id column.',
  },
  record_inactive: {
    ja: '「%{value}」は停止中です。取り込んでも停止中のままです。',
    en: '"%{value}" is deactivated, and the import leaves it so.',
  },
  genre_unknown: {
    ja: '業種「%{value}」は判別できません。新しいお店は「その他」になります。',
    en: 'The genre "%{value}" is not recognised. A new shop gets the genre "other".',
  },
  id_ignored: {
    ja: 'id の列の値はこのシステムの ID ではないため、名称と住所で照合しました。',
    en: 'The id column does not hold ids of this system, so rows were matched by name and address.',
  },
};

/** Something that the clerk should check, but that does not stop the import. */
export type ImportWarning = { reason: keyof typeof WARNING_TEXTS; value?: string };

export function getWarningText({ reason, value = '' }: ImportWarning, locale: Locale): string {
  return fillPlaceholders(WARNING_TEXTS[reason][locale], { value });
}
