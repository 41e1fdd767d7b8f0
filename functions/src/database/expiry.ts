import { Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';

/**
 * A TTL policy needs a Timestamp, not an ISO string. Deletion can lag by a day or more, so a reader
 * must not take an existing document to be unexpired.
 */
export const expirySchema = z.custom<Timestamp>((value) => value instanceof Timestamp);
