// The controls beside the phone. A narrow window shows the app alone.
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { TEST_LOGINS } from '../../demo/logins';
import { chooseLocation, chosenLocation, LOCATIONS } from '../location-choice';
import { TestCards } from './TestCards';
import { TextInbox } from './TextInbox';
import { WorldControls } from './WorldControls';

const WIDE = 860;

export function DevPanel() {
  if (useWindowDimensions().width < WIDE) return null;
  return createPortal(
    <aside className="dev-panel">
      <h1>Dev panel</h1>
      <section>
        <h2>Test logins</h2>
        <ul>
          {TEST_LOGINS.map(({ phone, note }) => (
            <li key={phone}>
              <b>{phone}</b> <small>{note}</small>
            </li>
          ))}
        </ul>
      </section>
      <section>
        <h2>Location</h2>
        <select
          aria-label="Location"
          value={chosenLocation}
          onChange={({ target }) => chooseLocation(target.value)}
        >
          {Object.entries(LOCATIONS).map(([choice, name]) => (
            <option key={choice} value={choice}>
              {name}
            </option>
          ))}
        </select>
      </section>
      <WorldControls />
      <TextInbox />
      <TestCards />
    </aside>,
    document.body
  );
}
