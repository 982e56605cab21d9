import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { tour } from './support/tour.js';
import { troubleTour } from './support/troubleTour.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
after(world.close);

const LEAST_ROOM = 240;
const RAW_CODE =
  /\b[a-z]+(\.[a-z]\w+)+\b|\b[a-z]+_[a-z_]+\b|\{\{|undefined|NaN/g;

/** Runs in the page. `room` is the height of the largest part that scrolls. */
function measure() {
  const shown = [...document.querySelectorAll('#root *')].filter(
    node => node.checkVisibility() && !node.closest('[inert]'),
  );
  const texts = shown.filter(node =>
    node.matches('[dir][style*="Sarabun"]:not(input, textarea)'),
  );
  const isCut = node =>
    node.scrollWidth > node.clientWidth + 1 ||
    node.scrollHeight > node.clientHeight + 1 ||
    node.getBoundingClientRect().right > innerWidth + 1;
  // Android cuts a text at the edge of its line. A browser cuts an input at that of its font.
  const pen = document.createElement('canvas').getContext('2d');
  function losesToneMarks(node) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(node);
    if (!node.matches('input'))
      return !(parseFloat(lineHeight) >= 1.7 * parseFloat(fontSize));
    pen.font = `100px ${fontFamily}`;
    const word = pen.measureText('ผึ้ง');
    return word.actualBoundingBoxAscent > word.fontBoundingBoxAscent;
  }
  const scrolling = shown.filter(
    node => getComputedStyle(node).overflowY === 'auto',
  );
  return {
    words: texts.map(node => node.innerText).join('\n'),
    cut: texts.filter(isCut).map(node => node.innerText),
    cramped: shown
      .filter(
        node => node.matches('[style*="Sarabun"]') && losesToneMarks(node),
      )
      .map(node => node.ariaLabel ?? node.innerText),
    room: Math.max(0, ...scrolling.map(node => node.clientHeight)),
  };
}

async function checkLayout(phone, name) {
  const { words, cut, cramped, room } = await phone.page.evaluate(measure);
  assert.ok(words, name);
  assert.deepEqual(words.replace(/\S+@\S+/g, '').match(RAW_CODE), null, name);
  assert.deepEqual(cut, [], `${name} cuts text`);
  assert.deepEqual(cramped, [], `${name} has no room for tone marks`);
  // The notice of a failed save takes the form's room on purpose.
  if (name !== 'failed-save')
    assert.ok(room >= LEAST_ROOM, `${name} leaves ${room}`);
}

test('in Thai at twice the text size, no screen cuts text, shows a code or crowds out its content', async () => {
  const phone = await world.newPhone({ language: 'th', fontScale: 2 });
  await tour(world.server, phone, 91000, name => checkLayout(phone, name));
});

test('in English and the dark, every screen passes axe', async () => {
  const phone = await world.newPhone({ dark: true });
  await tour(world.server, phone, 92000, async name => {
    await checkLayout(phone, name);
    await phone.checkAccessibility();
  });
});

test('in Thai at twice the text size, the screens of faults and conflicts pass both checks', async () => {
  const phone = await world.newPhone({ language: 'th', fontScale: 2 });
  await troubleTour(world.server, phone, 93000, async name => {
    await checkLayout(phone, name);
    await phone.checkAccessibility();
  });
});
