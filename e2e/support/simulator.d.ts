// Declares `window.simulator`.
import '@regnal/dev/app/browser-services';
