import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  convertStory,
  emitReaderEvent,
  getLiveWebView,
  getReaderCommands,
  getReaderWebView,
} from '@/dev/testing/appActions';
import { simulateFullDisk } from '@/dev/testing/fileSystemFaults';
import { saveTestArticle, STORY_TITLE, STORY_URL } from '@/dev/testing/fixtures';
import { advanceTime, pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const ANCHOR = { passage: 'The pilots listen', prefix: '', suffix: ' before', startOffset: 0 };

let app: TestApp;

const getNotes = () => app.stores.notes.getState().records;
const typeComment = (text: string) => fireEvent.changeText(screen.getByLabelText('Comment'), text);

beforeEach(async () => {
  app = await renderApp();
});

describe('in the Reader', () => {
  async function startNote(passage = ANCHOR.passage) {
    await emitReaderEvent(app, { type: 'selection', anchor: { ...ANCHOR, passage } });
    await pressControl('Save to Notebook');
  }

  beforeEach(() => convertStory(app));

  it("leaves the system's selection menu in place", () => {
    expect(getReaderWebView(app).props.menuItems).toBeUndefined();
  });

  it('saves the passage with its comment and source', async () => {
    await startNote();
    typeComment('<b>Good</b> opening');

    await pressControl('Save');

    expect(getNotes()).toMatchObject([
      { ...ANCHOR, comment: '<b>Good</b> opening', sourceUrl: STORY_URL, sourceTitle: STORY_TITLE },
    ]);
  });

  it('explains a passage past the limit', async () => {
    await startNote('a'.repeat(5_001));

    expect(screen.getByText(/5,001 characters. Shorten it to 5,000/)).toBeOnTheScreen();
  });

  it('explains a comment past the limit instead of cutting it', async () => {
    await startNote();

    typeComment('a'.repeat(5_002));

    expect(screen.getByText(/5,002 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps a draft when the sheet is dismissed by accident', async () => {
    await startNote();
    typeComment('Half a thought');

    await pressControl('Dismiss');
    await pressControl('Keep Editing');

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('keeps a draft when saving fails', async () => {
    await startNote();
    typeComment('Half a thought');
    simulateFullDisk(app.services.documentFiles);

    await pressControl('Save');

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('with a note that was taken in a preview', () => {
  beforeEach(async () => {
    const note = {
      ...ANCHOR,
      articleId: null,
      sourceUrl: STORY_URL,
      sourceTitle: STORY_TITLE,
      comment: 'First',
    };
    await act(() => app.stores.notebook.getState().saveNote(note));
    await pressControl('Notebook', 'tab');
  });

  it('opens the URL while the article is not saved', async () => {
    await pressControl('Open Source');

    expect(getLiveWebView(app).props.source).toMatchObject({ uri: STORY_URL });
  });

  it('opens the article at the passage once it is saved', async () => {
    await act(() => saveTestArticle(app.stores));

    await pressControl('Open Source');
    await emitReaderEvent(app, { type: 'ready', headings: [] });

    const noteId = getNotes()[0].id;
    expect(getReaderCommands(app).filter(({ type }) => type.includes('Highlight'))).toEqual([
      { type: 'setHighlights', highlights: [{ noteId, anchor: ANCHOR }] },
      { type: 'scrollToHighlight', noteId },
    ]);
  });

  it('edits the comment in place', async () => {
    await pressControl('Note options');
    await pressControl('Edit');
    typeComment('Second');

    await pressControl('Save');

    expect(getNotes()).toMatchObject([{ comment: 'Second' }]);
  });

  it('copies the passage with its citation', async () => {
    await pressControl('Note options');

    await pressControl('Copy with Citation');

    expect(setStringAsync).toHaveBeenCalledWith(
      `“The pilots listen”\n— ${STORY_TITLE}, ${STORY_URL}`
    );
  });

  it('restores a deleted note on Undo', async () => {
    await pressControl('Note options');
    await pressControl('Delete');
    expect(getNotes()).toEqual([]);

    await pressControl('Undo');

    expect(getNotes()).toMatchObject([{ comment: 'First' }]);
  });

  it('says when a search matches nothing', async () => {
    fireEvent.changeText(screen.getByLabelText('Search notes'), 'hedge');
    await advanceTime(0);

    expect(screen.getByText('No notes match.')).toBeOnTheScreen();
  });
});
