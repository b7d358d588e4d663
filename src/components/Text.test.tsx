import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

it('gives no fixed line height to text that shrinks to fit', () => {
  render(<Text adjustsFontSizeToFit>₹118</Text>);

  expect(StyleSheet.flatten(screen.getByText('₹118').props.style).lineHeight).toBeUndefined();
});
