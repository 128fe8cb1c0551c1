import {useEffect, useRef} from 'react';
import {AppState} from 'react-native';

import {postFailure} from './feedback';
import {useRuntime} from './runtime';
import {saveDraft} from '../services/notes';

// Counted from the first unsaved change, so steady typing cannot put it off.
const DRAFT_DELAY_MS = 700;

/** Keeps a `useEntry` form stored as a draft, until it is sent or deleted. */
export const useNoteDraft = (note, entry) => {
  const runtime = useRuntime();
  const draft = useRef({
    isStored: Boolean(note.state),
    isClosed: false,
    saved: entry.values,
    timer: null,
  }).current;

  const keep = useRef(async () => {
    clearTimeout(draft.timer);
    draft.timer = null;
    const values = entry.latest.current;
    const hasContent =
      values.subject || values.body || values.mediaFile || values.audioFile;
    if (
      !draft.isClosed &&
      values !== draft.saved &&
      (hasContent || draft.isStored)
    ) {
      Object.assign(draft, {isStored: true, saved: values});
      await saveDraft(runtime, note.id, values).catch(failure => {
        draft.saved = null;
        postFailure('save', failure);
      });
    }
  }).current;

  useEffect(() => {
    draft.timer ??= setTimeout(keep, DRAFT_DELAY_MS);
  }, [draft, entry.values, keep]);
  useEffect(() => {
    // Timers stop in the background, where the app may be ended.
    const subscription = AppState.addEventListener('change', keep);
    return () => {
      subscription.remove();
      keep();
    };
  }, [keep]);

  return {
    keep,
    /** While `work` runs, and for good if it succeeds, no draft may be written over it. */
    closing: async work => {
      draft.isClosed = true;
      await work().catch(failure => {
        draft.isClosed = false;
        draft.timer ??= setTimeout(keep, DRAFT_DELAY_MS);
        throw failure;
      });
    },
  };
};
