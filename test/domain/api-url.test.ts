import { parseApiUrl } from '@/src/domain/api-url';

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/', { isRelease: true })).toBe('https://api.example.com');
});

it('accepts http in a development build', () => {
  expect(parseApiUrl('http://localhost:3000', { isRelease: false })).toBe('http://localhost:3000');
});

it('rejects http in a release build', () => {
  expect(() => parseApiUrl('http://api.example.com', { isRelease: true })).toThrow('must use https');
});

it.each([undefined, '', 'api.example.com', 'https://'])('rejects %p', (value) => {
  expect(() => parseApiUrl(value, { isRelease: false })).toThrow('must be an http or https URL');
});
