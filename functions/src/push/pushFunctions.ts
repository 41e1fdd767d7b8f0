import type { GlobalOptions } from 'firebase-functions/v2/options';

import type { Dependencies } from '../core/dependencies';

export function createPushFunctions(_dependencies: Dependencies, _options: GlobalOptions): object {
  return {};
}
