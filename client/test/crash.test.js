import { act, screen } from '@testing-library/react-native';
import { goTo } from '../src/utils/navigate';
import { installAfresh, launchApp, press } from './support/phone';

test('a screen that throws offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await installAfresh();
  await launchApp();
  await act(async () => goTo('Recipe', { recipe: null }));
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.getByText('What to cook today')).toBeOnTheScreen();
});
