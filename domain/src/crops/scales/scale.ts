/** The codes are those of the BBCH Monograph (Meier), and for olive of Sanz-Cortés et al., 2002. */
export type Scale = [code: string, es: string, en: string][];
