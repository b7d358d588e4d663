import { html } from './markup';

it('escapes text and attribute values', () => {
  expect(String(html`<p title="${'"x"'}">${'<b> & 1'}</p>`)).toBe(
    '<p title="&quot;x&quot;">&lt;b&gt; &amp; 1</p>',
  );
});

it('nests markup without escaping it twice', () => {
  const parts = ['a&b', 'c'].map((text) => html`<b>${text}</b>`);

  expect(String(html`<p>${parts}</p>`)).toBe('<p><b>a&amp;b</b><b>c</b></p>');
});

it('omits false, null and undefined, and keeps zero', () => {
  expect(String(html`<p>${false}${null}${undefined}${0}</p>`)).toBe('<p>0</p>');
});
