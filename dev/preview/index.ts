import { registerRootComponent } from 'expo';

import PreviewPage from './panel/PreviewPage';
import { startPhone } from './phone/startPhone';

const MAX_PHONE_WIDTH = 500;

// PreviewPage loads this same bundle in a phone-sized iframe, which keeps dialogs, toasts and window
// dimensions inside the frame. A window as narrow as a phone gets the app alone.
if (window.innerWidth <= MAX_PHONE_WIDTH) void startPhone();
else registerRootComponent(PreviewPage);
