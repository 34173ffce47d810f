// The shared trip's page, at /t/TOKEN.
import { showPage } from '../../show-page';
import { SharedTripPage } from './SharedTripPage';
import { WORDS } from './words';

showPage(WORDS.title, <SharedTripPage />);
