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
    ja: '見出しに「%{column}」の列がありません。',
    en: 'The header has no %{column} column.',
  },
  column_repeated: {
    code: 'invalid-argument',
    ja: '見出しに「%{column}」の列が 2 つあります。使わないほうの見出しを変えてください。',
    en: 'The header has two "%{column}" columns. Rename the one that is not to be used.',
  },
  cell_missing: {
    code: 'invalid-argument',
    ja: '「%{column}」が入っていません。',
    en: '"%{column}" is missing.',
  },
  cell_not_number: {
    code: 'invalid-argument',
    ja: '「%{column}」の「%{value}」は数値として読めません。',
    en: '"%{column}" holds "%{value}", which is not a number.',
  },
  cell_is_date: {
    code: 'invalid-argument',
    ja: '「%{column}」が日付に変換されています。セルの書式を「文字列」にして、入力し直してください。',
    en: '"%{column}" has been converted to a date. Format the cell as text and enter it again.',
  },
  cell_invalid: {
    code: 'invalid-argument',
    ja: '「%{column}」の「%{value}」は使えません（%{problem}）。',
    en: '"%{column}" cannot be "%{value}" (%{problem}).',
  },
  coordinates_swapped: {
    code: 'invalid-argument',
    ja: '緯度が %{lat}、経度が %{lng} になっています。逆ではありませんか。',
    en: 'The latitude is %{lat} and the longitude is %{lng}. They appear to be swapped.',
  },
  row_too_wide: {
    code: 'invalid-argument',
    ja: '見出しより列が多くなっています。カンマを含む値は " で囲んでください。',
    en: 'The row has more cells than the header. Put a value that contains a comma in quotes.',
  },
  row_repeated: {
    code: 'invalid-argument',
    ja: '「%{name}」は %{firstLine} 行目と重複しています。どちらかの行を削除してください。',
    en: '"%{name}" repeats line %{firstLine}. Remove one of the two rows.',
  },
  row_ambiguous: {
    code: 'invalid-argument',
    ja: '「%{name}」に当てはまる登録済みのデータが複数あります。id の列で指定してください。',
    en: '"%{name}" matches several existing records. Choose one in an id column.',
  },
  rows_invalid: {
    code: 'invalid-argument',
    ja: 'ファイルに %{errorCount} 件の誤りがあります。何も登録していません。',
    en: 'Nothing was imported. Errors in the file: %{errorCount}.',
  },
  import_too_large: {
    code: 'invalid-argument',
    ja: '一度に保存できる量を超えています。ファイルを半分に分けて取り込んでください。',
    en: 'The changes are too large to save at once. Import the file in two halves.',
  },
} satisfies RefusalDefinitions;
