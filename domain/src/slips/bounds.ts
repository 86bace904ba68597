import type { Decimal } from '../values/decimal';

type Bounds = { least?: number; most: number };

/** Beyond what any real job reaches, so that nobody learns to wave the question away. */
const bounds = {
  /** °C. */
  temperature: { least: -25, most: 60 },
  /** Metres a second: a hurricane. */
  wind: { most: 33 },
  /** Litres a hectare. A product sent through the drip lines takes tens of thousands. */
  spray: { most: 50_000 },
  /** Kilos or litres a hectare. A soil fumigant takes about a thousand. */
  product: { most: 2000 },
  /** Days. */
  interval: { most: 400 },
  /** Tonnes or m³ a hectare. A heavy dressing of manure or slurry is a hundred. */
  dressing: { most: 500 },
  /** The same. Even in pellets, manure goes by the hundred kilos. */
  manure: { least: 0.1, most: 500 },
  /** Kilos of N, P₂O₅ or K₂O a hectare. A hundred tonnes of poultry manure hold 2,500 of N. */
  nutrient: { most: 3000 },
  /** Kilos a litre. */
  density: { least: 0.05, most: 3 },
  /** m³ a hectare. One record may hold a rice field's whole season. */
  water: { most: 40_000 },
  /** Minutes: the same season, day and night. */
  duration: { most: 300_000 },
  /** Milligrams of a nutrient in a litre of water. */
  dissolved: { most: 2000 },
  /** Kilos a hectare. Beet and tomatoes for canning stay under 200 tonnes. */
  yield: { most: 300_000 },
  yieldUnderCover: { most: 1_000_000 },
  /** Hectares of one greenhouse. */
  greenhouse: { most: 100 },
  hours: { most: 20_000 },
  workers: { most: 1000 },
  animals: { most: 20_000 },
  /** Traps or dispensers a hectare. */
  traps: { most: 10_000 },
  /** Kilos or litres a hectare of what is not a plant-protection product. */
  material: { most: 100_000 },
  /** Kilos a hectare. Seed potatoes and corms go by the tonne. */
  seed: { most: 20_000 },
  /** Kilos or litres of product on a tonne of seed or produce, or in a m³ of store. */
  productOnStock: { most: 500 },
  /** Tonnes of produce, or m³ of store. */
  stock: { most: 1_000_000 },
} satisfies Record<string, Bounds>;

export type Quantity = keyof typeof bounds;

export function isAbsurd(quantity: Quantity, value: Decimal): boolean {
  const { least = 0, most }: Bounds = bounds[quantity];
  return Number(value) < least || Number(value) > most;
}
