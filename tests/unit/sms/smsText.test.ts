import { smsPurposeSchema } from '@contract/sms';
import { formatSmsText } from '@functions/sms/smsText';

describe.each(smsPurposeSchema.options)('the %s message', (purpose) => {
  it.each([
    ['ja', 70],
    ['en', 160],
  ])('fits one segment in %s', (locale, segmentLength) => {
    expect(formatSmsText('012345', purpose, locale).length).toBeLessThanOrEqual(segmentLength);
  });
});
