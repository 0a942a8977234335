/** The text of a search field, and the term that it settles on when typing pauses. */

import { useEffect, useState } from 'react';
import { searchTerm } from '../domain/searchTerm';

const TYPING_PAUSE = 200;

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  term: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [term, setTerm] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setTerm(searchTerm(text)), text === '' ? 0 : TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, term };
}
