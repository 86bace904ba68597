/** Each activity of a file, under its block and id: "Cosecha 12001". */
export function activitiesIn(file) {
  return Object.entries(file.CUADERNO[0].ActividadesExplotacion).flatMap(([block, items]) =>
    items.map((item) => {
      const idField = Object.keys(item).find((key) => key.startsWith('IdAjena'));
      return [`${block} ${item[idField]}`, item];
    }),
  );
}

export function parcelsIn(file) {
  return file.CUADERNO[0].DatosExplotacion.AltaDGC.map((item) => [item.CodigoDGCAjena, item]);
}

/** The administration's side: an id that is sent again is replaced, and one with `Borrar` is deleted. */
export class Register {
  activities = {};
  parcels = {};

  receive(...files) {
    for (const file of files) {
      this.parcels = updated(this.parcels, parcelsIn(file));
      this.activities = updated(this.activities, activitiesIn(file));
    }
    return this;
  }
}

function updated(held, items) {
  const latest = new Map([...Object.entries(held), ...items.map(([id, item]) => [`${id}`, item])]);
  return Object.fromEntries([...latest].filter(([, item]) => !item.Borrar));
}
