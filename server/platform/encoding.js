// Serialising a wall costs more than reading it, so each shared row is serialised once for all who see it alike.

const COMMA = Buffer.from(',');

/**
 * Returns `encode(hena, row, personal)`: the JSON of `present(hena, { ...row, ...personal })`, remembered for as long
 * as the row lives. `personal` holds, as plain values, everything that depends on the viewer.
 */
export function encoderFor(present) {
  const byRow = new WeakMap();
  return (hena, row, personal) => {
    if (!byRow.has(row)) byRow.set(row, new Map());
    const variants = byRow.get(row);
    const key = Object.values(personal).join();
    // Node 20 spreads objects several times more slowly than it assigns them.
    if (!variants.has(key))
      variants.set(key, Buffer.from(JSON.stringify(present(hena, Object.assign({}, row, personal)))));
    return variants.get(key);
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
