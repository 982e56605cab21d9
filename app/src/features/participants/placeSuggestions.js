import { searchable } from '../../../../protocol/text.js';

export const PLACE_FIELDS = ['village', 'district', 'province'];
const MOST = 3;

/**
 * Places that match what is typed in `field`, in the order given. Each holds that field and the
 * wider ones, so that a village brings its district and province.
 */
export function suggestPlaces(places, field, texts) {
  const fields = PLACE_FIELDS.slice(PLACE_FIELDS.indexOf(field));
  const nameOf = place => fields.map(name => place[name] ?? '').join('\t');
  const typedName = nameOf(texts);
  const wanted = searchable(texts[field] ?? '');

  const found = new Map();
  for (const place of places) {
    if (!place[field].toLowerCase().includes(wanted)) continue;
    const name = nameOf(place);
    if (name === typedName) return [];
    if (found.size < MOST) found.set(name, place);
  }
  return [...found.values()].map(place =>
    Object.fromEntries(fields.map(name => [name, place[name]])),
  );
}
