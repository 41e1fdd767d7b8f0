import * as z from 'zod';

export const localeSchema = z.enum(['ja', 'en']);
export type Locale = z.infer<typeof localeSchema>;

/** Restricted so that an id can never form a path or a name that Firestore reserves. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

export const idempotencyKeySchema = z.string().min(1).max(128);

/** An instant in UTC, as `Date.prototype.toISOString` writes it. These strings sort by time. */
export const instantSchema = z.iso.datetime();

/** A calendar day in Japan time, `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const emptySchema = z.object({});
