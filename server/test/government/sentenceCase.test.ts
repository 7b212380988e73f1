import { expect, test } from 'vitest';
import { toSentenceCase } from '../../src/government/text/sentenceCase.ts';

test.each([
  ['THE ABS AND PCM CAN FAIL.  A FIRE MAY START.', 'The ABS and PCM can fail. A fire may start.'],
  ["SUBARU'S OUTBACK H6 IS AFFECTED", "Subaru's Outback H6 is affected"],
  ['IT BEGAN ON MAY 5.THE DEALER WILL CALL.', 'It began on May 5. The dealer will call.'],
  ['SEE FMVSS NO. 208 AT WWW.EXAMPLE.GOV.', 'See FMVSS No. 208 at www.example.gov.'],
  ['THE HOSE CAN LEAK. Call the ACME line.', 'The hose can leak. Call the ACME line.'],
  ['THE DRIVER\x92S \x93PARK\x94 LAMP', "The driver's “park” lamp"],
  ['AN IDLE CONTROL UNIT (ICU) CAN FAIL (COLD).', 'An idle control unit (ICU) can fail (cold).'],
  ['IT COVERS 90 MY 2005 CARS.', 'It covers 90 model year 2005 cars.'],
])('converts %j', (text, expected) => {
  expect(toSentenceCase(text, ['SUBARU OUTBACK'])).toBe(expected);
});
