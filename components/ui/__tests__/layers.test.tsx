import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import {
  convertStory,
  emitReaderEvent,
  getReaderCommands,
  getReaderHtml,
} from '@/dev/testing/appActions';
import { saveTestArticle, STORY_TITLE } from '@/dev/testing/fixtures';
import { pressAndroidBack, pressCommandKey, pressKey } from '@/dev/testing/keyboardActions';
import { pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';

const isAndroid = Platform.OS === 'android';
const dismissTopLayer = isAndroid ? pressAndroidBack : () => pressKey('Escape');

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
});

describe(isAndroid ? 'the back button' : 'Escape', () => {
  describe('with a search in the Library', () => {
    beforeEach(async () => {
      await act(() => saveTestArticle(app.stores));
      await pressControl('Library', 'tab');
      await act(async () => fireEvent.changeText(screen.getByLabelText('Search articles'), 'tide'));
    });

    it('clears the search', async () => {
      await dismissTopLayer();

      expect(screen.getByLabelText('Search articles')).toHaveDisplayValue('');
    });

    it('first ends a selection among the results', async () => {
      await pressControl(/^Select/);

      await dismissTopLayer();

      expect(screen.queryByRole('checkbox')).toBeNull();
      expect(screen.getByLabelText('Search articles')).toHaveDisplayValue('tide');
    });
  });

  describe('with Find open in the Reader', () => {
    beforeEach(async () => {
      await convertStory(app);
      await pressCommandKey('KeyF');
    });

    it('closes only Find', async () => {
      await dismissTopLayer();

      expect(screen.getByRole('button', { name: 'Reader settings' })).toBeOnTheScreen();
    });

    it('first closes a footnote', async () => {
      await emitReaderEvent(app, { type: 'footnoteVisibility', isVisible: true });

      await dismissTopLayer();

      expect(getReaderCommands(app).at(-1)).toEqual({ type: 'closeFootnote' });
      expect(screen.getByLabelText('Find in Article')).toBeOnTheScreen();
    });
  });
});

describe('after following a link in the Reader', () => {
  beforeEach(async () => {
    await convertStory(app);
    await emitReaderEvent(app, { type: 'linkPress', url: 'https://example.org/other' });
  });

  it("returns to the article on a pop, which iOS's edge swipe dispatches", async () => {
    await act(async () => router.dismiss());

    expect(getReaderHtml(app)).toContain(STORY_TITLE);
  });

  it('can still leave for the Browser', async () => {
    await act(async () => router.dismissTo('/browser'));

    expect(screen.getByRole('button', { name: 'Convert' })).toBeOnTheScreen();
  });
});
