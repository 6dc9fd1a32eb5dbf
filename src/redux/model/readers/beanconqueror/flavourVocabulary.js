// A brew names its ready-made flavours by their numbers on Beanconqueror's flavour wheel. These are their English
// names, from 1 on, ten to a line. Tags get their ids from them, so a released name never changes.

export const FLAVOURS = `
  Fruit, Citrus, Lemon, Lime, Grapefruit, Clementine, Tangerine, Mandarin, Orange, Apple or pear,
  Green apple, Red apple, Melon, Watermelon, Honeydew, Cantaloupe, Grape, White grape, Green grape, Red grape,
  Concord grape, Tropical fruit, Lychee, Star fruit, Tamarind, Passion fruit, Pineapple, Mango, Papaya, Kiwi,
  Banana, Coconut, Stone fruit, Peach, Nectarine, Apricot, Plum, Cherry, Black cherry, Berry,
  Cranberry, Raspberry, Strawberry, Blueberry, Redcurrant, Blackcurrant, Dried fruit, Golden raisin, Raisin, Dried fig,
  Dried date, Prune, Sweet and roasted, Chocolate, Cacao nibs, Dark chocolate, Baking chocolate, Bittersweet chocolate, Cocoa powder, Milk chocolate,
  Nut, Walnut, Peanut, Cashew, Pecan, Hazelnut, Almond, Grain, Sweet pastry, Granola,
  Graham cracker, Rye, Wheat, Barley, Fresh bread, Sugary, Vanilla, Nougat, Honey, Butter,
  Cream, Marshmallow, Sugar cane, Brown sugar, Caramel, Maple syrup, Molasses, Cola, Roast, Toast,
  Burnt sugar, Smoky, Carbon, Vegetal and savoury, Spice, Black pepper, White pepper, Cinnamon, Coriander, Ginger,
  Nutmeg, Curry, Liquorice or anise, Clove, Savoury, Leather, Meaty, Soy sauce, Sun-dried tomato, Tomato,
  Earthy and herbal, Soil, Fresh wood, Cedar, Tobacco, Hay or straw, Leafy greens, Olive, Green pepper, Squash,
  Mushroom, Sweet pea, Snow pea, Grassy, Dill, Sage, Mint, Green tea, Black tea, Hops,
  Bergamot, Flowery, Floral, Hibiscus, Rose hip, Lavender, Magnolia, Jasmine or honeysuckle, Orange blossom, Lemongrass`
  .split(',')
  .map((name) => name.trim());
