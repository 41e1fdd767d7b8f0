import { getStartOfLocalDate, toJapanTime } from '@contract/japanTime';
import { localDateSchema } from '@contract/primitives';
import * as z from 'zod';

const FIRST_DATE = '2000-01-01';
const LAST_DATE = '2999-12-31';

const dateSchema = localDateSchema.regex(/^2/);

export const periodSchema = z
  .object({
    from: dateSchema.default(FIRST_DATE).describe('The first day, in Japan time'),
    to: dateSchema.default(LAST_DATE).describe('The last day, in Japan time. It is included'),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    params: { ja: 'from と同じ日か、それより後にしてください', en: 'must not be before from' },
  });
export type Period = z.infer<typeof periodSchema>;

export const monthSchema = z
  .string()
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/)
  .describe('A month in Japan time, such as `2027-04`');

export function getMonthPeriod(month: string): Period {
  const from = `${month}-01`;
  return { from, to: `${month}-${toJapanTime(getStartOfLocalDate(from)).daysInMonth()}` };
}
