import { GENDERS } from '../../rules/account.js';
import { languageOf } from '../platform/refusal.js';
import { FLAG, ID, oneOf, optional, route, TEXT } from '../platform/routing.js';
import { requestDeletion } from './erasure.js';
import { createProfile, editProfile, FIXED_FIELDS, presentAccount } from './profile.js';
import { signOut } from './sessions.js';
import { mailLink, verifyLink } from './signIn.js';
import { findUser } from './users.js';

const EDITABLE = { line: optional(TEXT), photo_id: optional(ID) };
const YEAR = { type: ['integer', 'string'] };
// Declared only so that trying to change one gets its own refusal.
const ANY_FIXED_VALUE = { type: ['integer', 'string'], readOnly: true };
const FIXED = Object.fromEntries(FIXED_FIELDS.map((field) => [field, optional(ANY_FIXED_VALUE)]));

export const accountRoutes = [
  route('GET /config', { access: 'open' }, ({ config }) => ({ demo: config.demo, contact_email: config.contactEmail })),

  route(
    'POST /auth/email',
    { access: 'open', body: { email: TEXT, destination: optional(oneOf('app', 'console')) } },
    async (hena, { body, ip, headers, protocol, host }, reply) => {
      // Only the demo runs without a public address, and so only there can a request's Host header shape a link.
      const origin = hena.config.publicUrl ?? `${protocol}://${host}`;
      await mailLink(hena, { ...body, origin, address: ip, language: languageOf(headers['accept-language']) });
      reply.code(202);
    },
  ),
  route('POST /auth/verify', { access: 'open', body: { token: TEXT } }, (hena, { body, ip }) =>
    verifyLink(hena, body.token, ip),
  ),
  route('POST /auth/sign-out', { access: 'account' }, (hena, { viewer }) => signOut(hena, viewer)),

  route('GET /me', { access: 'account' }, async (hena, { viewer }) =>
    presentAccount(hena, await findUser(hena.db, viewer.id)),
  ),
  route(
    'POST /me',
    {
      access: 'newcomer',
      body: { first_name: TEXT, birth_year: YEAR, gender: oneOf(...GENDERS), accept_terms: FLAG, ...EDITABLE },
    },
    (hena, { viewer, body }) => createProfile(hena, viewer, body),
  ),
  route('PATCH /me', { limit: 'edits', body: { ...EDITABLE, ...FIXED } }, (hena, { viewer, body }) =>
    editProfile(hena, viewer.id, body),
  ),
  route('POST /deletion', { access: 'account' }, (hena, { viewer }) => requestDeletion(hena, viewer)),
];
