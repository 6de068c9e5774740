import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** Jest has no layout engine, so this dispatches a layout event of the given size to every view with `onLayout`. */
export async function dispatchLayout({ width, height }) {
  const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width, height } } };
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
}
