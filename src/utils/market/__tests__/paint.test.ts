import { STUB_PAINT } from '../../../../dev/stubApi/paint';
import { resolvePaintCode } from '../paint';

test.each(['NH-731P', 'nh731p', ' nh 731p '])('finds the color of %j', text => {
  expect(resolvePaintCode(text, STUB_PAINT)).toEqual(STUB_PAINT.palette[0]);
});

test('keeps an unknown code without a color', () => {
  expect(resolvePaintCode('zz9', STUB_PAINT)).toEqual({ code: 'ZZ9', name: null, hex: null });
});

test('adds an unknown code to a listed color that has no code', () => {
  expect(resolvePaintCode('ZZ9', { ...STUB_PAINT, paintCode: null })).toMatchObject({
    code: 'ZZ9',
    name: 'Still Night Pearl',
  });
});

test('returns null for text with no letter or digit', () => {
  expect(resolvePaintCode(' - ', STUB_PAINT)).toBeNull();
});
