import { nameFound } from '@notebook/catalogue/productOffer';
import { searchProducts } from '@notebook/catalogue/searchProducts';
import type { Shelf } from '@notebook/catalogue/shelf';
import type { BasicSubstance } from '@notebook/domain/catalogue/fegaLists';
import { type Goods, isSameGoods } from '@notebook/domain/stock/item';
import type { Day } from '@notebook/domain/values/day';
import { matchesSearch } from '@notebook/domain/values/text';

const mostFromRegister = 50;

type Sources = {
  /** What the farm has stored or lately used. */
  own: Goods[];
  basicSubstances: BasicSubstance[];
  shelf: Shelf | null;
  day: Day;
};

/** The farm's own, then, once something is typed, the basic substances and the whole register. */
export function searchGoods(text: string, { own, basicSubstances, shelf, day }: Sources): Goods[] {
  const isFound = ({ name, code }: Goods) => matchesSearch(`${name} ${code}`, text);
  if (text.trim() === '') return distinct(own);

  const basic = basicSubstances
    .filter(({ name }) => matchesSearch(name, text))
    .map(({ name, code }): Goods => ({ kind: 'basic-substance', name, code: String(code) }));
  const registered = (shelf ? searchProducts(shelf, { day, text }).offers : [])
    .slice(0, mostFromRegister)
    .map((offer): Goods => ({
      kind: 'product',
      name: nameFound(offer),
      code: offer.product.regNo,
    }));
  return distinct([...own.filter(isFound), ...basic, ...registered]);
}

function distinct(goods: Goods[]): Goods[] {
  return goods.filter(
    (one, index) => goods.findIndex((other) => isSameGoods(one, other)) === index,
  );
}
