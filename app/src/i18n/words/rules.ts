const en = {
  title: 'What the rules ask for',
  asOf: 'From the consolidated texts of 2 October 2026. It is a summary and not legal advice, and your region may ask for more.',
  topics: [
    {
      title: 'Treatments',
      text: 'Since 1 January 2027 every farm keeps its treatment register in electronic form. Record each treatment without delay, and within 30 days at the latest: date, plot, crop, pest, product and its number, amount, area, applicator, machine and efficacy.',
      source: 'Royal Decree 1311/2012, article 16 and annex III; Regulation (EU) 2023/564',
    },
    {
      title: 'Fertiliser and irrigation',
      text: 'They are recorded within a month, since 1 January 2026. Farms with at most 5 ha of crops and at most 1 ha irrigated are exempt, except for fertilised pasture and greenhouses over 0.1 ha. A fertiliser plan is due since 1 September 2026, except on rain-fed or own-forage units of up to 10 ha.',
      source: 'Royal Decree 1051/2022, articles 4 to 6',
    },
    {
      title: 'When you treat',
      text: 'Avoid wind above 3 m/s. Leave 5 m to surface water, and 50 m to points where drinking water is drawn. The applicator needs a card, which lasts ten years.',
      source: 'Royal Decree 1311/2012, articles 18, 20, 31 and 33',
    },
    {
      title: 'Sprayers',
      text: 'A new sprayer is inspected within five years, and then every three. Knapsacks are exempt unless your region says otherwise.',
      source: 'Royal Decree 1702/2011, articles 3 and 5',
    },
    {
      title: 'What to keep',
      text: 'For at least three years: the records, the advice received, inspection certificates, contracts, invoices and residue analyses.',
      source: 'Royal Decree 1311/2012, article 16.3',
    },
    {
      title: 'What this app does not do',
      text: 'It keeps the required data and prepares the SIEX file. It submits nothing to the administration. Ask your region whether it wants the data uploaded, and how.',
      source: 'Royal Decree 1311/2012, article 16; Royal Decree 1054/2022, article 10',
    },
  ],
};

const es: typeof en = {
  title: 'Qué pide la normativa',
  asOf: 'Según los textos consolidados a 2 de octubre de 2026. Es un resumen y no asesoramiento jurídico, y tu comunidad puede pedir más.',
  topics: [
    {
      title: 'Tratamientos',
      text: 'Desde el 1 de enero de 2027 toda explotación lleva su registro de tratamientos en formato electrónico. Anota cada uno sin demora, y como muy tarde en 30 días: fecha, parcela, cultivo, plaga, producto y su número, cantidad, superficie, aplicador, equipo y eficacia.',
      source: 'Real Decreto 1311/2012, artículo 16 y anexo III; Reglamento (UE) 2023/564',
    },
    {
      title: 'Abonado y riego',
      text: 'Se anotan en el plazo de un mes, desde el 1 de enero de 2026. Quedan exentas las explotaciones con hasta 5 ha de cultivo y hasta 1 ha de regadío, salvo pastos abonados e invernaderos de más de 0,1 ha. El plan de abonado se exige desde el 1 de septiembre de 2026, salvo en unidades de hasta 10 ha de secano o de forraje propio.',
      source: 'Real Decreto 1051/2022, artículos 4 a 6',
    },
    {
      title: 'Al tratar',
      text: 'Evita el viento de más de 3 m/s. Deja 5 m hasta las aguas superficiales y 50 m hasta las captaciones de agua de consumo. El aplicador necesita carné, que vale diez años.',
      source: 'Real Decreto 1311/2012, artículos 18, 20, 31 y 33',
    },
    {
      title: 'Equipos de aplicación',
      text: 'Un equipo nuevo se inspecciona antes de cinco años, y después cada tres. Las mochilas están exentas, salvo que tu comunidad diga otra cosa.',
      source: 'Real Decreto 1702/2011, artículos 3 y 5',
    },
    {
      title: 'Qué conservar',
      text: 'Durante al menos tres años: los registros, el asesoramiento recibido, los certificados de inspección, los contratos, las facturas y los análisis de residuos.',
      source: 'Real Decreto 1311/2012, artículo 16.3',
    },
    {
      title: 'Lo que esta aplicación no hace',
      text: 'Guarda los datos exigidos y prepara el fichero SIEX. No presenta nada ante la administración. Pregunta en tu comunidad si hay que subir los datos, y cómo.',
      source: 'Real Decreto 1311/2012, artículo 16; Real Decreto 1054/2022, artículo 10',
    },
  ],
};

export const rules = { en, es };
