import { createElement } from 'react';
import { View } from 'react-native';

/** A test ends the load with `fireEvent(screen.getByTestId('pdf'), 'loadComplete' | 'error')`. */
function Pdf(props) {
  return createElement(View, { ...props, testID: 'pdf' });
}

export const pdfModule = { __esModule: true, default: Pdf };
