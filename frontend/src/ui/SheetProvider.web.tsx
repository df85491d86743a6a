// On the web a sheet is a dialog, which has its own portal.
export { Fragment as SheetProvider } from 'react';
