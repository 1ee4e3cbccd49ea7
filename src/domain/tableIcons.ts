/**
 * The icons that a table can have, in the picker's order. `name` and `codePoint` are from
 * MaterialCommunityIcons, and iOS widgets show `sfSymbol`. The bundled font has only these code
 * points: assets/README.md says how to regenerate it.
 */
export const TABLE_ICONS = [
  { name: 'format-list-checks', codePoint: 0xf0756, sfSymbol: 'checklist' },
  { name: 'cart', codePoint: 0xf0110, sfSymbol: 'cart.fill' },
  { name: 'bag-suitcase', codePoint: 0xf158b, sfSymbol: 'suitcase.rolling.fill' },
  { name: 'dumbbell', codePoint: 0xf01e6, sfSymbol: 'dumbbell.fill' },
  { name: 'teddy-bear', codePoint: 0xf18fb, sfSymbol: 'teddybear.fill' },
  { name: 'briefcase', codePoint: 0xf00d6, sfSymbol: 'briefcase.fill' },
  { name: 'home', codePoint: 0xf02dc, sfSymbol: 'house.fill' },
  { name: 'wrench', codePoint: 0xf05b7, sfSymbol: 'wrench.adjustable.fill' },
  { name: 'medical-bag', codePoint: 0xf06ef, sfSymbol: 'cross.case.fill' },
  { name: 'weather-sunny', codePoint: 0xf0599, sfSymbol: 'sun.max.fill' },
  { name: 'tent', codePoint: 0xf0508, sfSymbol: 'tent.fill' },
  { name: 'car', codePoint: 0xf010b, sfSymbol: 'car.fill' },
  { name: 'paw', codePoint: 0xf03e9, sfSymbol: 'pawprint.fill' },
  { name: 'school', codePoint: 0xf0474, sfSymbol: 'graduationcap.fill' },
  { name: 'pill', codePoint: 0xf0402, sfSymbol: 'pills.fill' },
  { name: 'silverware-fork-knife', codePoint: 0xf0a70, sfSymbol: 'fork.knife' },
  { name: 'broom', codePoint: 0xf00e2, sfSymbol: 'sparkles' },
  { name: 'beach', codePoint: 0xf0092, sfSymbol: 'beach.umbrella.fill' },
  { name: 'bag-personal', codePoint: 0xf0e10, sfSymbol: 'backpack.fill' },
  { name: 'airplane', codePoint: 0xf001d, sfSymbol: 'airplane' },
  { name: 'train', codePoint: 0xf052c, sfSymbol: 'tram.fill' },
  { name: 'bus', codePoint: 0xf00e7, sfSymbol: 'bus.fill' },
  { name: 'truck', codePoint: 0xf053d, sfSymbol: 'box.truck.fill' },
  { name: 'bike', codePoint: 0xf00a3, sfSymbol: 'bicycle' },
  { name: 'sail-boat', codePoint: 0xf0ec8, sfSymbol: 'sailboat.fill' },
  { name: 'map', codePoint: 0xf034d, sfSymbol: 'map.fill' },
  { name: 'hiking', codePoint: 0xf0d7f, sfSymbol: 'figure.hiking' },
  { name: 'run', codePoint: 0xf070e, sfSymbol: 'figure.run' },
  { name: 'swim', codePoint: 0xf04e3, sfSymbol: 'figure.pool.swim' },
  { name: 'ski', codePoint: 0xf1304, sfSymbol: 'figure.skiing.downhill' },
  { name: 'soccer', codePoint: 0xf04b8, sfSymbol: 'soccerball' },
  { name: 'store', codePoint: 0xf04dc, sfSymbol: 'storefront.fill' },
  { name: 'basket', codePoint: 0xf0076, sfSymbol: 'basket.fill' },
  { name: 'carrot', codePoint: 0xf010f, sfSymbol: 'carrot.fill' },
  { name: 'coffee', codePoint: 0xf0176, sfSymbol: 'cup.and.saucer.fill' },
  { name: 'cake-variant', codePoint: 0xf00eb, sfSymbol: 'birthday.cake.fill' },
  { name: 'gift', codePoint: 0xf0e44, sfSymbol: 'gift.fill' },
  { name: 'baby-carriage', codePoint: 0xf068f, sfSymbol: 'stroller.fill' },
  { name: 'tshirt-crew', codePoint: 0xf0a7b, sfSymbol: 'tshirt.fill' },
  { name: 'washing-machine', codePoint: 0xf072a, sfSymbol: 'washer.fill' },
  { name: 'bed', codePoint: 0xf02e3, sfSymbol: 'bed.double.fill' },
  { name: 'shower', codePoint: 0xf09a0, sfSymbol: 'shower.fill' },
  { name: 'weather-night', codePoint: 0xf0594, sfSymbol: 'moon.stars.fill' },
  { name: 'alarm', codePoint: 0xf0020, sfSymbol: 'alarm.fill' },
  { name: 'calendar-month', codePoint: 0xf0e17, sfSymbol: 'calendar' },
  { name: 'heart', codePoint: 0xf02d1, sfSymbol: 'heart.fill' },
  { name: 'star', codePoint: 0xf04ce, sfSymbol: 'star.fill' },
  { name: 'leaf', codePoint: 0xf032a, sfSymbol: 'leaf.fill' },
  { name: 'water', codePoint: 0xf058c, sfSymbol: 'drop.fill' },
  { name: 'fire', codePoint: 0xf0238, sfSymbol: 'flame.fill' },
  { name: 'flashlight', codePoint: 0xf0244, sfSymbol: 'flashlight.on.fill' },
  { name: 'shield-check', codePoint: 0xf0565, sfSymbol: 'checkmark.shield.fill' },
  { name: 'hammer', codePoint: 0xf08ea, sfSymbol: 'hammer.fill' },
  { name: 'clipboard-check', codePoint: 0xf014e, sfSymbol: 'list.clipboard.fill' },
  { name: 'package-variant-closed', codePoint: 0xf03d7, sfSymbol: 'shippingbox.fill' },
  { name: 'key', codePoint: 0xf0306, sfSymbol: 'key.fill' },
  { name: 'laptop', codePoint: 0xf0322, sfSymbol: 'laptopcomputer' },
  { name: 'book-open-variant', codePoint: 0xf14f7, sfSymbol: 'book.fill' },
  { name: 'camera', codePoint: 0xf0100, sfSymbol: 'camera.fill' },
  { name: 'music', codePoint: 0xf075a, sfSymbol: 'music.note' },
] as const

export type TableIconDefinition = (typeof TABLE_ICONS)[number]

/** Returns the first icon for an unknown `name`, which an imported or synced file can contain. */
export function getTableIcon(name: string): TableIconDefinition {
  return TABLE_ICONS.find((icon) => icon.name === name) ?? TABLE_ICONS[0]
}
