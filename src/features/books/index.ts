import type {ScreenMap} from '@shared/routes';

import {BooksScreen} from './presentation/screens/BooksScreen';

export const booksScreens: ScreenMap = {AdminBooks: BooksScreen};
