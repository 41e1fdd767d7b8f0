/** What the operators' page says about a route, in Japanese. */
export type RouteGuide = {
  title: string;
  help?: string;
  /** Request bodies by name. A value that the operator must supply is an empty string. */
  examples?: Record<string, object>;
};

/** Keyed by method and path pattern, such as `GET /v1/shops/:id`. */
export type RouteGuides = Record<string, RouteGuide>;

export function createGuide(title: string, help?: string, example?: object): RouteGuide {
  return { title, help, examples: example && { 見本: example } };
}

type RecordGuide = { help: string; newRecord: object; changes: object };

/** The guides of the five routes that every kind of record has. */
export function createRecordGuides(path: string, noun: string, guide: RecordGuide): RouteGuides {
  const changeHelp = `変える項目だけを書きます。${guide.help}`;
  return {
    [`GET ${path}`]: createGuide(`${noun}の一覧を見る`),
    [`POST ${path}`]: createGuide(`${noun}を登録する`, guide.help, guide.newRecord),
    [`GET ${path}/:id`]: createGuide(`${noun}を 1 件見る`),
    [`PATCH ${path}/:id`]: createGuide(`${noun}を変更する`, changeHelp, guide.changes),
    [`POST ${path}/:id/deactivate`]: createGuide(`${noun}を停止する`),
  };
}
