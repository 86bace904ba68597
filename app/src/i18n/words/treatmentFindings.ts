import type { TreatmentFinding } from '@notebook/domain/treatments/findings';

const en: Record<TreatmentFinding['code'], { title: string; text: string }> = {
  'campaign-closed': {
    title: 'That day’s campaign is closed',
    text: 'Choose another date, or ask the owner to reopen the {{year}} campaign.',
  },
  'different-crops': {
    title: 'These plots have different crops',
    text: '{{crops}}. Products are authorised crop by crop, so choose plots of one crop at a time.',
  },
  'area-too-large': {
    title: 'The area is larger than the plots',
    text: 'The plots add up to {{plotsHa}}.',
  },
  'product-withdrawn': {
    title: 'Withdrawn product',
    text: '{{product}} is no longer authorised.',
  },
  'use-withdrawn': {
    title: 'This use has changed',
    text: 'The catalogue no longer lists this use of {{product}}. Remove the product, and choose again.',
  },
  'product-expired': {
    title: 'Expired product',
    text: 'The authorisation of {{product}} ended on {{expiry}}.',
  },
  'dose-out-of-range': {
    title: 'Dose outside authorised range',
    text: 'The dose allowed for {{product}}: {{range}}.',
  },
  'not-for-this-crop': {
    title: 'Not authorised for this crop',
    text: 'This use of {{product}} does not cover the crop of {{plots}}, or the way it is grown.',
  },
  'not-for-organic': {
    title: 'Not allowed on organic plots',
    text: '{{product}} is not listed for organic farming, so it cannot go on {{plots}}.',
  },
  'too-many-applications': {
    title: 'No applications left',
    text: '{{product}} allows {{maxApps}} {{per}}, already reached on {{plots}}.',
  },
  'makes-harvest-early': {
    title: 'A harvest falls within the safety interval',
    text: 'There is a harvest on {{day}}, and with {{product}} it is not safe until {{safeFrom}}.',
  },
  'makes-grazing-early': {
    title: 'Animals went in too soon',
    text: 'They went in on {{day}}, and {{product}} keeps livestock out until {{safeFrom}}.',
  },
  'animals-on-plot': {
    title: 'Animals are grazing',
    text: 'On that day there are animals on {{plots}}.',
  },
  'applications-too-close': {
    title: 'Applications too close together',
    text: '{{product}} was also applied on {{day}}. Its label asks for {{interval}} between applications.',
  },
  'over-cap-per-hectare': {
    title: 'Over the label’s limit per hectare',
    text: '{{product}} comes to {{perHa}}, and its label allows {{cap}}. Lower the dose or the spray volume.',
  },
  'too-many-in-campaign': {
    title: 'An earlier crop used up the applications',
    text: '{{product}} allows {{maxApps}}, already reached this campaign on {{plots}}. Its label does not say that a new crop starts the count again.',
  },
  'split-dose-repeated': {
    title: 'The dose must be split',
    text: '{{product}} was already applied in this crop cycle. Its label allows one full dose, or several smaller ones.',
  },
  'strong-wind': {
    title: 'Too much wind',
    text: 'The wind is {{windSpeed}}. Treating is to be avoided above 3 m/s.',
  },
  'same-treatment': {
    title: 'This may be entered twice',
    text: 'Another treatment has the same day, plot and product.',
  },
};

const es: typeof en = {
  'campaign-closed': {
    title: 'La campaña de ese día está cerrada',
    text: 'Elige otra fecha, o pide al titular que reabra la campaña {{year}}.',
  },
  'different-crops': {
    title: 'Estas parcelas tienen cultivos distintos',
    text: '{{crops}}. Los productos se autorizan por cultivo, así que elige parcelas de uno solo cada vez.',
  },
  'area-too-large': {
    title: 'La superficie es mayor que las parcelas',
    text: 'Las parcelas suman {{plotsHa}}.',
  },
  'product-withdrawn': {
    title: 'Producto retirado',
    text: '{{product}} ya no está autorizado.',
  },
  'use-withdrawn': {
    title: 'Este uso ha cambiado',
    text: 'El catálogo ya no recoge este uso de {{product}}. Quita el producto y vuelve a elegir.',
  },
  'product-expired': {
    title: 'Producto caducado',
    text: 'La autorización de {{product}} terminó el {{expiry}}.',
  },
  'dose-out-of-range': {
    title: 'Dosis fuera del rango autorizado',
    text: 'Dosis autorizada de {{product}}: {{range}}.',
  },
  'not-for-this-crop': {
    title: 'No autorizado para este cultivo',
    text: 'Este uso de {{product}} no cubre el cultivo de {{plots}}, o su sistema de cultivo.',
  },
  'not-for-organic': {
    title: 'No permitido en parcelas ecológicas',
    text: '{{product}} no consta como apto en ecológico, así que no puede usarse en {{plots}}.',
  },
  'too-many-applications': {
    title: 'No quedan aplicaciones',
    text: '{{product}} admite {{maxApps}} {{per}}, y en {{plots}} ya se ha llegado al límite.',
  },
  'makes-harvest-early': {
    title: 'Una cosecha cae dentro del plazo de seguridad',
    text: 'Hay una cosecha el {{day}}, y con {{product}} no se puede cosechar hasta el {{safeFrom}}.',
  },
  'makes-grazing-early': {
    title: 'El ganado entró demasiado pronto',
    text: 'Entró el {{day}}, y con {{product}} debe quedar fuera hasta el {{safeFrom}}.',
  },
  'animals-on-plot': {
    title: 'Hay ganado pastando',
    text: 'Ese día hay animales en {{plots}}.',
  },
  'applications-too-close': {
    title: 'Aplicaciones demasiado seguidas',
    text: '{{product}} se aplicó también el {{day}}. Su etiqueta pide {{interval}} entre aplicaciones.',
  },
  'over-cap-per-hectare': {
    title: 'Supera el máximo por hectárea',
    text: '{{product}} sale a {{perHa}}, y su etiqueta admite {{cap}}. Baja la dosis o el volumen de caldo.',
  },
  'too-many-in-campaign': {
    title: 'Aplicaciones agotadas con el cultivo anterior',
    text: '{{product}} admite {{maxApps}}, y en {{plots}} ya se ha llegado al límite en esta campaña. Su etiqueta no dice que con otro cultivo se cuente de nuevo.',
  },
  'split-dose-repeated': {
    title: 'La dosis debe fraccionarse',
    text: '{{product}} ya se aplicó en este ciclo de cultivo. Su etiqueta admite una dosis completa, o varias menores.',
  },
  'strong-wind': {
    title: 'Demasiado viento',
    text: 'El viento es de {{windSpeed}}. Hay que evitar tratar con más de 3 m/s.',
  },
  'same-treatment': {
    title: 'Puede estar anotado dos veces',
    text: 'Hay otro tratamiento con el mismo día, parcela y producto.',
  },
};

export const treatmentFindings = { en, es };
