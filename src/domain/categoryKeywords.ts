import type { Category } from './item';

/** Money is never suggested, because selecting it would replace the field being typed in. */
export type SuggestedCategory = Exclude<Category, 'money'>;

// Each keyword is folded, has one or two words, and is singular unless it has no singular.
const KEYWORD_LISTS: [SuggestedCategory, string][] = [
  [
    'clothing',
    `backpack, bag, belt, blazer, blouse, boot, bracelet, cap, cardigan, coat, costume, dress,
    earring, glove, gown, handbag, hat, heel, hoodie, jacket, jeans, jersey, jumper, necklace, pants,
    raincoat, sandal, scarf, shirt, shoe, shorts, skirt, sneaker, suit, sunglasses, sweater,
    sweatshirt, tie, trousers, tuxedo, vest, watch`,
  ],
  [
    'electronics',
    `adapter, airpod, battery, cable, calculator, camera, charger, computer, drone, earbud, earphone,
    gopro, hard drive, headphone, headset, ipad, iphone, keyboard, kindle, laptop, lens, macbook,
    microphone, monitor, mouse, phone, power bank, powerbank, printer, projector, radio, router,
    sd card, speaker, tablet, television, tripod, tv, usb, webcam`,
  ],
  [
    'books',
    `atlas, bible, biography, book, comic, cookbook, dictionary, guide, guidebook, hardcover,
    magazine, manga, manual, memoir, novel, paperback, textbook`,
  ],
  [
    'tools',
    `axe, chainsaw, chisel, clamp, compressor, crowbar, drill, extension cord, flashlight, generator,
    glue gun, hammer, jack, jigsaw, jumper cable, ladder, lawnmower, leaf blower, level, mower,
    multimeter, pliers, pressure washer, pump, rake, sander, saw, screwdriver, shears, shovel,
    socket set, soldering iron, spade, spanner, stepladder, tape measure, tool, toolbox, toolkit,
    torch, trimmer, wheelbarrow, wrench`,
  ],
  [
    'sports',
    `ball, baseball, basketball, bat, camping, dumbbell, fishing, football, goggles, golf, harness,
    helmet, kayak, kettlebell, paddle, paddleboard, racket, racquet, skate, skateboard, ski, sled,
    sleeping bag, snorkel, snowboard, surfboard, tennis, tent, volleyball, weights, wetsuit, yoga`,
  ],
  [
    'games',
    `cards, catan, chess, console, controller, dice, game, gamepad, lego, monopoly, nintendo,
    playstation, poker, ps4, ps5, puzzle, scrabble, steam deck, switch, toy, uno, xbox`,
  ],
  [
    'transport',
    `bicycle, bike, boat, bus pass, car, car key, ebike, moped, motorbike, motorcycle, pram, roof box,
    roof rack, scooter, snow chain, stroller, trailer, truck, van`,
  ],
  [
    'home',
    `barbecue, bed, blanket, blender, bowl, chair, coffee maker, container, cooker, cooler, crib, dish,
    fan, fryer, grill, hair dryer, heater, iron, kettle, key, knife, knives, lamp, mattress, mixer, mug,
    pan, pillow, plate, pot, sewing machine, stool, suitcase, table, toaster, towel, tray, tupperware,
    umbrella, vacuum, vase`,
  ],
];

export const CATEGORIES_BY_KEYWORD: ReadonlyMap<string, SuggestedCategory> = new Map(
  KEYWORD_LISTS.flatMap(([category, keywordList]) =>
    keywordList.split(/,\s+/).map((keyword) => [keyword, category] as const),
  ),
);
