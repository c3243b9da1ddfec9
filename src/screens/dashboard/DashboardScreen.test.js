import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildRefusal, FakeServer} from '../../../dev/FakeServer';
import {buildAnalytics} from '../../../dev/testing/analyticsFactories';
import {listObserverRenders} from '../../../dev/testing/listObserverRenders';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

function createServer() {
  const server = new FakeServer();
  server.routes['GET /analytics'] = ({params}) =>
    buildAnalytics({...params, revenues: [1000, 5200, 1800]});
  return server;
}

test('a screen reader steps through the values of the chart', async () => {
  await renderSignedInApp(createServer());
  const chart = await screen.findByRole('slider', {name: 'Revenue by hour'});
  expect(chart).toHaveAccessibilityValue({text: '1–2 am · 1 order, RM52.00'});

  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(chart).toHaveAccessibilityValue({text: '2–3 am · 1 order, RM18.00'});
});

test('selecting another bar gives the selection haptic', async () => {
  const {phone} = await renderSignedInApp(createServer());

  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(phone.services.calls.haptics).toEqual(['selection']);
});

test('a refetch of the same figures does not render the cards again', async () => {
  const server = createServer();
  const {user} = await renderSignedInApp(server);
  await screen.findByText('Average order value');
  await user.press(screen.getByRole('tab', {name: 'Menu'}));
  server.requests = [];

  const names = await listObserverRenders(async () => {
    await user.press(screen.getByRole('tab', {name: 'Dashboard'}));
    await waitFor(() =>
      expect(server.listRequests('GET /analytics')).toHaveLength(1),
    );
  });

  expect(names).not.toContain('DashboardFigures');
});

test('Retry loads the figures after a server error', async () => {
  const server = createServer();
  server.failRequests('GET /analytics', {
    response: buildRefusal(500, 'server_error'),
    count: Infinity,
  });
  const {user} = await renderSignedInApp(server);
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  server.faults = [];

  await user.press(retryButton);

  expect(await screen.findByText('Average order value')).toBeOnTheScreen();
});
