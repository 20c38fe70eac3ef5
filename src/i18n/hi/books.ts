import type {books as english} from '../en/books';

export const books: typeof english = {};
