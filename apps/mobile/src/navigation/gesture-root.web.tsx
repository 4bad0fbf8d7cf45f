// No gesture in the browser needs the handler library, which with Reanimated would be a quarter of the download.
export { Fragment as GestureRoot } from 'react';
