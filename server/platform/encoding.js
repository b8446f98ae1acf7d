// Serialising a wall costs more than reading it, so each shared row is serialised once for all who see it alike.

const COMMA = Buffer.from(',');

function areAlike(a, b) {
  for (const name in a) if (a[name] !== b[name]) return false;
  return true;
}

/**
 * Returns `encode(hena, row, personal)`: the JSON of `present(hena, { ...row, ...personal })`, remembered for as long
 * as the row lives. `personal` holds, as plain values, everything that depends on the viewer.
 */
export function encoderFor(present) {
  const byRow = new WeakMap();
  return (hena, row, personal) => {
    const variants = byRow.get(row) ?? [];
    for (const variant of variants) if (areAlike(variant.personal, personal)) return variant.json;
    // Node 20 spreads objects several times more slowly than it assigns them.
    const json = Buffer.from(JSON.stringify(present(hena, Object.assign({}, row, personal))));
    byRow.set(row, [...variants, { personal, json }]);
    return json;
  };
}

/** The JSON of an object with these `lists` of encoded items, and these other `fields`. */
export function encodeReply(lists, fields = {}) {
  const parts = [];
  for (const [name, items] of Object.entries(lists)) {
    parts.push(Buffer.from(`${parts.length > 0 ? '],' : '{'}"${name}":[`));
    items.forEach((item, index) => (index > 0 ? parts.push(COMMA, item) : parts.push(item)));
  }
  const rest = JSON.stringify(fields).slice(1);
  parts.push(Buffer.from(rest === '}' ? ']}' : `],${rest}`));
  return Buffer.concat(parts);
}
