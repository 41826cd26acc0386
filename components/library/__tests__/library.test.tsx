import { act, fireEvent, screen } from 'expo-router/testing-library';

import { writeSampleLibrary } from '@/dev/samples/writeSampleLibrary';
import { advanceTime, createTestServices, pressControl, renderApp } from '@/dev/testing/renderApp';
import type { Article } from '@/lib/records/article';
import { getBodyPath } from '@/lib/storage/articleBodyFiles';

/**
 * Opens a library of five articles. Index 0 is a favorite; 0, 1 and 2 are in Long reads, Maps and
 * To discuss; 0 and 2 are in progress; 4 is finished.
 */
async function openLibrary() {
  const services = createTestServices();
  const articles = await writeSampleLibrary(services, 5);
  await renderApp(services);
  await pressControl('Library', 'tab');
  return { articles, services };
}

const getRow = ({ title }: Article) =>
  screen.getAllByRole('button', { name: title }).find(({ props }) => props.accessibilityActions)!;

const getPill = (name: string) => screen.getByRole('tab', { name });

function expectListedArticles(articles: Article[]) {
  const menuButtons = screen.queryAllByRole('button', { name: /^Options for / });
  expect(menuButtons.map(({ props }) => props.accessibilityLabel).sort()).toEqual(
    articles.map(({ title }) => `Options for ${title}`).sort()
  );
}

async function typeText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await advanceTime(0);
}

describe('scopes and filters', () => {
  it.each([
    ['Favorites 1', [0]],
    ['Unfiled 2', [3, 4]],
    ['Maps 1', [1]],
  ])('lists the articles of the pill %j', async (pillName, expectedIndexes) => {
    const { articles } = await openLibrary();

    await pressControl(pillName, 'tab');

    expectListedArticles(expectedIndexes.map((index) => articles[index]));
  });

  it('filters by reading status', async () => {
    const { articles } = await openLibrary();

    await pressControl('Filter');
    await pressControl('In progress', 'radio');

    expectListedArticles([articles[0], articles[2]]);
  });

  it('searches within the chosen folder until asked to search everything', async () => {
    const { articles } = await openLibrary();
    await pressControl('Maps 1', 'tab');

    await typeText('Search articles', articles[0].byline!);
    expect(screen.getByText('No articles match.')).toBeOnTheScreen();
    await pressControl('Search all articles');

    expect(screen.getByText(new RegExp(`^${articles[0].byline} · `))).toBeOnTheScreen();
  });
});

describe('article actions', () => {
  it('offers the swipe actions to a screen reader', async () => {
    const { articles } = await openLibrary();

    fireEvent(getRow(articles[1]), 'accessibilityAction', {
      nativeEvent: { actionName: 'favorite' },
    });
    await advanceTime(0);

    expect(getRow(articles[1]).props.accessibilityActions).toMatchObject([
      { label: 'Unfavorite' },
      { label: 'Move' },
      { label: 'Delete' },
    ]);
  });

  it('creates a folder while moving an article from its long-press menu', async () => {
    const { articles } = await openLibrary();

    fireEvent(getRow(articles[3]), 'longPress');
    await pressControl('Move');
    await pressControl('New Folder');
    await typeText('Folder name', 'Essays');
    await pressControl('Create and move');

    expect(getPill('Essays 1')).toBeOnTheScreen();
  });

  it('deletes the selected articles and leaves selection mode', async () => {
    const { articles } = await openLibrary();
    await pressControl('Select articles');
    await pressControl('Select all');
    await pressControl(articles[2].title, 'checkbox');

    await pressControl('Delete');

    expectListedArticles([articles[2]]);
  });

  it('spares selected articles that are no longer listed', async () => {
    await openLibrary();
    await pressControl('Select articles');
    await pressControl('Select all');
    await pressControl('Maps 1', 'tab');

    await pressControl('Delete');

    expect(getPill('All 4')).toBeOnTheScreen();
  });

  it('offers to convert an article with a corrupt body again', async () => {
    const { articles, services } = await openLibrary();
    await services.documentFiles.writeFile(getBodyPath(articles[0]), '{');

    fireEvent.press(getRow(articles[0]));
    await advanceTime(0);

    expect(screen.getByRole('button', { name: /convert again/i })).toBeOnTheScreen();
  });
});

describe('folder editor', () => {
  async function submitRename(name: string) {
    await openLibrary();
    await pressControl('Folders');
    await pressControl('Options for folder Maps');
    await pressControl('Rename');
    await typeText('Folder name', name);
    await pressControl('Save');
  }

  it('renames a folder', async () => {
    await submitRename('Charts');

    expect(getPill('Charts 1')).toBeOnTheScreen();
  });

  it('explains an invalid name at the field and keeps the text', async () => {
    await submitRename('long READS');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You already have a folder with this name.'
    );
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('long READS');
  });
});
