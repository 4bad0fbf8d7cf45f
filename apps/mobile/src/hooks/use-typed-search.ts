import { useEffect, useEffectEvent, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** The text of a search box. It becomes the search when typing pauses, and follows a search set elsewhere. */
export function useTypedSearch(
  search: string,
  onSearch: (text: string) => void,
): [string, (text: string) => void] {
  const [draft, setDraft] = useState({ text: search, search });
  if (draft.search !== search) setDraft({ text: draft.text.trim() === search ? draft.text : search, search });

  const wanted = draft.text.trim();
  const commit = useEffectEvent(onSearch);
  useEffect(() => {
    if (wanted === search) return;
    const timer = setTimeout(() => commit(wanted), wanted ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted, search]);

  return [draft.text, (text) => setDraft({ text, search })];
}
