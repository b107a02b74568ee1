import { applyDraftChanges, createDraft, DRAFTS_STORE, findDraftToEdit } from '../drafts';

const KEY = { id: 'draft', userId: 'mariam' };

function buildDraft(overrides) {
  return { ...createDraft(KEY), title: 'A new bell', ...overrides };
}

test('a new draft hides the name and is not queued', () => {
  expect(applyDraftChanges([], KEY, { title: 'A' })).toMatchObject([
    { title: 'A', isNameShown: false, isQueued: false },
  ]);
});

test('a draft that has been emptied is dropped', () => {
  expect(applyDraftChanges([buildDraft()], KEY, { title: ' ' })).toEqual([]);
});

test('an empty draft is kept while its picker is open', () => {
  expect(applyDraftChanges([], KEY, { isPickerOpen: true })).toHaveLength(1);
});

test('an unreadable stored draft does not lose the others', () => {
  expect(DRAFTS_STORE.schema.parse([{ id: 7 }, buildDraft()])).toEqual([buildDraft()]);
});

test('unreadable stored media does not lose the text', () => {
  expect(DRAFTS_STORE.schema.parse([buildDraft({ media: { type: 'hologram' } })])).toEqual([
    buildDraft(),
  ]);
});

test('the composer continues the newest draft that was never submitted', () => {
  const drafts = [
    buildDraft({ id: 'queued', isQueued: true }),
    buildDraft({ id: 'failed', failure: { reason: 'connection' } }),
    buildDraft({ id: 'newer' }),
    buildDraft({ id: 'older' }),
  ];

  expect(findDraftToEdit(drafts, undefined).id).toBe('newer');
});

test('a queued draft cannot be edited', () => {
  expect(findDraftToEdit([buildDraft({ isQueued: true })], KEY.id)).toBeUndefined();
});
