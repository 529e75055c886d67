import { renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '../../app-providers';
import { phonePorts } from './phone-ports';

test('the app starts on the sign-in screen with the real adapters', async () => {
  renderRouter('mobile/app', {
    wrapper: ({ children }) => (
      <AppProviders apiUrl="https://api.hearthcut.example" ports={phonePorts}>
        {children}
      </AppProviders>
    ),
  });

  expect(await screen.findByRole('button', { name: 'Text me a code' })).toBeOnTheScreen();
});
