import { findVinProblem } from '../findVinProblem';

test.each(['1HGCM82633A004352', '1HGCM826X3A262500'])('accepts %s', vin => {
  expect(findVinProblem(vin)).toBeNull();
});

test.each([
  ['', 'Enter a VIN'],
  ['124379N512345', 'Too short, or from before 1981'],
  ['1HGCM82633A00435', 'This VIN is missing 1 character'],
  ['1HGCM82633A0043521', 'This VIN is too long'],
  ['1HGCM82633AOO4352', 'A VIN never has I, O or Q'],
])('blocks the search of %j with its own explanation', (vin, expectedTitle) => {
  const problem = findVinProblem(vin);

  expect(problem?.title).toBe(expectedTitle);
  expect(problem?.allowsSearch).toBeUndefined();
});

test('warns about a wrong check digit but allows the search', () => {
  expect(findVinProblem('1HGCM82643A004352')).toMatchObject({
    title: 'This VIN may be mistyped',
    allowsSearch: true,
  });
});

test.each(['IHGCM82633AOO4352', '1HGCMB2633A004352', '1HGCM82633A0043S2'])(
  'suggests the valid look-alike of %s',
  vin => {
    expect(findVinProblem(vin)?.suggestions).toContain('1HGCM82633A004352');
  },
);
