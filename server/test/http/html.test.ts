import { expect, test } from 'vitest';
import { html } from '../../src/http/html.ts';

test('escapes interpolated text', () => {
  expect(html`<p>${'"<b>&'}</p>`.markup).toBe('<p>&quot;&lt;b&gt;&amp;</p>');
});

test('does not escape a nested template twice', () => {
  const items = ['<', '>'].map(text => html`<b>${text}</b>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><b>&lt;</b><b>&gt;</b></p>');
});
