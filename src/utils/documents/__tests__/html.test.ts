import { html } from '../html';

test('escapes a string in content', () => {
  expect(html`<p>${'<b>&'}</p>`.markup).toBe('<p>&lt;b&gt;&amp;</p>');
});

test('escapes a quote in an attribute', () => {
  expect(html`<p title="${'18" wheels'}"></p>`.markup).toBe('<p title="18&quot; wheels"></p>');
});

test('escapes the values of nested templates once', () => {
  const items = ['a&b', 'c'].map(text => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>a&amp;b</i><i>c</i></p>');
});

test('omits null, undefined and false but keeps 0', () => {
  expect(html`${null}${undefined}${false}${0}`.markup).toBe('0');
});
