// The app in a browser, beside the dev panel when the window is wide.
import './frame.css';
import { OhtliApp } from '@ohtli/passenger/App';
import { LOGO_SVG } from '@ohtli/theme';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { DevPanel } from './panel/DevPanel';
import { browserServices } from './services';

function BrowserApp() {
  return (
    <>
      <link
        rel="icon"
        href={`data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`}
      />
      <OhtliApp services={browserServices} />
      <DevPanel />
    </>
  );
}

// A payment's window returns here only to hand its result back and close.
if (maybeCompleteAuthSession().type !== 'success')
  registerRootComponent(BrowserApp);
