import { buildItem } from '@testing/builders';

import { getItemIcon } from './itemIcons';

it('prefers the icon that the owner chose', () => {
  expect(getItemIcon(buildItem({ name: 'Latte', iconName: 'pizza' }), 'food')).toBe('pizza');
});

it('takes an icon from an Arabic name in any spelling', () => {
  expect(getItemIcon(buildItem({ name: 'قهوة عربية' }), 'food')).toBe('coffee-outline');
});

it('falls back to the default for an icon name that this version does not know', () => {
  expect(getItemIcon(buildItem({ name: 'Special', iconName: 'from-a-later-version' }), 'home')).toBe(
    'tag-outline',
  );
});
