// The privacy notice, at /privacy.
import { askServer } from '../../ask-server';
import { showPage } from '../../show-page';
import { PrivacyPage } from './PrivacyPage';
import { WORDS } from './words';

const operator = askServer<'getOperatorFacts'>('get', '/about')({});

showPage(WORDS.title, <PrivacyPage operator={operator} />);
