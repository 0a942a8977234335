/** The text of a search field, and the term that it settles on when typing pauses. */

import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { searchTerm } from '../domain/searchTerm';

const TYPING_PAUSE = 200;

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  term: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [settled] = useDebounce(text, text === '' ? 0 : TYPING_PAUSE);
  return { text, setText, term: searchTerm(settled) };
}
