/** Kilos of nitrogen a hectare and year: Royal Decree 47/2022, and Regulation 2018/848. */
export const mostManureNitrogen = 170;
