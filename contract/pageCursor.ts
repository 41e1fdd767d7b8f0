import * as z from 'zod';

import { idSchema, instantSchema } from './primitives';

/** The last record of a newest-first page. Records added between two pages shift nothing. */
export const pageCursorSchema = z.object({ instant: instantSchema, id: idSchema });
export type PageCursor = z.infer<typeof pageCursorSchema>;
