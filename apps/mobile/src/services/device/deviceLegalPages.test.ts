import { createDeviceLegalPages } from './deviceLegalPages';

test.each([undefined, '', ' '])('leaves out a page whose address is %p', (termsUrl) => {
  const { pages } = createDeviceLegalPages(termsUrl, 'https://example.com/privacy');

  expect(pages).toEqual([{ title: 'Privacy Policy', url: 'https://example.com/privacy' }]);
});
