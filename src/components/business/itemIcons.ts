import type { IconName } from '@/components/ui/Icon';
import type { BusinessType, Item } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';

// Each icon with the words of a name that suggest it, in the form that `normalizeSearchText` returns.
// The first matching icon wins, so specific ones come before general ones.
const FOOD_KEYWORDS = {
  'food-croissant': 'croissant pastry كرواسون معجنات فطيره',
  'cake-variant-outline': 'cake cheesecake كيك كيكه كعكه تشيزكيك',
  cupcake: 'cupcake muffin مافن كبكيك',
  'cookie-outline': 'cookie cookies biscuit maamoul brownie كوكيز بسكويت معمول براوني',
  'ice-cream': 'gelato sundae ايسكريم بوظه',
  'candy-outline': 'sweets halwa kunafa حلوي حلويات كنافه',
  'tea-outline': 'tea karak chai matcha شاي كرك ماتشا',
  'coffee-outline':
    'coffee latte espresso cappuccino mocha americano white قهوه لاتيه اسبريسو كابتشينو موكا امريكانو',
  'cup-outline': 'juice smoothie shake mojito lemonade عصير موهيتو سموذي',
  baguette: 'sandwich wrap shawarma ساندويتش سندويش شاورما',
  hamburger: 'burger برجر برغر',
  pizza: 'pizza بيتزا',
  'french-fries': 'fries بطاطس',
  'bread-slice-outline': 'bread toast خبز توست',
  rice: 'rice biryani machboos kabsa mandi ارز رز برياني مجبوس كبسه مندي',
  noodles: 'pasta noodles باستا معكرونه',
  'food-drumstick-outline': 'chicken دجاج',
  'grill-outline': 'grill kebab tikka steak مشاوي كباب تكه',
  fish: 'fish shrimp سمك روبيان',
  'egg-fried': 'egg eggs omelette breakfast بيض فطور',
  'bowl-mix-outline': 'salad soup سلطه شوربه',
  'silverware-fork-knife': '',
  'pot-steam-outline': '',
} satisfies Partial<Record<IconName, string>>;

const CRAFT_KEYWORDS = {
  'gift-outline': 'gift box هديه بوكس',
  candle: 'candle شمعه شموع',
  'flower-tulip-outline': 'flower flowers bouquet ورد باقه',
  'bottle-tonic-outline': 'perfume oud bakhoor عطر عود بخور',
  hanger: 'dress abaya فستان عبايه',
  necklace: 'necklace bracelet قلاده اسواره',
  'palette-outline': 'painting لوحه',
  'tag-outline': '',
} satisfies Partial<Record<IconName, string>>;

const SERVICE_KEYWORDS = {
  shimmer: 'polish wax facial تلميع واكس',
  'vacuum-outline': 'vacuum cleaning كنس تنظيف',
  'car-seat': 'interior seats داخلي مقاعد',
  'car-wash': 'wash غسيل',
  oil: 'oil زيت',
  tire: 'tyre tire tyres tires اطار اطارات',
  'car-battery': 'battery بطاريه',
  'air-conditioner': 'ac مكيف تكييف',
  'wrench-outline': 'repair تصليح اصلاح صيانه',
  'content-cut': 'cut haircut beard قص حلاقه',
  'hair-dryer-outline': 'hair blowdry شعر سشوار صبغه',
  'hand-back-right-outline': 'manicure pedicure nails henna مانيكير اظافر حناء',
  lipstick: 'makeup مكياج',
  'spa-outline': 'massage spa مساج',
  'iron-outline': 'ironing laundry كوي كي',
  'camera-outline': 'photo تصوير',
  'hand-heart-outline': '',
  'flask-outline': '',
} satisfies Partial<Record<IconName, string>>;

function toEntries(keywordsByIcon: Partial<Record<IconName, string>>) {
  return Object.entries(keywordsByIcon).map(([icon, keywords]) => ({
    icon: icon as IconName,
    keywords: new Set(keywords.split(' ')),
  }));
}

const ENTRIES_BY_BUSINESS_TYPE = {
  food: toEntries({ ...FOOD_KEYWORDS, 'gift-outline': CRAFT_KEYWORDS['gift-outline'] }),
  home: toEntries({ ...FOOD_KEYWORDS, ...CRAFT_KEYWORDS }),
  service: toEntries(SERVICE_KEYWORDS),
};

const ALL_ICONS = toEntries({ ...FOOD_KEYWORDS, ...CRAFT_KEYWORDS, ...SERVICE_KEYWORDS }).map(
  ({ icon }) => icon,
);

const DEFAULT_ICONS: Record<BusinessType, Record<Item['kind'], IconName>> = {
  food: { product: 'silverware-fork-knife', recipe: 'pot-steam-outline', service: 'hand-heart-outline' },
  home: { product: 'tag-outline', recipe: 'pot-steam-outline', service: 'hand-heart-outline' },
  service: { product: 'tag-outline', recipe: 'flask-outline', service: 'hand-heart-outline' },
};

export const MATERIAL_ICON: IconName = 'package-variant-closed';

/** The icons that the item editor offers. */
export function listItemIcons(businessType: BusinessType): IconName[] {
  return ENTRIES_BY_BUSINESS_TYPE[businessType].map(({ icon }) => icon);
}

function findIconByName(name: string, businessType: BusinessType): IconName | undefined {
  const words = normalizeSearchText(name).split(' ');
  return ENTRIES_BY_BUSINESS_TYPE[businessType].find(({ keywords }) =>
    words.some((word) => word !== '' && keywords.has(word)),
  )?.icon;
}

/** The icon that the owner chose, else one that the name suggests, else the default of the item's kind. */
export function getItemIcon(
  item: Pick<Item, 'name' | 'kind' | 'iconName'>,
  businessType: BusinessType,
): IconName {
  return (
    ALL_ICONS.find((icon) => icon === item.iconName) ??
    (item.kind === 'recipe' ? undefined : findIconByName(item.name, businessType)) ??
    DEFAULT_ICONS[businessType][item.kind]
  );
}
