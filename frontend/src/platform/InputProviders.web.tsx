// A browser handles gestures and the keyboard itself. Reanimated, Gesture Handler and the libraries
// built on them would be a quarter of the web bundle, so no module of the web app imports them.
export { Fragment as InputProviders } from 'react';
