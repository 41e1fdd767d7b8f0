import { Router } from 'express';

import type { Dependencies } from '../core/dependencies';
import type { AdminRoute } from './adminRoute';

export function createDocumentationRouter(_routes: AdminRoute[], _deps: Dependencies): Router {
  return Router();
}
