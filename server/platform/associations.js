import { Refusal } from './refusal.js';
import { route } from './routing.js';

const APP_ID = 'app.hena.mobile';

/** The files by which iOS and Android learn that a sign-in link may open the app. */
export const associationRoutes = [
  route('GET /.well-known/apple-app-site-association', { access: 'open' }, ({ config }) => {
    if (!config.appleTeamId) throw new Refusal('not_found');
    return {
      applinks: { details: [{ appIDs: [`${config.appleTeamId}.${APP_ID}`], components: [{ '/': '/sign-in' }] }] },
    };
  }),

  route('GET /.well-known/assetlinks.json', { access: 'open' }, ({ config }) => {
    if (!config.androidCertificates) throw new Refusal('not_found');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: config.androidCertificates,
        },
      },
    ];
  }),
];
