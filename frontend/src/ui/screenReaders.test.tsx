import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { ErrorNotice } from '../components/ErrorNotice';
import { FieldError } from './Field';
import { Toggle } from './Toggle';

// The queries also accept `aria-*` props that a native view ignores, so these check the native props.

it('gives a switch a native label', () => {
  render(<Toggle label="Refund" value={false} onChange={jest.fn()} />);

  expect(screen.getByLabelText('Refund')).toHaveProp('accessibilityLabel', 'Refund');
});

it('makes a field error a native live region', () => {
  render(<FieldError message="Enter an amount." />);

  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it.each([
  ['a field error', FieldError],
  ['a failed save', ErrorNotice],
])('announces %s only on iOS', (_name, ErrorComponent) => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  render(<ErrorComponent message="Try again." />);

  expect(announce.mock.calls).toEqual(Platform.select({ ios: [['Try again.']], android: [] }));
});
