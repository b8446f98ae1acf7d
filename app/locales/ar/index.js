import account from './account.json';
import chat from './chat.json';
import common from './common.json';
import demo from './demo.json';
import here from './here.json';
import inbox from './inbox.json';
import legal from './legal.json';
import match from './match.json';
import people from './people.json';
import safety from './safety.json';
import settings from './settings.json';
import wall from './wall.json';

export default { account, chat, common, demo, here, inbox, legal, match, people, safety, settings, wall };
