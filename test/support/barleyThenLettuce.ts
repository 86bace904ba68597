import { aFertiliser, aFertiliserPlan, aHarvest, aPlanting, aPlot } from './builders';

const urea = (date, dose) => aFertiliser({ date, dose, n: '46', p: '0', k: '0', areaHa: '2' });

/** On 2 ha in 2027: 10 t of barley with 92 kg N/ha, and from July 60 t of lettuce with 230. */
export function barleyThenLettuce() {
  const plantings = [
    aPlanting({ crop: 'barley', areaHa: '2' }),
    aPlanting({ from: '2027-07-01', crop: 'lettuce', areaHa: '2', irrigated: true }),
  ];
  return {
    plots: [aPlot({ plantings })],
    records: [
      aFertiliserPlan({ date: '2027-01-10' }),
      urea('2027-02-15', '200'),
      aHarvest({ date: '2027-06-10', kg: '10000' }),
      aFertiliserPlan({ date: '2027-06-25' }),
      urea('2027-07-20', '500'),
      aHarvest({ date: '2027-09-20', kg: '60000' }),
    ],
  };
}
