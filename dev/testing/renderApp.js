import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../src/App';
import {startSignedInPhone} from './createTestPhone';
import './idleCallbacks';

/** Renders the whole app on `phone`, from what its storage holds. Returns a `userEvent` instance. */
export async function renderApp(phone) {
  await phone.stop();
  render(<App services={phone.services} />);
  await screen.findAllByRole('heading');
  return userEvent.setup();
}

/** Renders the app signed in to `server`, and opens the tab labelled `tabName`. */
export async function renderSignedInApp(server, tabName) {
  const phone = await startSignedInPhone(server);
  const user = await renderApp(phone);
  if (tabName) {
    await user.press(screen.getByRole('tab', {name: tabName}));
  }
  return {phone, user};
}
