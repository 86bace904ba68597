import type { TreatmentFinding } from '@notebook/domain/treatments/findings';

const en: Record<TreatmentFinding['code'], { title: string; text: string }> = {
  'campaign-closed': {
    title: 'That day’s campaign is closed',
    text: 'Choose another date, or ask the owner to reopen the {{year}} campaign.',
  },
  'different-crops': {
    title: 'These plots have different crops',
    text: '{{crops}}. A recommendation is for one crop. A treatment that is saved again gets a record for each.',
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
  'product-repeated': {
    title: 'A product is in the mix more than once',
    text: 'Keep one line of {{product}}, with all its targets, and remove the others.',
  },
  'doses-add-up': {
    title: 'The doses of one product add up to too much',
    text: 'The lines of {{product}} add up to {{dose}}. The dose allowed: {{range}}.',
  },
  'full-dose-repeated': {
    title: 'The full dose is allowed only once',
    text: '{{product}} was also applied at its full dose on {{day}}. Its label allows one full dose, or several smaller ones.',
  },
  'harvest-after-unknown-interval': {
    title: 'A harvest follows, and the interval is unknown',
    text: 'There is a harvest on {{day}}, and the safety interval of {{product}} is not known.',
  },
  'outside-stage-window': {
    title: 'Outside the label’s growth stages',
    text: '{{stage}} The stages for {{product}}: {{window}}.',
  },
  'in-flower': {
    title: 'The crop is in flower',
    text: '{{stage}} {{product}} is not to be applied in flower.',
  },
  'crop-standing': {
    title: 'This use is not for a standing crop',
    text: 'By the notebook there is a crop standing on {{plots}}. This use of {{product}} is for before the crop, or after its harvest.',
  },
  'spray-volume': {
    title: 'Spray volume outside the label’s range',
    text: 'The spray comes to {{rate}}. The volume for {{product}}: {{range}}.',
  },
  'too-soon-again': {
    title: 'Too few years between applications',
    text: '{{product}} was also applied on {{day}}, and may be used only once in {{years}} years.',
  },
  'over-season-total': {
    title: 'Over the label’s total for the season',
    text: '{{product}} adds up to {{perHa}}, and allows {{cap}} {{per}}.',
  },
  'over-yearly-copper': {
    title: 'Over the label’s copper for the year',
    text: 'The year’s copper adds up to {{perHa}}, and {{product}} allows {{cap}}.',
  },
  'too-many-with-substance': {
    title: 'Too many applications of one substance',
    text: '{{product}} allows {{maxApps}} {{per}} among all products with {{substances}}, and that is already reached.',
  },
  'sulphur-near-oil': {
    title: 'Sulphur and oil too close together',
    text: '{{product}} must be {{interval}} apart from {{other}}, dated {{day}}.',
  },
};

const es: typeof en = {
  'campaign-closed': {
    title: 'La campaña de ese día está cerrada',
    text: 'Elige otra fecha, o pide al titular que reabra la campaña {{year}}.',
  },
  'different-crops': {
    title: 'Estas parcelas tienen cultivos distintos',
    text: '{{crops}}. Una recomendación es para un solo cultivo. Si guardas de nuevo un tratamiento, se anota uno por cultivo.',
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
  'product-repeated': {
    title: 'Hay un producto repetido en la mezcla',
    text: 'Deja una sola línea de {{product}}, con todas sus plagas, y quita las demás.',
  },
  'doses-add-up': {
    title: 'Las dosis de un producto suman demasiado',
    text: 'Las líneas de {{product}} suman {{dose}}. Dosis autorizada: {{range}}.',
  },
  'full-dose-repeated': {
    title: 'La dosis completa solo se admite una vez',
    text: '{{product}} se aplicó también a dosis completa el {{day}}. Su etiqueta admite una dosis completa, o varias menores.',
  },
  'harvest-after-unknown-interval': {
    title: 'Hay una cosecha después, y se desconoce el plazo',
    text: 'Hay una cosecha el {{day}}, y no se conoce el plazo de seguridad de {{product}}.',
  },
  'outside-stage-window': {
    title: 'Fuera de los estados de la etiqueta',
    text: '{{stage}} Estados para {{product}}: {{window}}.',
  },
  'in-flower': {
    title: 'El cultivo está en flor',
    text: '{{stage}} {{product}} no debe aplicarse en floración.',
  },
  'crop-standing': {
    title: 'Este uso no es para un cultivo en pie',
    text: 'Según el cuaderno, en {{plots}} hay un cultivo en pie. Este uso de {{product}} es para antes del cultivo, o tras su cosecha.',
  },
  'spray-volume': {
    title: 'Volumen de caldo fuera de la etiqueta',
    text: 'El caldo sale a {{rate}}. Volumen para {{product}}: {{range}}.',
  },
  'too-soon-again': {
    title: 'Pocos años entre aplicaciones',
    text: '{{product}} se aplicó también el {{day}}, y solo puede usarse una vez cada {{years}} años.',
  },
  'over-season-total': {
    title: 'Supera el total de la temporada',
    text: '{{product}} suma {{perHa}}, y admite {{cap}} {{per}}.',
  },
  'over-yearly-copper': {
    title: 'Supera el cobre del año',
    text: 'El cobre del año suma {{perHa}}, y {{product}} admite {{cap}}.',
  },
  'too-many-with-substance': {
    title: 'Demasiadas aplicaciones de una sustancia',
    text: '{{product}} admite {{maxApps}} {{per}} entre todos los productos con {{substances}}, y ya se ha llegado al límite.',
  },
  'sulphur-near-oil': {
    title: 'Azufre y aceite demasiado seguidos',
    text: '{{product}} debe separarse {{interval}} de {{other}}, con fecha del {{day}}.',
  },
};

export const treatmentFindings = { en, es };
