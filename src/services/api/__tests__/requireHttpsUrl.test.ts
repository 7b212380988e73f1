import { requireHttpsUrl } from '../requireHttpsUrl';

test('returns an HTTPS URL without its trailing slash', () => {
  expect(requireHttpsUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each(['http://api.example.com', '', undefined])('throws for %j', apiUrl => {
  expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});
