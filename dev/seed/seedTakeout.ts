import { getDeliveryOptions, type Menu, type MenuItemInput, MINUTES_PER_DAY, TAKEOUT_STEPS } from '@tandian/contracts';
import type { Actor } from '@tandian/server/infrastructure/context';
import { setMerchantService } from '@tandian/server/modules/merchants/service';
import { replacePromotions, selectPromotions } from '@tandian/server/modules/promotions/queries';
import { saveAddress } from '@tandian/server/modules/takeout/addressService';
import { setTakeoutStatus } from '@tandian/server/modules/takeout/deliveryService';
import { upsertDeliverySettings } from '@tandian/server/modules/takeout/menuQueries';
import { getMenu, saveMenuItem } from '@tandian/server/modules/takeout/menuService';
import { createFullPriceOrder } from './createFullPriceOrder';
import { getCyclicItem, getSeededMerchant, runMinutesAgo, type SeedContext, type SeededMerchant } from './seedContext';
import { SHOWCASE_MERCHANT_NAME } from './testAccounts';

type DemoMenuItem = Pick<MenuItemInput, 'section' | 'name' | 'variants'> & Partial<MenuItemInput> & { picture: string };

const RESTAURANT_NAMES = [
  SHOWCASE_MERCHANT_NAME,
  'Little Chengdu',
  'Stacked Burgers',
  'One Basket Dumplings',
  'Midnight Crayfish',
  'Curry Corner',
];

const SIDE_ITEMS: DemoMenuItem[] = [
  { section: '主食 Sides', name: '米饭 Rice', picture: '🍚', variants: [{ name: '', price: 300 }] },
  {
    section: '主食 Sides',
    name: '煎饺 Potstickers',
    description: '六只装 Six pieces',
    picture: '🥟',
    variants: [{ name: '', price: 1600 }],
    isSoldOut: true,
  },
  {
    section: '饮品 Drinks',
    name: '茉莉花茶 Jasmine tea',
    picture: '🍵',
    variants: [
      { name: '热 Hot', price: 800 },
      { name: '冰 Iced', price: 900 },
    ],
  },
];

/** `stepCount` is the number of `TAKEOUT_STEPS` that staff have applied. */
const DEMO_ORDERS = [
  { contactName: '小林', text: '常德路88号 3号楼502', note: '', minutesAgo: 2 * MINUTES_PER_DAY, stepCount: 4 },
  { contactName: '周女士', text: '南京西路1500号 18楼前台', note: '', minutesAgo: 12, stepCount: 2 },
  { contactName: '陈先生', text: '胶州路120弄 7号201', note: '微辣，不要香菜', minutesAgo: 0, stepCount: 0 },
  { contactName: 'Emma', text: '延平路60号 1203', note: 'Leave it at the door, please', minutesAgo: 0, stepCount: 0 },
];

function listSignatureItems({ dishes }: SeededMerchant): DemoMenuItem[] {
  return dishes.map((dish, index) => {
    const price = 3000 + 600 * index;
    const sizes = [
      { name: '小份 Regular', price },
      { name: '大份 Large', price: price + 1200 },
    ];
    return { ...dish, section: '招牌 Signatures', variants: index === 1 ? sizes : [{ name: '', price }] };
  });
}

async function seedMenu(seed: SeedContext, merchant: SeededMerchant, index: number): Promise<void> {
  const { server } = seed;
  const { id: merchantId, owner } = merchant;
  await setMerchantService(server, merchantId, 'takeout', true);
  await upsertDeliverySettings(server.pool, merchantId, {
    minSubtotal: 2000,
    deliveryFee: getCyclicItem([500, 300, 400], index),
    radiusMeters: 8000,
    leadMinutes: getCyclicItem([30, 35, 40], index),
  });
  await replacePromotions(server.pool, merchantId, {
    ...(await selectPromotions(server.pool, merchantId)),
    isSecondHalfPrice: index % 2 === 0,
    freeDeliveryMinSubtotal: index % 3 === 0 ? 8000 : null,
  });
  for (const { picture, ...item } of [...listSignatureItems(merchant), ...SIDE_ITEMS]) {
    const mediaId = await seed.getPhoto(picture);
    await saveMenuItem(server, owner.id, { merchantId }, { description: '', isSoldOut: false, mediaId, ...item });
  }
}

async function seedOrder(
  seed: SeedContext,
  { merchant, items, terms }: Menu,
  buyer: Actor,
  index: number,
): Promise<void> {
  const { server } = seed;
  const { contactName, text, note, minutesAgo, stepCount } = getCyclicItem(DEMO_ORDERS, index);
  const pin = { lat: merchant.lat + 0.001 * (index + 1), lng: merchant.lng + 0.003 };
  const address = await saveAddress(server, buyer.id, {
    text,
    contactName,
    contactPhone: `+861990003000${index}`,
    pin,
  });
  const lines = items.slice(index, index + 2).map((item, lineIndex) => ({
    itemId: item.id,
    variantName: getCyclicItem(item.variants, 0).name,
    quantity: lineIndex + 1,
  }));
  const order = await runMinutesAgo(seed, minutesAgo, () => {
    const { canDeliverNow, times } = getDeliveryOptions(merchant, terms.leadMinutes, server.clock.now());
    const deliveryAt = canDeliverNow ? null : getCyclicItem(times, 0);
    return createFullPriceOrder(seed, buyer, {
      type: 'takeout',
      merchantId: merchant.id,
      lines,
      addressId: address.id,
      deliveryAt,
      note,
    });
  });
  for (const [stepIndex, status] of TAKEOUT_STEPS.slice(0, stepCount).entries()) {
    await runMinutesAgo(seed, minutesAgo - 1 - 8 * stepIndex, () =>
      setTakeoutStatus(server, merchant.id, order.id, status),
    );
  }
}

export async function seedTakeout(seed: SeedContext): Promise<void> {
  await Promise.all(RESTAURANT_NAMES.map((name, index) => seedMenu(seed, getSeededMerchant(seed, name), index)));
  const menu = await getMenu(seed.server.pool, getSeededMerchant(seed, SHOWCASE_MERCHANT_NAME).id);
  for (const index of DEMO_ORDERS.keys()) {
    await seedOrder(seed, menu, getCyclicItem([seed.consumer, ...seed.customers], index), index);
  }
}
