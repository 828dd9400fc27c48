import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { MarkdownArticle } from '../../src/components/markdown/MarkdownArticle';
import { renderWithSession } from '../support/renderWithSession';

function renderArticle(markdown) {
  return renderWithSession(<MarkdownArticle markdown={markdown} />);
}

test('keeps the characters that the organizer typed', async () => {
  await renderArticle('A 501(c)(3) school');

  expect(screen.getByText('A 501(c)(3) school')).toBeOnTheScreen();
});

test.each([
  ['https://example.org/jobs', 'https://example.org/jobs'],
  ['www.example.org', 'http://www.example.org'],
  ['jobs@example.org', 'mailto:jobs@example.org'],
])('opens the bare link %s', async (text, url) => {
  const { services } = await renderArticle(`See ${text}.`);

  await userEvent.press(screen.getByRole('link'));

  expect(services.linking.openedUrls).toEqual([url]);
});

test('does not link the name of a degree', async () => {
  await renderArticle('Mention your M.Sc early');

  expect(screen.queryByRole('link')).toBeNull();
});

test('numbers a list inside a bullet list', async () => {
  await renderArticle('- Before\n  1. Print\n  2. Park');

  expect(screen.getByText('2.')).toBeOnTheScreen();
});

test('shows the description of an image that fails', async () => {
  await renderArticle('![Parking map](https://example.org/map.png)');

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText('Parking map')).toBeOnTheScreen();
});
