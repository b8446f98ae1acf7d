import { isAdult } from '../../rules/account.js';
import { cairoYear } from '../../rules/calendar.js';
import { SIGN_IN_LINK_LIFE } from '../../rules/limits.js';
import { slots, statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';
import { hashToken, newToken } from '../platform/secrets.js';
import { presentAccount } from './profile.js';
import { startSession } from './sessions.js';
import { findOrCreateUser, hashEmail, requireEmail, updateUser } from './users.js';

const LINK_PAGES = { app: '/sign-in', console: '/console/sign-in' };
const LETTERS = {
  en: (link) => ({
    subject: 'Your link to Hena',
    text: `Open this link to sign in to Hena:\n\n${link}\n\nIt works once, for 15 minutes. If you did not ask for it, ignore this mail.\n`,
  }),
  ar: (link) => ({
    subject: 'لينك الدخول لـ«هنا»',
    text: `ده لينك الدخول لـ«هنا»:\n\n${link}\n\nبيشتغل مرة واحدة، لمدة 15 دقيقة. لو الطلب ده مش منك، مفيش حاجة مطلوبة.\n`,
  }),
};

const insertLink = statement((q, $) =>
  q.insertInto('sign_in_links').values(slots($, 'token_hash', 'email', 'expires_at')),
);
const spendLink = statement((q, $) =>
  q
    .deleteFrom('sign_in_links')
    .where('token_hash', '=', $.tokenHash)
    .where('expires_at', '>', $.now)
    .returning('email'),
);

export async function mailLink(hena, { email: typed, destination, address, language, origin }) {
  const email = requireEmail(typed);
  await hena.spend('linksPerAddress', address);
  await hena.spend('linksPerEmail', hashEmail(hena, email));

  const token = newToken();
  await hena.db.run(insertLink, {
    token_hash: hashToken(token),
    email,
    expires_at: hena.clock.now() + SIGN_IN_LINK_LIFE,
  });
  const link = `${origin}${LINK_PAGES[destination ?? 'app']}?token=${token}`;
  await hena.mail.send({ to: email, link, ...LETTERS[language](link) });
}

export async function verifyLink(hena, token, address) {
  await hena.spend('signInsPerAddress', address);
  const now = hena.clock.now();
  return hena.db.transaction([], async (tx) => {
    const link = await tx.one(spendLink, { tokenHash: hashToken(token.trim()), now });
    if (!link) throw new Refusal('link_invalid');

    let user = await findOrCreateUser(hena, tx, link.email);
    if (user.status === 'deleted') throw new Refusal('account_deleted');
    if (user.status === 'under_age' && isAdult(user.birth_year, cairoYear(now))) {
      user = await updateUser(tx, user.id, { status: 'new', email: link.email, birth_year: null });
    }
    return { token: await startSession(tx, user.id, now), ...presentAccount(hena, user) };
  });
}
