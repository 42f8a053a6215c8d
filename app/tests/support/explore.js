import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from './app';

export async function searchExplore(query) {
  await openTab('Explore');
  fireEvent.changeText(await screen.findByLabelText('Search classes'), query);
}

export async function openClassFromExplore(title) {
  await searchExplore(title);
  await pressButton(new RegExp(`^${title},`));
}
