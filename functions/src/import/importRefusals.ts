import type { RefusalDefinitions } from '@contract/definitions';

export const importRefusals = {
  file_empty: {
    code: 'invalid-argument',
    ja: 'ファイルにデータがありません。選んだファイルを確認してください。',
    en: 'The file holds no data. Check which file was sent.',
  },
  file_too_large: {
    code: 'invalid-argument',
    ja: 'ファイルが %{limit} MB を超えています。ファイルを分けてください。',
    en: 'The file is larger than %{limit} MB. Split it.',
  },
  too_many_rows: {
    code: 'invalid-argument',
    ja: 'データが %{limit} 行を超えています。ファイルを分けてください。',
    en: 'The file has more than %{limit} rows. Split it.',
  },
  workbook_too_large: {
    code: 'invalid-argument',
    ja: 'Excel ファイルの中身が大きすぎます。必要な表だけを新しいファイルにコピーしてください。',
    en: 'The workbook is too large once opened. Copy only the table into a new workbook.',
  },
  workbook_unreadable: {
    code: 'invalid-argument',
    ja: 'Excel ファイルとして読めません。Excel で開き、.xlsx か CSV で保存し直してください。',
    en: 'The file cannot be read as a workbook. Open it and save it again as .xlsx or CSV.',
  },
  workbook_unsupported: {
    code: 'invalid-argument',
    ja: '古い形式（.xls）やパスワード付きの Excel ファイルは読めません。パスワードなしの .xlsx か CSV で保存し直してください。',
    en: 'An old .xls or password-protected workbook cannot be read. Save it as .xlsx without a password, or as CSV.',
  },
  csv_quotes_invalid: {
    code: 'invalid-argument',
    ja: '%{line} 行目の引用符（"）の対応が取れていません。',
    en: 'Line %{line} has an unmatched quotation mark (").',
  },
  header_missing: {
    code: 'invalid-argument',
    ja: '見出しの行が見つかりません。「名称」「緯度」「経度」の見出しを付けてください（Excel は先頭のシートを読みます）。',
    en: 'No header row was found. It needs the columns name, latitude and longitude (of a workbook, the first sheet is read).',
  },
  column_missing: {
    code: 'invalid-argument',
    ja: '%{line} 行目の見出しに「%{column}」の列がありません。',
    en: 'The header on line %{line} has no %{column} column.',
  },
  column_repeated: {
    code: 'invalid-argument',
    ja: '%{line} 行目の見出しに「%{column}」の列が 2 つあります。使わないほうの見出しを変えてください。',
    en: 'The header on line %{line} has two "%{column}" columns. Rename the one that is not to be used.',
  },
  import_too_large: {
    code: 'invalid-argument',
    ja: '一度に保存できる量を超えています。ファイルを半分に分けて取り込んでください。',
    en: 'The changes are too large to save at once. Import the file in two halves.',
  },
} satisfies RefusalDefinitions;
